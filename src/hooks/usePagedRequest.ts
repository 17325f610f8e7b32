import { useState } from 'react';

/** A list's filters with its row limit, which returns to `pageSize` when they change. */
export function usePagedRequest<Filters>(initialFilters: Filters, pageSize: number) {
  const [{ filters, limit }, setRequest] = useState({ filters: initialFilters, limit: pageSize });

  function setFilters(nextFilters: Filters): void {
    setRequest({ filters: nextFilters, limit: pageSize });
  }

  /** Doubles the limit, unless `rowCount` shows that the list has no more rows. */
  function increaseLimit(rowCount: number): void {
    if (rowCount >= limit) {
      setRequest({ filters, limit: limit * 2 });
    }
  }

  return { filters, limit, setFilters, increaseLimit };
}
