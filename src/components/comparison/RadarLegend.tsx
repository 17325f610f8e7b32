import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RadarRange } from '../../../domain/radar';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Row } from '../Row';

export function RadarLegend({ range, hasOwnSeries }: { range: RadarRange; hasOwnSeries: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {hasOwnSeries && (
        <Row wraps style={styles.series}>
          <Badge label={`— ${t('comparison.teamMean')}`} tone="primary" />
          <Badge label={`- - ${t('comparison.me')}`} tone="tertiary" />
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
