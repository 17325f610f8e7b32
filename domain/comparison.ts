import { countDescriptors, type DescriptorCount } from './descriptors';
import { getScoreId } from './documentIds';
import type { Member, Participant, Sample, Score, Session } from './documents';
import type { Attribute, AttributeValues } from './scoring';
import { calculateMean, calculateMeanTotal, calculateSpread } from './statistics';
import { getTableSamples, type TableSample } from './tableSamples';

/** A spread of this many points or more is highlighted. */
export const HIGH_SPREAD_THRESHOLD = 1.5;

export interface Cupper {
  userId: string;
  name: string;
}

export interface CupperScore {
  cupper: Cupper;
  score: Score;
}

export interface ComparisonRow extends TableSample {
  /** One for each of the comparison's `cuppers`; null where the cupper has not submitted. */
  totals: (number | null)[];
  /** The submitted scores, in the order of `cuppers`. */
  scores: CupperScore[];
  mean: number | null;
  /** Null with fewer than two submitted scores. */
  spread: number | null;
  isHighlighted: boolean;
  /** Empty without a submitted score. */
  attributeMeans: AttributeValues;
  descriptorCounts: DescriptorCount[];
}

export interface Comparison {
  cuppers: Cupper[];
  /** In table order. */
  rows: ComparisonRow[];
}

interface CupperSources {
  members: readonly Member[];
  participants: readonly Participant[];
  scores: readonly Score[];
  /** For a removed member who has a score but no participant document. */
  fallbackName: string;
}

/** Names each of `userIds`, omitting a removed member who never scored. */
export function listCuppers(userIds: readonly string[], sources: CupperSources): Cupper[] {
  const { members, participants, scores, fallbackName } = sources;
  return userIds.flatMap(userId => {
    const hasUserId = (document: { userId: string }) => document.userId === userId;
    const member = members.find(hasUserId);
    if (!member && !scores.some(hasUserId)) {
      return [];
    }
    return [
      { userId, name: (member ?? participants.find(hasUserId))?.displayName ?? fallbackName },
    ];
  });
}

function calculateAttributeMeans(
  attributes: readonly Attribute[],
  scores: readonly Score[],
): AttributeValues {
  return Object.fromEntries(
    attributes.flatMap(attribute => {
      const mean = calculateMean(scores.flatMap(score => score.values[attribute] ?? []));
      return mean === null ? [] : [[attribute, mean]];
    }),
  );
}

/** Counts only the submitted `scores` of `cuppers`. */
export function buildComparison(
  session: Session,
  cuppers: Cupper[],
  samples: readonly Sample[],
  scores: readonly Score[],
): Comparison {
  const scoresById = new Map(scores.filter(score => score.submitted).map(item => [item.id, item]));
  const rows = getTableSamples(session, samples).map((tableSample): ComparisonRow => {
    const findScore = (cupper: Cupper) => scoresById.get(getScoreId(tableSample.id, cupper.userId));
    const cupperScores = cuppers.flatMap(cupper => {
      const score = findScore(cupper);
      return score ? [{ cupper, score }] : [];
    });
    const sampleScores = cupperScores.map(({ score }) => score);
    const spread = calculateSpread(sampleScores.map(score => score.total));
    return {
      ...tableSample,
      totals: cuppers.map(cupper => findScore(cupper)?.total ?? null),
      scores: cupperScores,
      mean: calculateMeanTotal(sampleScores),
      spread,
      isHighlighted: spread !== null && spread >= HIGH_SPREAD_THRESHOLD,
      attributeMeans: calculateAttributeMeans(session.attributes, sampleScores),
      descriptorCounts: countDescriptors(sampleScores),
    };
  });
  return { cuppers, rows };
}

/** False while the session is concealed, because the rows then have no `sample`. */
export function hasRepeatedPack({ rows }: Comparison): boolean {
  const packIds = rows.flatMap(row => row.sample?.packId ?? []);
  return new Set(packIds).size < packIds.length;
}

export function hasSubmittedScores({ rows }: Comparison): boolean {
  return rows.some(row => row.mean !== null);
}
