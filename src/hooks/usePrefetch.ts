import { useEffect } from 'react';

import { useDataClient } from '../context/DataClientContext';
import type { QuerySpec } from '../data/store/querySpec';

/** Keeps `specs` in the cache for offline use, without rendering when their results change. */
export function usePrefetch(specs: readonly (QuerySpec | null)[]): void {
  const { queries } = useDataClient();
  const specsJson = JSON.stringify(specs.filter(spec => spec !== null));
  useEffect(() => {
    const subscriptions = (JSON.parse(specsJson) as QuerySpec[]).map(spec =>
      queries.subscribe(spec),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [queries, specsJson]);
}
