import type { BeanCupping } from './beanHistory';
import { countDaysBetween, type CalendarDate } from './calendarDate';
import { groupItems } from './groupItems';
import { getPackAge } from './packAge';
import { calculateMean, calculateMeanTotal } from './statistics';
import { getScaleKey, getSheetScale, type TotalScale } from './totalScale';

/** One pack in one session. A pack that was on the table twice has the mean of its totals. */
export interface TrendPoint {
  key: string;
  sessionId: string;
  sampleId: string;
  date: CalendarDate;
  packId: string;
  packCode: string;
  ageDays: number;
  total: number;
  scale: TotalScale;
}

export interface PackSeries {
  packId: string;
  packCode: string;
  /** By age, ascending. */
  points: TrendPoint[];
}

export interface BestAge {
  ageDays: number;
  meanTotal: number;
}

export interface BeanTrend {
  key: string;
  scale: TotalScale;
  /** By age, ascending. */
  points: TrendPoint[];
  /** The most recently cupped pack is first. */
  series: PackSeries[];
  /** Null when every point has the same age, which shows no trend. */
  bestAge: BestAge | null;
}

/** A roast date entered in a time zone to the east can be one day after the session's date. */
const MIN_AGE_DAYS = -1;

/** Skips a sample cupped before its roast date, because its real age is unknown. */
function listPoints({ sessionId, date, samples }: BeanCupping): TrendPoint[] {
  const scoredSamples = samples.flatMap(({ score, ...sample }) =>
    score && countDaysBetween(sample.roastDate, date) >= MIN_AGE_DAYS ? [{ ...sample, score }] : [],
  );
  return groupItems(scoredSamples, sample => sample.packId).map(packSamples => {
    const [{ id, packId, packCode, roastDate, score }] = packSamples;
    return {
      key: `${sessionId}_${packId}`,
      sessionId,
      sampleId: id,
      date,
      packId,
      packCode,
      ageDays: getPackAge(roastDate, date).dayCount,
      total: calculateMeanTotal(packSamples.map(sample => sample.score)) ?? score.total,
      scale: getSheetScale(score),
    };
  });
}

function sortByAge(points: readonly TrendPoint[]): TrendPoint[] {
  return [...points].sort((first, second) => first.ageDays - second.ageDays);
}

/** The age with the highest mean total; the lowest such age on a tie. */
function findBestAge(points: readonly TrendPoint[]): BestAge | null {
  const ages = groupItems(sortByAge(points), point => point.ageDays).map(agePoints => ({
    ageDays: agePoints[0].ageDays,
    meanTotal: calculateMean(agePoints.map(point => point.total)) ?? agePoints[0].total,
  }));
  return ages.length < 2
    ? null
    : ages.reduce((best, age) => (age.meanTotal > best.meanTotal ? age : best));
}

/** One trend for each scale in `cuppings` (newest first), the most recently used scale first. */
export function buildBeanTrends(cuppings: readonly BeanCupping[]): BeanTrend[] {
  return groupItems(cuppings.flatMap(listPoints), point => getScaleKey(point.scale)).map(
    points => ({
      key: getScaleKey(points[0].scale),
      scale: points[0].scale,
      points: sortByAge(points),
      series: groupItems(points, point => point.packId).map(packPoints => ({
        packId: packPoints[0].packId,
        packCode: packPoints[0].packCode,
        points: sortByAge(packPoints),
      })),
      bestAge: findBestAge(points),
    }),
  );
}
