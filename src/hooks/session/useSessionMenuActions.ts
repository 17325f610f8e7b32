import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { canDeleteSession } from '../../../domain/permissions';
import { isActionPermitted } from '../../../domain/sessionTransitions';
import type { MenuAction } from '../../components/ActionMenu';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { applySessionAction, deleteSession } from '../../data/writes/sessionWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseScreen } from '../useCloseScreen';
import { useIsOnline } from '../useIsOnline';
import { useConfirmReopen } from './useConfirmReopen';

export function useSessionMenuActions(session: Session): (MenuAction | false)[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const client = useDataClient();
  const member = useMember();
  const confirm = useConfirm();
  const confirmReopen = useConfirmReopen();
  const isOnline = useIsOnline();

  const correction = useAsyncAction(async () => {
    if (await confirmReopen()) {
      await applySessionAction(client, session, 'close');
      await applySessionAction(client, session, 'reopen');
    }
  });

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('session.delete.title', { title: session.title }),
      message: t('session.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSession(client, session.id);
      closeScreen();
    }
  });

  const hint = isOnline ? undefined : t('common.needsConnection');
  return [
    // The form would show the beans of a concealed session.
    session.status !== 'draft' &&
      !session.concealed && {
        label: t('session.cupAgain'),
        icon: Repeat,
        onPress: () => navigation.navigate('CuppingForm', { sourceSessionId: session.id }),
      },
    session.status === 'revealed' &&
      isActionPermitted(member, session, 'reopen') && {
        label: t('session.correct'),
        icon: PencilLine,
        hint,
        disabled: !isOnline || correction.isBusy,
        onPress: correction.run,
      },
    canDeleteSession(member, session) && {
      label: t('session.delete.action'),
      icon: Trash,
      hint,
      disabled: !isOnline || deletion.isBusy,
      isDestructive: true,
      onPress: deletion.run,
    },
  ];
}
