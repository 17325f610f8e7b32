import { useTranslation } from 'react-i18next';

import { CuppingForm } from '../components/cuppings/CuppingForm';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useCuppingPrefill } from '../hooks/cuppings/useCuppingPrefill';
import type { ScreenProps } from '../navigation/types';

export function CuppingFormScreen({ navigation, route }: ScreenProps<'CuppingForm'>) {
  const { t } = useTranslation();
  const { result, retry } = useCuppingPrefill(route.params ?? {});
  const draftId = route.params?.draftId;
  const header = <StackHeader title={t(draftId ? 'cuppings.editDraft' : 'cuppings.newCupping')} />;

  function leaveForm(sessionId: string) {
    // The user can go back while the save is pending.
    if (!navigation.isFocused()) {
      return;
    }
    if (draftId) {
      navigation.goBack();
    } else {
      navigation.replace('Session', { sessionId });
    }
  }

  if (result.status !== 'ready') {
    return (
      <Screen isScrollable header={header}>
        <QueryFallback status={result.status} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <CuppingForm header={header} prefill={result.prefill} draftId={draftId} onSaved={leaveForm} />
  );
}
