import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';

import type { CollectionName, DocumentsByCollection } from '../../domain/documents';
import { useDataClient } from '../context/DataClientContext';
import type { QueryResult } from '../data/store/queryResult';
import type { QuerySpec } from '../data/store/querySpec';
import type { QueryStore } from '../data/store/queryStore';

function createQuerySource<Name extends CollectionName>(
  queries: QueryStore,
  specs: QuerySpec<Name>[],
) {
  let results: QueryResult<DocumentsByCollection[Name]>[] = [];
  return {
    subscribe(onChange?: () => void) {
      const subscriptions = specs.map(spec => queries.subscribe(spec, onChange));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    /** Returns the same array until one of the results changes. */
    getResults() {
      const latestResults = specs.map(spec => queries.getResult(spec));
      results = shallow(latestResults, results) ? results : latestResults;
      return results;
    },
  };
}

/** An external store for the non-null `specs`. It is the same object while they are equal by value. */
export function useQuerySource<Name extends CollectionName>(
  specs: readonly (QuerySpec<Name> | null)[],
) {
  const { queries } = useDataClient();
  const specsJson = JSON.stringify(specs.filter(spec => spec !== null));
  return useMemo(
    () => createQuerySource(queries, JSON.parse(specsJson) as QuerySpec<Name>[]),
    [queries, specsJson],
  );
}
