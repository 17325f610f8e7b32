import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { BEAN_SAMPLE_PAGE_SIZE, queryOwnSampleScores } from '../../data/queries';
import { useQueries } from '../useQueries';

/**
 * The user's scores of `sampleIds`, read with one query per page. Queued edits follow the confirmed
 * scores in the result. A refused edit is left out, because it does not count.
 */
export function useOwnSampleScores(sampleIds: readonly string[]) {
  const member = useMember();
  const { outbox } = useDataClient();
  const specs = [];
  for (let start = 0; start < sampleIds.length; start += BEAN_SAMPLE_PAGE_SIZE) {
    specs.push(queryOwnSampleScores(member, sampleIds.slice(start, start + BEAN_SAMPLE_PAGE_SIZE)));
  }
  const results = useQueries(specs);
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
