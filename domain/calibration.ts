import type { Sample, Score, Session } from './documents';
import { groupItems } from './groupItems';
import type { Attribute } from './scoring';
import { calculateMean, calculateSpread } from './statistics';
import { getTableSamples } from './tableSamples';
import { getScaleKey, getTotalScale, type TotalScale } from './totalScale';

/** A member's calibration covers this many of their latest revealed shared sessions. */
export const CALIBRATION_SESSION_COUNT = 10;
/** A calibration over fewer samples is shown with a caveat. */
export const MIN_RELIABLE_SAMPLE_COUNT = 3;
/** One step of a total. A smaller mean difference counts as agreement. */
const AGREEMENT_TOLERANCE = 0.25;
/** Means of thirds leave a binary rounding error where the exact result is 0. */
const EPSILON = 1e-9;

interface SessionScores {
  session: Session;
  samples: readonly Sample[];
  scores: readonly Score[];
}

export interface Calibration {
  /** The samples that the cupper and at least one other cupper submitted. */
  sampleCount: number;
  /** The mean of the cupper's total minus the other cuppers' mean; null without a sample. */
  meanDifference: number | null;
  /** The attribute whose mean difference is furthest from 0; null when all are 0. */
  largestDifference: { attribute: Attribute; difference: number } | null;
  /** The mean spread of the cupper's totals for a pack repeated within a session. */
  repeatSpread: number | null;
}

export interface ScaleCalibration extends TotalScale {
  calibration: Calibration;
  sessions: { session: Session; meanDifference: number | null }[];
}

interface ScorePair {
  ownScore: Score;
  otherScores: Score[];
}

function listScorePairs(userId: string, { scores }: SessionScores): ScorePair[] {
  const submittedScores = scores.filter(score => score.submitted);
  return groupItems(submittedScores, score => score.sampleId).flatMap(sampleScores => {
    const ownScore = sampleScores.find(score => score.userId === userId);
    const otherScores = sampleScores.filter(score => score.userId !== userId);
    return ownScore && otherScores.length > 0 ? [{ ownScore, otherScores }] : [];
  });
}

function calculateMeanDifference(
  pairs: readonly ScorePair[],
  getValue: (score: Score) => number | undefined,
): number | null {
  return calculateMean(
    pairs.flatMap(({ ownScore, otherScores }) => {
      const ownValue = getValue(ownScore);
      const otherMean = calculateMean(otherScores.map(getValue).filter(item => item !== undefined));
      return ownValue === undefined || otherMean === null ? [] : [ownValue - otherMean];
    }),
  );
}

function findLargestDifference(attributes: readonly Attribute[], pairs: readonly ScorePair[]) {
  let largest: Calibration['largestDifference'] = null;
  for (const attribute of new Set(attributes)) {
    const difference = calculateMeanDifference(pairs, score => score.values[attribute]) ?? 0;
    if (Math.abs(difference) > Math.abs(largest?.difference ?? 0) + EPSILON) {
      largest = { attribute, difference };
    }
  }
  return largest;
}

/** Empty while the session is concealed, because `getTableSamples` then withholds the packs. */
function listRepeatSpreads(userId: string, { session, samples, scores }: SessionScores): number[] {
  const ownScores = scores.filter(score => score.submitted && score.userId === userId);
  const packTotals = getTableSamples(session, samples).flatMap(({ id, sample }) => {
    const score = ownScores.find(({ sampleId }) => sampleId === id);
    return sample && score ? [{ packId: sample.packId, total: score.total }] : [];
  });
  return groupItems(packTotals, ({ packId }) => packId).flatMap(
    repeats => calculateSpread(repeats.map(({ total }) => total)) ?? [],
  );
}

/** `sessions` must share one scale. Every sample has the same weight. */
export function calculateCalibration(
  userId: string,
  sessions: readonly SessionScores[],
): Calibration {
  const pairs = sessions.flatMap(item => listScorePairs(userId, item));
  const attributes = sessions.flatMap(({ session }) => session.attributes);
  return {
    sampleCount: pairs.length,
    meanDifference: calculateMeanDifference(pairs, score => score.total),
    largestDifference: findLargestDifference(attributes, pairs),
    repeatSpread: calculateMean(sessions.flatMap(item => listRepeatSpreads(userId, item))),
  };
}

export function hasCalibrationFigures({ meanDifference, repeatSpread }: Calibration): boolean {
  return meanDifference !== null || repeatSpread !== null;
}

/** One result for each form and maximum total that has figures, in the order of `sessions`. */
export function calculateScaleCalibrations(
  userId: string,
  sessions: readonly SessionScores[],
): ScaleCalibration[] {
  const groups = groupItems(sessions, ({ session }) => getScaleKey(getTotalScale(session)));
  return groups
    .map(group => ({
      ...getTotalScale(group[0].session),
      calibration: calculateCalibration(userId, group),
      sessions: group.map(item => ({
        session: item.session,
        meanDifference: calculateMeanDifference(listScorePairs(userId, item), score => score.total),
      })),
    }))
    .filter(({ calibration }) => hasCalibrationFigures(calibration));
}

export function getDifferenceDirection(difference: number): 'above' | 'below' | 'aligned' {
  if (Math.abs(difference) < AGREEMENT_TOLERANCE - EPSILON) {
    return 'aligned';
  }
  return difference > 0 ? 'above' : 'below';
}

/** The whole number of points that a chart of `differences` spans on each side of 0; at least 2. */
export function getDifferenceAxisLimit(differences: readonly (number | null)[]): number {
  return Math.ceil(Math.max(2, ...differences.map(difference => Math.abs(difference ?? 0))));
}
