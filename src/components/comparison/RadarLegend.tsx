import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { RadarRange } from '../../../domain/radar';
import { size } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { OWN_SERIES_DASH_PATTERN } from './RadarChart';

interface SeriesKeyProps {
  label: string;
  color: 'primary' | 'tertiary';
  dashPattern?: string;
}

function SeriesKey({ label, color, dashPattern }: SeriesKeyProps) {
  const { colors } = useAppTheme();
  return (
    <Row>
      <Svg width={size.icon} height={2}>
        <Line
          x2={size.icon}
          y1={1}
          y2={1}
          stroke={colors[color]}
          strokeWidth={2}
          strokeDasharray={dashPattern}
        />
      </Svg>
      <AppText variant="labelMedium" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

export function RadarLegend({ range, hasOwnSeries }: { range: RadarRange; hasOwnSeries: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {hasOwnSeries && (
        <Row isWrapping gap="lg" style={styles.series}>
          <SeriesKey label={t('comparison.teamMean')} color="primary" />
          <SeriesKey
            label={t('comparison.me')}
            color="tertiary"
            dashPattern={OWN_SERIES_DASH_PATTERN}
          />
        </Row>
      )}
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.range}>
        {t('comparison.radarRange', { min: range.min, max: range.max })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  series: { justifyContent: 'center' },
  range: { textAlign: 'center' },
});
