import type { TFunction } from 'i18next';

import { getDifferenceDirection, type Calibration } from '../../../domain/calibration';
import type { Formatters } from '../../i18n/formatters';

export function describeDifference(
  t: TFunction,
  { formatScore }: Formatters,
  meanDifference: number | null,
): string {
  if (meanDifference === null) {
    return t('insights.noSharedSamples');
  }
  const points = formatScore(Math.abs(meanDifference));
  return t(`insights.difference.${getDifferenceDirection(meanDifference)}`, { points });
}

export function describeCalibration(
  t: TFunction,
  formatters: Formatters,
  { meanDifference, largestDifference, repeatSpread }: Calibration,
): string {
  const sentences = [describeDifference(t, formatters, meanDifference)];
  if (largestDifference) {
    sentences.push(
      t('insights.largestDifference', {
        attribute: t(`attributes.${largestDifference.attribute}`).toLowerCase(),
        difference: formatters.formatSignedScore(largestDifference.difference),
      }),
    );
  }
  if (repeatSpread !== null) {
    const key = repeatSpread === 0 ? 'insights.identicalRepeats' : 'insights.repeatSpread';
    sentences.push(t(key, { points: formatters.formatScore(repeatSpread) }));
  }
  return sentences.join(' ');
}
