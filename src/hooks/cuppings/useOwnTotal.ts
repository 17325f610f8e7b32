import type { Session } from '../../../domain/documents';
import { canScore } from '../../../domain/permissions';
import { calculateMeanTotal } from '../../../domain/statistics';
import { useMember } from '../../context/MemberContext';
import { queryOwnSessionScores } from '../../data/queries';
import { useQuery } from '../useQuery';

/** The mean of the user's submitted totals. Only an open session needs a query for it. */
export function useOwnTotal(session: Session): number | null {
  const member = useMember();
  const isScoring = canScore(member, session);
  const { documents } = useQuery(isScoring ? queryOwnSessionScores(member, session.id) : null);
  return isScoring ? calculateMeanTotal(documents) : (session.meanTotals[member.userId] ?? null);
}
