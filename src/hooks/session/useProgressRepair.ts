import { useEffect, useRef } from 'react';

import type { Session } from '../../../domain/documents';
import { canScore } from '../../../domain/permissions';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import type { OwnScoreSummary } from '../../data/ownScores';
import { queryParticipants } from '../../data/queries';
import { saveProgress } from '../../data/writes/scoreWrites';
import { useQuery } from '../useQuery';

/** Corrects the user's participant document when it disagrees with their live scores. */
export function useProgressRepair(session: Session, scores: OwnScoreSummary): void {
  const client = useDataClient();
  const member = useMember();
  const { showError } = useToast();
  const participants = useQuery(queryParticipants(member, session.id));
  const storedCount =
    participants.documents.find(({ userId }) => userId === member.userId)?.submittedCount ?? 0;
  const submittedCount = scores.submittedIds.length;
  const canRepair = scores.isLive && participants.isLive && canScore(member, session);
  // A refused write restores `storedCount`, which would otherwise repeat the write forever.
  const attemptedCountRef = useRef<number | null>(null);

  useEffect(() => {
    if (
      canRepair &&
      storedCount !== submittedCount &&
      attemptedCountRef.current !== submittedCount
    ) {
      attemptedCountRef.current = submittedCount;
      saveProgress(client, session, member, submittedCount).catch(showError);
    }
  }, [canRepair, storedCount, submittedCount, client, session, member, showError]);
}
