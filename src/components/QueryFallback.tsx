import { useTranslation } from 'react-i18next';

import { useDataClient } from '../context/DataClientContext';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './SkeletonList';

const ILLUSTRATIONS = { unavailable: 'offline', denied: 'locked', error: 'error' } as const;

interface QueryFallbackProps {
  /** `unavailable` means offline with nothing cached. */
  status: 'loading' | keyof typeof ILLUSTRATIONS;
  /** Defaults to restarting the failed queries. */
  onRetry?(): void;
  /** The action for `denied`, which a retry would not change. */
  onGoBack?(): void;
}

export function QueryFallback({ status, onRetry, onGoBack }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { retry } = useDataClient();
  if (status === 'loading') {
    return <SkeletonList />;
  }
  const retryAction = { label: t('common.retry'), onPress: onRetry ?? retry };
  const backAction = onGoBack && { label: t('common.goBack'), onPress: onGoBack };
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[status]}
      title={t(`common.fallback.${status}.title`)}
      message={t(`common.fallback.${status}.message`)}
      action={status === 'denied' ? backAction : retryAction}
    />
  );
}
