import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDataClient } from '../../context/DataClientContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { spacing } from '../../theme/tokens';
import { Banner } from '../Banner';

/** Says why the changes are waiting, and reports storage failures. */
export function ChangeListHeader() {
  const { t } = useTranslation();
  const { retry, outbox } = useDataClient();
  const { isOnline, waitingCount, hasWriteError, hasReadError } = useSyncStatus();
  const retryAction = { label: t('common.retry'), onPress: retry };
  const errorProps = { tone: 'error', icon: TriangleAlert } as const;

  return (
    <View style={styles.header}>
      {hasWriteError && (
        <Banner
          {...errorProps}
          title={t('sync.writeError.title')}
          message={t('sync.writeError.message')}
          action={retryAction}
        />
      )}
      {hasReadError && (
        <Banner
          {...errorProps}
          title={t('sync.readError.title')}
          message={t('sync.readError.message')}
          action={{ label: t('common.close'), onPress: () => outbox.discardUnreadableEntries() }}
        />
      )}
      {waitingCount > 0 && (
        <Banner
          tone="neutral"
          icon={isOnline ? CloudUpload : CloudOff}
          title={t(isOnline ? 'sync.syncing' : 'sync.offline')}
          message={t('sync.waitingHint')}
          action={hasWriteError ? undefined : retryAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
