import { useMemo, useSyncExternalStore } from 'react';

import type { CollectionName, DocumentsByCollection } from '../../domain/documents';
import { useDataClient } from '../context/DataClientContext';
import { LOADING_RESULT, type QueryResult } from '../data/store/queryResult';
import type { QuerySpec } from '../data/store/querySpec';

/** Reads `spec` from the cache and keeps it live. A null `spec` reads nothing and stays `loading`. */
export function useQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): QueryResult<DocumentsByCollection[Name]> {
  const { queries } = useDataClient();
  const specJson = JSON.stringify(spec);
  const { subscribe, getResult } = useMemo(() => {
    const stableSpec = JSON.parse(specJson) as QuerySpec<Name> | null;
    return {
      subscribe: (onChange: () => void) =>
        stableSpec ? queries.subscribe(stableSpec, onChange) : () => {},
      getResult: () => (stableSpec ? queries.getResult(stableSpec) : LOADING_RESULT),
    };
  }, [queries, specJson]);
  return useSyncExternalStore(subscribe, getResult);
}
