import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '../../data/store/queryResult';
import { Banner } from '../Banner';
import { SkeletonList } from '../SkeletonList';

export function NextPageFooter({ status, onRetry }: { status: QueryStatus; onRetry(): void }) {
  const { t } = useTranslation();
  if (status === 'ready') {
    return null;
  }
  if (status === 'loading') {
    return <SkeletonList rowCount={1} />;
  }
  return (
    <Banner
      tone="neutral"
      title={t(status === 'unavailable' ? 'cuppings.list.moreOffline' : 'cuppings.list.moreFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
