import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { calculateDoseG, CUP_VOLUME_ML } from '../../../domain/tableTimer';
import { useFormatters } from '../../context/LanguageContext';
import { joinDetails } from '../../i18n/labels';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { StatTile } from '../StatTile';

export function SetupTiles({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormatters();
  const details = [
    t('session.setup.ratio', { ratio: formatNumber(session.ratioGPer100ml) }),
    session.grindProfile && t('session.setup.grind', { grind: session.grindProfile }),
  ];
  return (
    <>
      <Row isWrapping align="stretch">
        <StatTile
          value={formatGrams(calculateDoseG(session.ratioGPer100ml))}
          label={t('session.setup.dose', { volume: CUP_VOLUME_ML })}
        />
        <StatTile
          value={t('session.setup.degrees', { degrees: session.waterTempC })}
          label={t('session.setup.water')}
        />
        <StatTile
          value={formatNumber(session.cupsPerSample)}
          label={t('session.setup.cups', { count: session.cupsPerSample })}
        />
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {joinDetails(...details)}
      </AppText>
    </>
  );
}
