import { useState } from 'react';

import type { Session } from '../../../domain/documents';
import { useKeepAwake } from '../../hooks/session/useKeepAwake';
import { useOwnScoreSummary } from '../../hooks/session/useOwnScoreSummary';
import { ContentScrollView } from '../ContentScrollView';
import { Screen } from '../Screen';
import { SkeletonList } from '../SkeletonList';
import { ScoringView } from './ScoringView';
import { SessionHeader } from './SessionHeader';

interface ParticipantViewProps {
  session: Session;
  /** Defaults to the first sample that still needs a score. */
  sampleId: string | undefined;
  onSelectSample(sampleId: string): void;
}

/** Waits for the user's scores while they can load, so that an edit does not replace an unseen one. */
export function ParticipantView({ session, sampleId, onSelectSample }: ParticipantViewProps) {
  const scores = useOwnScoreSummary(session.id);
  const [initialSampleId, setInitialSampleId] = useState<string>();
  const isOpen = session.status === 'open';
  useKeepAwake(isOpen);

  if (initialSampleId === undefined && scores.completeStatus !== 'loading') {
    const unsubmittedId = session.sampleIds.find(id => !scores.submittedIds.includes(id));
    setInitialSampleId((isOpen && unsubmittedId) || session.sampleIds[0]);
  }

  // Both states share one header, so its menu stays open when the scores load.
  return (
    <Screen
      header={<SessionHeader session={session} />}
      testID={initialSampleId ? 'session-screen' : 'session-skeleton'}
    >
      {initialSampleId ? (
        <ScoringView
          session={session}
          scores={scores}
          sampleId={session.sampleIds.find(id => id === sampleId) ?? initialSampleId}
          onSelectSample={onSelectSample}
        />
      ) : (
        <ContentScrollView>
          <SkeletonList />
        </ContentScrollView>
      )}
    </Screen>
  );
}
