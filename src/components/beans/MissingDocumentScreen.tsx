import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '../../data/store/queryResult';
import { EmptyState } from '../EmptyState';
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
  const navigation = useNavigation();
  return (
    <Screen isScrollable header={<StackHeader />}>
      {status === 'ready' ? (
        <EmptyState
          illustration="search"
          title={t(`beans.missing.${kind}`)}
          message={t('beans.missing.message')}
          action={{ label: t('beans.missing.action'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback status={status} />
      )}
    </Screen>
  );
}
