import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScaleCalibration } from '../../../domain/calibration';
import { useFormatters } from '../../context/LanguageContext';
import { describeScale, joinDetails } from '../../i18n/labels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { StatTile } from '../StatTile';
import { describeCalibration, describeDifference } from './calibrationText';
import { DifferenceChart } from './DifferenceChart';
import { SampleCountNotice } from './SampleCountNotice';

export function ScaleCalibrationSection({ scale }: { scale: ScaleCalibration }) {
  const { calibration, sessions } = scale;
  const { meanDifference, repeatSpread, sampleCount } = calibration;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();

  return (
    <View style={styles.section} testID="scale-calibration">
      <Card>
        <AppText role="heading" variant="titleMedium">
          {describeScale(t, scale)}
        </AppText>
        <AppText>{describeCalibration(t, formatters, calibration)}</AppText>
        <Row isWrapping align="stretch">
          {meanDifference !== null && (
            <StatTile
              value={formatters.formatSignedScore(meanDifference)}
              label={t('insights.tiles.difference')}
            />
          )}
          <StatTile
            value={formatters.formatNumber(sampleCount)}
            label={t('insights.tiles.samples', { count: sampleCount })}
          />
          {repeatSpread !== null && (
            <StatTile
              value={formatters.formatScore(repeatSpread)}
              label={t('insights.tiles.repeatSpread')}
            />
          )}
        </Row>
      </Card>
      <SampleCountNotice sampleCount={sampleCount} />
      <DifferenceChart
        items={sessions.map(({ session, meanDifference: difference }) => ({
          id: session.id,
          title: session.title,
          description: joinDetails(
            formatters.formatShortDate(session.date),
            describeDifference(t, formatters, difference),
          ),
          difference,
          onPress: () => navigation.navigate('Comparison', { sessionId: session.id }),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
