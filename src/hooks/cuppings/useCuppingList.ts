import { useMember } from '../../context/MemberContext';
import { NO_SESSION_FILTERS, querySessions, SESSION_PAGE_SIZE } from '../../data/queries';
import { usePagedRequest } from '../usePagedRequest';
import { useQuery } from '../useQuery';

/** The filters are part of the query, so they apply to the whole history. */
export function useCuppingList() {
  const { filters, limit, setFilters, increaseLimit } = usePagedRequest(
    NO_SESSION_FILTERS,
    SESSION_PAGE_SIZE,
  );
  const { documents, status, completeStatus } = useQuery(
    querySessions(useMember(), filters, limit),
  );

  return {
    sessions: documents,
    status,
    /** The status of the rows after the last one of `sessions`. */
    nextPageStatus: documents.length >= limit ? 'loading' : completeStatus,
    filters,
    isFiltered: Object.values(filters).includes(true),
    setFilters,
    loadNextPage: () => increaseLimit(documents.length),
  };
}
