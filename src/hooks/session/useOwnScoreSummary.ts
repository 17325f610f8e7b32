import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { getOwnScoreSummary, type OwnScoreSummary } from '../../data/ownScores';
import { queryOwnSessionScores } from '../../data/queries';

/** Unlike `useQuery`, it does not render when only a score's values change. */
export function useOwnScoreSummary(sessionId: string): OwnScoreSummary {
  const client = useDataClient();
  const member = useMember();
  const subscribe = useCallback(
    (onChange: () => void) =>
      client.queries.subscribe(queryOwnSessionScores(member, sessionId), onChange),
    [client, member, sessionId],
  );
  const summaryJson = useSyncExternalStore(subscribe, () =>
    JSON.stringify(getOwnScoreSummary(client, member, sessionId)),
  );
  return useMemo(() => JSON.parse(summaryJson) as OwnScoreSummary, [summaryJson]);
}
