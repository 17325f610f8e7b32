import type { Score } from './documents';

export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The mean total of the submitted `scores`. Unsubmitted scores count nowhere. */
export function calculateMeanTotal(
  scores: readonly Pick<Score, 'submitted' | 'total'>[],
): number | null {
  return calculateMean(scores.filter(score => score.submitted).map(score => score.total));
}

/** The maximum minus the minimum; null for fewer than two `values`. */
export function calculateSpread(values: readonly number[]): number | null {
  return values.length < 2 ? null : Math.max(...values) - Math.min(...values);
}
