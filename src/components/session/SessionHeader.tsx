import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { canViewComparison, isCreator } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { queryCreatorSamples } from '../../data/queries';
import { useSessionMenuActions } from '../../hooks/session/useSessionMenuActions';
import { usePrefetch } from '../../hooks/usePrefetch';
import { ActionMenu } from '../ActionMenu';
import { IconButton } from '../IconButton';
import { StackHeader } from '../StackHeader';
import { BlindKeySheet } from './BlindKeySheet';

export function SessionHeader({ session }: { session: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const menuActions = useSessionMenuActions(session);
  const [isKeyShown, setIsKeyShown] = useState(false);
  const hasKey = session.concealed && isCreator(member, session);
  usePrefetch(hasKey ? [queryCreatorSamples(member, session)] : []);

  return (
    <StackHeader title={session.title}>
      {session.status !== 'draft' && canViewComparison(member, session) && (
        <IconButton
          icon={ChartNoAxesColumn}
          label={t('session.compare')}
          onPress={() => navigation.navigate('Comparison', { sessionId: session.id })}
        />
      )}
      <ActionMenu
        title={session.title}
        actions={[
          hasKey && {
            label: t('session.blind.showKey'),
            icon: KeyRound,
            onPress: () => setIsKeyShown(true),
          },
          ...menuActions,
        ]}
      />
      {hasKey && isKeyShown && (
        <BlindKeySheet session={session} onDismiss={() => setIsKeyShown(false)} />
      )}
    </StackHeader>
  );
}
