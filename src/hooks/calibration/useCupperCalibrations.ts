import { useMemo } from 'react';

import { calculateCalibration } from '../../../domain/calibration';
import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';

/** Highest mean difference first; cuppers without one come last. */
export function useCupperCalibrations(session: Session, { cuppers, rows }: Comparison) {
  return useMemo(() => {
    const samples = rows.flatMap(row => row.sample ?? []);
    const scores = rows.flatMap(row => row.scores.map(({ score }) => score));
    return cuppers
      .map(cupper => ({
        cupper,
        ...calculateCalibration(cupper.userId, [{ session, samples, scores }]),
      }))
      .sort(
        (first, second) =>
          (second.meanDifference ?? Number.MIN_SAFE_INTEGER) -
          (first.meanDifference ?? Number.MIN_SAFE_INTEGER),
      );
  }, [session, cuppers, rows]);
}
