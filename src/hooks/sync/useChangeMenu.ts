import { NavigationContext } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionMenu';
import { getSessionId } from '../../data/outbox/mutations';
import { useChangeActions } from './useChangeActions';
import type { UnsyncedChange } from './useUnsyncedChanges';

/** The actions for `change`. `suggestedAction` is the most useful one after a refusal. */
export function useChangeMenu({ entry, refusal }: UnsyncedChange) {
  const { t } = useTranslation();
  const { discardChanges, shareScores, retryChanges } = useChangeActions();
  // Company setup shows the changes outside the navigator.
  const navigation = useContext(NavigationContext);
  const { mutation } = entry;
  const sessionId = getSessionId(mutation);
  const canOpen = navigation && refusal !== 'not-member' && refusal !== 'session-deleted';

  const renameAction = canOpen &&
    mutation.collection === 'packs' &&
    refusal === 'pack-code-taken' && {
      label: t('sync.renamePack'),
      icon: Pencil,
      onPress: () => {
        const { beanId, id: packId } = mutation.document;
        navigation.navigate('PackForm', { beanId, packId });
      },
    };
  const openAction = canOpen &&
    sessionId !== null && {
      label: t('sync.openCupping'),
      icon: Coffee,
      onPress: () => {
        const sampleId = mutation.collection === 'scores' ? mutation.document.sampleId : undefined;
        navigation.navigate('Session', { sessionId, sampleId });
      },
    };
  const shareAction = mutation.collection === 'scores' && {
    label: t('sync.share'),
    icon: Share2,
    onPress: () => shareScores([entry]),
  };
  const retryAction = entry.refusal !== null && {
    label: t('common.retry'),
    icon: RefreshCw,
    onPress: () => retryChanges([entry]),
  };
  const discardAction: MenuAction = {
    label: t('sync.discard.action'),
    icon: Trash,
    isDestructive: true,
    onPress: () => discardChanges([entry]),
  };

  return {
    actions: [renameAction, openAction, shareAction, retryAction, discardAction],
    suggestedAction: entry.refusal && (renameAction || openAction || shareAction || retryAction),
  };
}
