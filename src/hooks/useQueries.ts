import { useSyncExternalStore } from 'react';

import type { CollectionName } from '../../domain/documents';
import type { QuerySpec } from '../data/store/querySpec';
import { useQuerySource } from './useQuerySource';

/** One live result for each non-null element of `specs`. */
export function useQueries<Name extends CollectionName>(
  specs: readonly (QuerySpec<Name> | null)[],
) {
  const { subscribe, getResults } = useQuerySource(specs);
  return useSyncExternalStore(subscribe, getResults);
}
