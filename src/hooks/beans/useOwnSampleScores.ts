import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Score } from '../../../domain/documents';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { BEAN_SAMPLE_PAGE_SIZE, queryOwnSampleScores } from '../../data/queries';
import type { QueryResult } from '../../data/store/queryResult';
import type { QuerySpec } from '../../data/store/querySpec';
import type { QueryStore } from '../../data/store/queryStore';

/** `getResults` returns the same array until the result of one of `specs` changes. */
function combineQueries(queries: QueryStore, specs: readonly QuerySpec<'scores'>[]) {
  let results: QueryResult<Score>[] = [];
  return {
    subscribe(onChange: () => void) {
      const subscriptions = specs.map(spec => queries.subscribe(spec, onChange));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    getResults() {
      const nextResults = specs.map(spec => queries.getResult(spec));
      if (nextResults.some((result, index) => result !== results[index])) {
        results = nextResults;
      }
      return results;
    },
  };
}

/**
 * The user's scores of `sampleIds`, read with one query per page. Queued edits follow the confirmed
 * scores in the result. A refused edit is left out, because it does not count.
 */
export function useOwnSampleScores(sampleIds: readonly string[]) {
  const member = useMember();
  const { queries, outbox } = useDataClient();
  const { subscribe, getResults } = useMemo(() => {
    const specs = [];
    for (let start = 0; start < sampleIds.length; start += BEAN_SAMPLE_PAGE_SIZE) {
      const pageIds = sampleIds.slice(start, start + BEAN_SAMPLE_PAGE_SIZE);
      specs.push(queryOwnSampleScores(member, pageIds));
    }
    return combineQueries(queries, specs);
  }, [queries, member, sampleIds]);
  const results = useSyncExternalStore(subscribe, getResults);
  const entries = useStore(outbox.state, state => state.entries);

  const scores = useMemo(() => {
    const queuedScores = [...entries.values()].flatMap(({ mutation, refusal }) =>
      mutation.collection === 'scores' &&
      refusal === null &&
      sampleIds.includes(mutation.document.sampleId)
        ? [mutation.document]
        : [],
    );
    return [...results.flatMap(result => result.documents), ...queuedScores];
  }, [results, entries, sampleIds]);

  return { scores, status: results[0]?.status ?? 'ready' };
}
