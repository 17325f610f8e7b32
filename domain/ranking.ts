import type { ComparisonRow } from './comparison';

export interface RankedRow extends ComparisonRow {
  /** One-based; null without a submitted score. */
  rank: number | null;
}

/** Highest mean first, unscored rows last. Equal means share a rank and keep the order of `rows`. */
export function rankRows(rows: readonly ComparisonRow[]): RankedRow[] {
  const means = rows.flatMap(row => row.mean ?? []);
  const getRank = (mean: number) => 1 + means.filter(otherMean => otherMean > mean).length;
  return rows
    .map(row => ({ ...row, rank: row.mean === null ? null : getRank(row.mean) }))
    .sort((first, second) => (first.rank ?? rows.length) - (second.rank ?? rows.length));
}
