import { compareDates, type CalendarDate } from './calendarDate';
import type { Pack, Sample, Score } from './documents';
import { groupItems } from './groupItems';
import { calculateMeanTotal } from './statistics';
import { getSheetScale } from './totalScale';

interface CuppedSample extends Sample {
  /** The user's own submitted score. */
  score: Score | undefined;
}

/** One session in which a bean was on the table. */
export interface BeanCupping {
  sessionId: string;
  date: CalendarDate;
  samples: CuppedSample[];
  packCodes: string[];
  /** The user's submitted scores of `samples`. */
  scores: Score[];
  /** The mean total of `scores`. */
  total: number | null;
}

function getLastScoredAt({ scores }: BeanCupping): number {
  return Math.max(0, ...scores.map(score => score.updatedAt));
}

/**
 * Groups `samples` by session, newest first. A sample holds a copy of its pack's code and roast
 * date, which `packs` overrides so that a later correction applies to the history.
 */
export function buildBeanHistory(
  samples: readonly Sample[],
  ownScores: readonly Score[],
  packs: readonly Pack[],
): BeanCupping[] {
  const packsById = new Map(packs.map(pack => [pack.id, pack]));
  const scoresBySample = new Map(ownScores.map(score => [score.sampleId, score]));
  const cuppedSamples = samples.map((sample): CuppedSample => {
    const { packCode, roastDate } = packsById.get(sample.packId) ?? sample;
    const score = scoresBySample.get(sample.id);
    return { ...sample, packCode, roastDate, score: score?.submitted ? score : undefined };
  });

  return groupItems(cuppedSamples, sample => sample.sessionId)
    .map((sessionSamples): BeanCupping => {
      const scores = sessionSamples.flatMap(sample => sample.score ?? []);
      return {
        sessionId: sessionSamples[0].sessionId,
        date: sessionSamples[0].sessionDate,
        samples: sessionSamples,
        packCodes: [...new Set(sessionSamples.map(sample => sample.packCode))].sort(),
        scores,
        total: calculateMeanTotal(scores),
      };
    })
    .sort(
      (first, second) =>
        compareDates(second.date, first.date) || getLastScoredAt(second) - getLastScoredAt(first),
    );
}

/** The user's total in the newest of `cuppings` that they scored. */
export function findLastTotal(cuppings: readonly BeanCupping[]) {
  for (const { total, scores } of cuppings) {
    if (total !== null && scores[0]) {
      return { total, scale: getSheetScale(scores[0]) };
    }
  }
  return null;
}
