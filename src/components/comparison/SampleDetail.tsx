import Radar from 'lucide-react-native/icons/radar';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comparison, ComparisonRow } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { getRadarRange } from '../../../domain/radar';
import { getMaximumTotal } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { getSampleName, joinDetails } from '../../i18n/labels';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { AttributeTable } from './AttributeTable';
import { CupperScoreCard } from './CupperScoreCard';
import { DescriptorCounts } from './DescriptorCounts';
import { RadarChart } from './RadarChart';
import { RadarLegend } from './RadarLegend';

interface SampleDetailProps {
  session: Session;
  comparison: Comparison;
  row: ComparisonRow;
}

function findCupperValues({ scores }: ComparisonRow, userId: string) {
  return scores.find(({ cupper }) => cupper.userId === userId)?.score.values;
}

export function SampleDetail({ session, comparison, row }: SampleDetailProps) {
  const { t } = useTranslation();
  const { formatScore, getCountryName } = useFormatters();
  const { userId } = useMember();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const { attributes } = session;
  const { sample } = row;
  // With one score, the user's values are the means.
  const ownValues = row.scores.length > 1 ? findCupperValues(row, userId) : undefined;
  const range = getRadarRange(
    session.form,
    comparison.rows.flatMap(item => [item.attributeMeans, findCupperValues(item, userId) ?? {}]),
  );

  return (
    <View style={styles.detail} testID="sample-detail">
      <Card variant="large">
        <Row align="flex-start" gap="md">
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="titleLarge"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {getSampleName(t, row)}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {sample
                ? joinDetails(row.code, sample.packCode, getCountryName(sample.originCountry))
                : row.code && t('session.blind.sample')}
            </AppText>
          </View>
          <View style={styles.mean}>
            <AppText
              variant="headlineMedium"
              color="primary"
              isTabular
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatScore(row.mean)}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('forms.outOf', { max: getMaximumTotal(session) })}
            </AppText>
          </View>
        </Row>
        {row.mean === null ? (
          <AppText color="onSurfaceVariant">{t('comparison.noSampleScores')}</AppText>
        ) : (
          <>
            {isTableVisible ? (
              <AttributeTable attributes={attributes} row={row} ownValues={ownValues} />
            ) : (
              <>
                <RadarChart
                  attributes={attributes}
                  range={range}
                  means={row.attributeMeans}
                  ownValues={ownValues}
                />
                <RadarLegend range={range} hasOwnSeries={ownValues !== undefined} />
              </>
            )}
            <Button
              variant="text"
              icon={isTableVisible ? Radar : Table}
              label={t(isTableVisible ? 'comparison.showChart' : 'comparison.showTable')}
              onPress={() => setIsTableVisible(!isTableVisible)}
              style={styles.toggle}
            />
          </>
        )}
      </Card>
      {row.descriptorCounts.length > 0 && <DescriptorCounts counts={row.descriptorCounts} />}
      {row.scores.map(item => (
        <CupperScoreCard key={item.cupper.userId} {...item} attributes={attributes} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.md },
  titles: { flex: 1 },
  mean: { alignItems: 'flex-end' },
  toggle: { alignSelf: 'center', marginVertical: -spacing.sm },
});
