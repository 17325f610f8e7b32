import { useMemo, useState } from 'react';

import { buildBeanHistory } from '../../../domain/beanHistory';
import type { Pack } from '../../../domain/documents';
import { useMember } from '../../context/MemberContext';
import { BEAN_SAMPLE_PAGE_SIZE, queryBeanSamples } from '../../data/queries';
import { useQuery } from '../useQuery';
import { useOwnSampleScores } from './useOwnSampleScores';

export type BeanHistory = ReturnType<typeof useBeanHistory>;

/** Reads one page at first, so the cost of opening a bean does not grow with its history. */
export function useBeanHistory(beanId: string, packs: readonly Pack[]) {
  const [sampleCount, setSampleCount] = useState(BEAN_SAMPLE_PAGE_SIZE);
  const { documents, status } = useQuery(queryBeanSamples(useMember(), beanId, sampleCount));
  const samples = useMemo(() => documents.slice(0, sampleCount), [documents, sampleCount]);
  const sampleIds = useMemo(() => samples.map(sample => sample.id), [samples]);
  const { scores, status: scoreStatus } = useOwnSampleScores(sampleIds);
  const cuppings = useMemo(
    () => buildBeanHistory(samples, scores, packs),
    [samples, scores, packs],
  );
  const hasNextPage = documents.length > sampleCount;

  function loadNextPage(): void {
    if (hasNextPage) {
      setSampleCount(sampleCount * 2);
    }
  }

  return { cuppings, status, scoreStatus, hasNextPage, loadNextPage };
}
