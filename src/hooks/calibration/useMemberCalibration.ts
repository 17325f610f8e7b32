import { useMemo } from 'react';

import { calculateScaleCalibrations, CALIBRATION_SESSION_COUNT } from '../../../domain/calibration';
import { useMember } from '../../context/MemberContext';
import {
  queryRevealedSharedSessions,
  querySessionSamples,
  querySubmittedScores,
} from '../../data/queries';
import { combineCompleteStatuses } from '../../data/store/queryResult';
import { useQueries } from '../useQueries';
import { useQuery } from '../useQuery';

/** Requires `canViewCalibration`. `scales` is empty until `status` is `ready`. */
export function useMemberCalibration(userId: string) {
  const member = useMember();
  const sessionResult = useQuery(
    queryRevealedSharedSessions(member, userId, CALIBRATION_SESSION_COUNT),
  );
  const sessions = sessionResult.documents;
  const scoreResults = useQueries(sessions.map(({ id }) => querySubmittedScores(member, id)));
  const sampleResults = useQueries(sessions.map(session => querySessionSamples(member, session)));
  const status = combineCompleteStatuses([sessionResult, ...scoreResults, ...sampleResults]);

  const scales = useMemo(() => {
    if (status !== 'ready') {
      return [];
    }
    const samples = sampleResults.flatMap(result => result.documents);
    return calculateScaleCalibrations(
      userId,
      sessions.map((session, index) => ({
        session,
        samples,
        scores: scoreResults[index]?.documents ?? [],
      })),
    );
  }, [status, userId, sessions, scoreResults, sampleResults]);

  return { status, scales };
}
