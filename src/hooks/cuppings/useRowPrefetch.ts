import { useEffect, useState } from 'react';

import type { Session } from '../../../domain/documents';
import { canScore } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import { getSessionPrefetchSpecs } from '../../data/sessionPrefetch';
import { usePrefetch } from '../usePrefetch';

/** A row that is recycled sooner than this, during a fling, starts no prefetch. */
const PREFETCH_DELAY_MS = 300;

/** Keeps the session of a list row ready for scoring offline, if the user can score it. */
export function useRowPrefetch(session: Session): void {
  const member = useMember();
  const [delayedSessionId, setDelayedSessionId] = useState<string>();
  const scorableSessionId = canScore(member, session) ? session.id : undefined;

  useEffect(() => {
    const timer = setTimeout(() => setDelayedSessionId(scorableSessionId), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scorableSessionId]);

  usePrefetch(delayedSessionId === session.id ? getSessionPrefetchSpecs(member, session) : []);
}
