import { useEffect } from 'react';

import type { QuerySpec } from '../data/store/querySpec';
import { useQuerySource } from './useQuerySource';

/** Keeps `specs` in the cache for offline use, without rendering when their results change. */
export function usePrefetch(specs: readonly (QuerySpec | null)[]): void {
  const { subscribe } = useQuerySource(specs);
  useEffect(() => subscribe(), [subscribe]);
}
