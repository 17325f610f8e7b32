import { useTranslation } from 'react-i18next';

import { canViewComparison, canViewSession } from '../../domain/permissions';
import { ComparisonContent } from '../components/comparison/ComparisonContent';
import { EmptyStateWithBack } from '../components/EmptyStateWithBack';
import { ShareCuppingButton } from '../components/exports/ShareCuppingButton';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useMember } from '../context/MemberContext';
import { useDocument } from '../hooks/useDocument';
import type { ScreenProps } from '../navigation/types';

export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const member = useMember();
  const { document: session, status } = useDocument('sessions', route.params.sessionId);

  if (!session || !canViewSession(member, session)) {
    return (
      <Screen
        isScrollable
        header={<StackHeader title={t('comparison.title')} />}
        testID="comparison"
      >
        <QueryFallback
          status={status === 'ready' ? 'denied' : status}
          onGoBack={navigation.goBack}
        />
      </Screen>
    );
  }
  if (!canViewComparison(member, session)) {
    return (
      <Screen isScrollable header={<StackHeader title={session.title} />} testID="comparison">
        <EmptyStateWithBack
          illustration="locked"
          title={t('comparison.hidden.title')}
          message={t('comparison.hidden.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={session.title}>
          <ShareCuppingButton session={session} />
        </StackHeader>
      }
      testID="comparison"
    >
      <ComparisonContent key={session.id} session={session} />
    </Screen>
  );
}
