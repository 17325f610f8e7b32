import { useTranslation } from 'react-i18next';

import { CALIBRATION_SESSION_COUNT } from '../../../domain/calibration';
import { getScaleKey } from '../../../domain/totalScale';
import { useMemberCalibration } from '../../hooks/calibration/useMemberCalibration';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { SectionHeader } from '../SectionHeader';
import { ScaleCalibrationSection } from './ScaleCalibrationSection';

export function MemberCalibration({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { status, scales } = useMemberCalibration(userId);

  if (status !== 'ready') {
    return <QueryFallback status={status} />;
  }
  if (scales.length === 0) {
    return (
      <EmptyState
        illustration="cups"
        title={t('insights.noData')}
        message={t('insights.noMemberData')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('comparison.views.calibration')}
        hint={t('insights.period', { limit: CALIBRATION_SESSION_COUNT })}
      />
      {scales.map(scale => (
        <ScaleCalibrationSection key={getScaleKey(scale)} scale={scale} />
      ))}
    </>
  );
}
