import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { ChangeList } from '../components/sync/ChangeList';

export function UnsyncedChangesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('sync.title')} />}>
      <ChangeList />
    </Screen>
  );
}
