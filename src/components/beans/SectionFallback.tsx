import { useTranslation } from 'react-i18next';

import { useDataClient } from '../../context/DataClientContext';
import type { QueryStatus } from '../../data/store/queryResult';
import { Card } from '../Card';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { SkeletonList } from '../SkeletonList';

interface SectionFallbackProps {
  status: QueryStatus;
  emptyTitle: string;
  emptyMessage: string;
}

/** Replaces the content of one section of a screen while it is loading, failed or empty. */
export function SectionFallback({ status, emptyTitle, emptyMessage }: SectionFallbackProps) {
  const { t } = useTranslation();
  const { retry } = useDataClient();
  if (status === 'loading') {
    return <SkeletonList rowCount={1} />;
  }
  const isEmpty = status === 'ready';
  return (
    <Card variant="list">
      <ListRow
        title={isEmpty ? emptyTitle : t(`common.fallback.${status}.title`)}
        subtitle={isEmpty ? emptyMessage : t(`common.fallback.${status}.message`)}
      />
      {status === 'error' && <Button variant="text" label={t('common.retry')} onPress={retry} />}
    </Card>
  );
}
