import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { SkeletonList } from './SkeletonList';

const ILLUSTRATIONS = { unavailable: 'offline', denied: 'locked', error: 'error' } as const;

interface QueryFallbackProps {
  /** `unavailable` means offline with nothing cached. */
  status: 'loading' | keyof typeof ILLUSTRATIONS;
  onRetry?(): void;
}

export function QueryFallback({ status, onRetry }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (status === 'loading') {
    return <SkeletonList />;
  }
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[status]}
      title={t(`common.fallback.${status}.title`)}
      message={t(`common.fallback.${status}.message`)}
      action={
        onRetry && status !== 'denied' ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
