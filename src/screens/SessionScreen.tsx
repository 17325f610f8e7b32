import { useTranslation } from 'react-i18next';

import { canViewSession, isParticipant } from '../../domain/permissions';
import { EmptyStateWithBack } from '../components/EmptyStateWithBack';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { DraftView } from '../components/session/DraftView';
import { ObserverView } from '../components/session/ObserverView';
import { ParticipantView } from '../components/session/ParticipantView';
import { StackHeader } from '../components/StackHeader';
import { useMember } from '../context/MemberContext';
import { useDocument } from '../hooks/useDocument';
import type { ScreenProps } from '../navigation/types';

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { t } = useTranslation();
  const member = useMember();
  const { document: session, status } = useDocument('sessions', route.params.sessionId);

  if (!session || !canViewSession(member, session)) {
    return (
      <Screen isScrollable header={<StackHeader />}>
        {status === 'ready' && !session ? (
          <EmptyStateWithBack
            illustration="cups"
            title={t('session.deleted.title')}
            message={t('session.deleted.message')}
          />
        ) : (
          <QueryFallback
            status={status === 'ready' ? 'denied' : status}
            onGoBack={navigation.goBack}
          />
        )}
      </Screen>
    );
  }
  if (session.status === 'draft') {
    return <DraftView session={session} />;
  }
  if (!isParticipant(member, session)) {
    return <ObserverView session={session} />;
  }
  return (
    <ParticipantView
      key={session.id}
      session={session}
      sampleId={route.params.sampleId}
      onSelectSample={sampleId => navigation.setParams({ sampleId })}
    />
  );
}
