import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedChanges } from '../../hooks/sync/useUnsyncedChanges';
import { Banner } from '../Banner';
import { Sheet } from '../Sheet';
import { ChangeList } from './ChangeList';

/** For a user with no company, who has no navigator: opens their changes in a sheet. */
export function NonMemberSyncBanner() {
  const { t } = useTranslation();
  const count = useUnsyncedChanges().length;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          tone="error"
          icon={CloudAlert}
          title={t('sync.refusedCount', { count })}
          action={{ label: t('sync.view'), onPress: () => setIsOpen(true) }}
          testID="sync-banner"
        />
      )}
      <Sheet
        isVisible={isOpen}
        isFullHeight
        title={t('sync.title')}
        onDismiss={() => setIsOpen(false)}
      >
        <ChangeList />
      </Sheet>
    </>
  );
}
