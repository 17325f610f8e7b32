import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncNotice } from '../../hooks/sync/useSyncNotice';
import { Banner } from '../Banner';

/** Has no outer margin. Renders nothing while the phone is online and everything is synced. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = useSyncNotice();
  if (!notice) {
    return null;
  }
  const { hasDetails, ...bannerProps } = notice;
  const action = { label: t('sync.view'), onPress: () => navigation.navigate('UnsyncedChanges') };
  return <Banner {...bannerProps} action={hasDetails ? action : undefined} testID="sync-banner" />;
}
