import { useTranslation } from 'react-i18next';

import { getDifferenceDirection, hasCalibrationFigures } from '../../../domain/calibration';
import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { useCupperCalibrations } from '../../hooks/calibration/useCupperCalibrations';
import { getMemberLabel } from '../../i18n/labels';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { HeroCard } from '../HeroCard';
import { describeCalibration } from './calibrationText';
import { DifferenceChart } from './DifferenceChart';
import { SampleCountNotice } from './SampleCountNotice';

interface SessionCalibrationProps {
  session: Session;
  comparison: Comparison;
}

export function SessionCalibration({ session, comparison }: SessionCalibrationProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { userId } = useMember();
  const calibrations = useCupperCalibrations(session, comparison);

  if (!calibrations.some(hasCalibrationFigures)) {
    return (
      <EmptyState
        illustration="team"
        title={t('insights.noData')}
        message={t('insights.noSessionData')}
      />
    );
  }

  const differences = calibrations.flatMap(({ meanDifference }) => meanDifference ?? []);
  const largestDifference = Math.max(0, ...differences.map(Math.abs));
  const headline =
    getDifferenceDirection(largestDifference) === 'aligned'
      ? t('insights.panelAligned')
      : t('insights.panelRange', { points: formatters.formatScore(largestDifference) });

  return (
    <>
      {differences.length > 0 && (
        <HeroCard title={headline}>
          <AppText color="onPrimaryContainer">{t('insights.method')}</AppText>
        </HeroCard>
      )}
      <DifferenceChart
        items={calibrations.map(({ cupper, ...calibration }) => ({
          id: cupper.userId,
          title: getMemberLabel(t, cupper.name, cupper.userId === userId),
          description: describeCalibration(t, formatters, calibration),
          difference: calibration.meanDifference,
        }))}
      />
      <SampleCountNotice sampleCount={comparison.rows.filter(row => row.spread !== null).length} />
    </>
  );
}
