import { findLastSession } from '../../../domain/cuppingPrefill';
import { useMember } from '../../context/MemberContext';
import {
  NO_SESSION_FILTERS,
  querySessions,
  querySessionSamples,
  SESSION_PAGE_SIZE,
} from '../../data/queries';
import { usePrefetch } from '../usePrefetch';
import { useQuery } from '../useQuery';

/** Caches the samples that New cupping starts from, so that it opens at once and offline. */
export function useLastTablePrefetch(): void {
  const member = useMember();
  const { documents } = useQuery(querySessions(member, NO_SESSION_FILTERS, SESSION_PAGE_SIZE));
  const lastSession = findLastSession(member, documents);
  usePrefetch(lastSession ? [querySessionSamples(member, lastSession)] : []);
}
