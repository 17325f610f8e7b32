import type { Session } from '../../../domain/documents';
import { useMember } from '../../context/MemberContext';
import { queryOwnOpenSessions } from '../../data/queries';
import { getSessionPrefetchSpecs } from '../../data/sessionPrefetch';
import { usePrefetch } from '../usePrefetch';
import { useQuery } from '../useQuery';

/** Bounds the listeners that stay open. An older session is prefetched while its row is shown. */
const MAX_PREFETCHED_SESSION_COUNT = 8;

/** The user's newest open sessions, kept ready for scoring offline. */
export function useOwnOpenSessions(): readonly Session[] {
  const member = useMember();
  const { documents } = useQuery(queryOwnOpenSessions(member, MAX_PREFETCHED_SESSION_COUNT));
  usePrefetch(documents.flatMap(session => getSessionPrefetchSpecs(member, session)));
  return documents;
}
