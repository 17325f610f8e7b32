import { useTranslation } from 'react-i18next';

import { INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import { DefaultsForm } from '../components/cuppings/DefaultsForm';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useDataClient } from '../context/DataClientContext';
import { useDocument } from '../hooks/useDocument';

export function DefaultsScreen() {
  const { t } = useTranslation();
  const { userId } = useDataClient();
  const { document: defaults, status } = useDocument('defaults', userId);
  const header = <StackHeader title={t('cuppings.defaults.title')} />;

  if (status === 'ready') {
    return <DefaultsForm header={header} defaults={defaults ?? INITIAL_DEFAULTS} />;
  }
  return (
    <Screen isScrollable header={header}>
      <QueryFallback status={status} />
    </Screen>
  );
}
