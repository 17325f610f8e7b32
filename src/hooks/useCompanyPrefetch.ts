import type { Member } from '../../domain/documents';
import {
  NO_SESSION_FILTERS,
  queryBeans,
  queryDocument,
  queryMembers,
  queryPacksInStock,
  queryPendingInvites,
  querySessions,
  SESSION_PAGE_SIZE,
} from '../data/queries';
import { usePrefetch } from './usePrefetch';
import { useQuery } from './useQuery';

/** Caches what the tabs and New cupping need offline, once the first screen has its rows. */
export function useCompanyPrefetch(member: Member): void {
  const { status } = useQuery(querySessions(member, NO_SESSION_FILTERS, SESSION_PAGE_SIZE));
  usePrefetch(
    status === 'loading'
      ? []
      : [
          queryDocument('companies', member.companyId),
          queryDocument('defaults', member.userId),
          queryMembers(member),
          queryPendingInvites(member),
          queryBeans(member, false),
          queryPacksInStock(member),
        ],
  );
}
