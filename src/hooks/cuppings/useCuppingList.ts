import { useState } from 'react';

import { useMember } from '../../context/MemberContext';
import {
  NO_SESSION_FILTERS,
  querySessions,
  SESSION_PAGE_SIZE,
  type SessionFilters,
} from '../../data/queries';
import { useQuery } from '../useQuery';

/** The filters are part of the query, so they apply to the whole history. */
export function useCuppingList() {
  const [{ filters, limit }, setRequest] = useState({
    filters: NO_SESSION_FILTERS,
    limit: SESSION_PAGE_SIZE,
  });
  const { documents, status, completeStatus } = useQuery(
    querySessions(useMember(), filters, limit),
  );

  function setFilters(nextFilters: SessionFilters) {
    setRequest({ filters: nextFilters, limit: SESSION_PAGE_SIZE });
  }

  function loadNextPage() {
    if (documents.length >= limit) {
      setRequest({ filters, limit: limit * 2 });
    }
  }

  return {
    sessions: documents,
    status,
    /** The status of the rows after the last one of `sessions`. */
    nextPageStatus: documents.length >= limit ? 'loading' : completeStatus,
    filters,
    isFiltered: Object.values(filters).includes(true),
    setFilters,
    loadNextPage,
  };
}
