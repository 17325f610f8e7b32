import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { PackSeries } from '../../../domain/beanTrend';
import { size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { DISTINCT_SERIES_COUNT, SeriesMarker } from './SeriesMarker';

export function TrendLegend({ series }: { series: readonly PackSeries[] }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping gap="md" style={styles.legend}>
      {series.slice(0, DISTINCT_SERIES_COUNT + 1).map(({ packId, packCode }, seriesIndex) => (
        <Row key={packId} gap="xs" style={styles.entry}>
          <Svg width={size.iconSmall} height={size.iconSmall}>
            <SeriesMarker seriesIndex={seriesIndex} x={size.iconSmall / 2} y={size.iconSmall / 2} />
          </Svg>
          <AppText variant="labelMedium" style={styles.entry}>
            {seriesIndex < DISTINCT_SERIES_COUNT ? packCode : t('beans.trend.otherPacks')}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
  entry: { flexShrink: 1 },
});
