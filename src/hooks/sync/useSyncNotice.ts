import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { IconSource } from '../../components/Icon';
import type { Tone } from '../../theme/theme';
import { useSyncStatus } from './useSyncStatus';

interface SyncNotice {
  title: string;
  message?: string;
  tone: Tone;
  icon: IconSource;
  /** Whether Unsynced changes has anything to show. */
  hasDetails: boolean;
}

/** The most severe sync state, or null when there is nothing to report. */
export function useSyncNotice(): SyncNotice | null {
  const { t } = useTranslation();
  const { isOnline, isSlow, waitingCount, refusedCount, hasWriteError, hasReadError } =
    useSyncStatus();
  const hasDetails = waitingCount + refusedCount > 0 || hasReadError;
  const waitingText =
    waitingCount > 0 ? t('sync.waitingCount', { count: waitingCount }) : undefined;

  if (hasWriteError || hasReadError) {
    const key = hasWriteError ? 'writeError' : 'readError';
    return {
      title: t(`sync.${key}.title`),
      message: t(`sync.${key}.message`),
      tone: 'error',
      icon: TriangleAlert,
      hasDetails,
    };
  }
  if (refusedCount > 0) {
    const title = t('sync.refusedCount', { count: refusedCount });
    return { title, tone: 'error', icon: CloudAlert, hasDetails };
  }
  if (!isOnline) {
    const title = t('sync.offline');
    return { title, message: waitingText, tone: 'neutral', icon: CloudOff, hasDetails };
  }
  if (isSlow && waitingText) {
    const title = t('sync.syncing');
    return { title, message: waitingText, tone: 'neutral', icon: CloudUpload, hasDetails };
  }
  return null;
}
