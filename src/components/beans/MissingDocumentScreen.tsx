import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '../../data/store/queryResult';
import { EmptyStateWithBack } from '../EmptyStateWithBack';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

interface MissingDocumentScreenProps {
  kind: 'bean' | 'pack';
  /** `ready` means that the document does not exist. */
  status: QueryStatus;
}

export function MissingDocumentScreen({ kind, status }: MissingDocumentScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<StackHeader />}>
      {status === 'ready' ? (
        <EmptyStateWithBack
          illustration="search"
          title={t(`beans.missing.${kind}`)}
          message={t('beans.missing.message')}
        />
      ) : (
        <QueryFallback status={status} />
      )}
    </Screen>
  );
}
