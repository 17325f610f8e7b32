import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HIGH_SPREAD_THRESHOLD, type Comparison } from '../../../domain/comparison';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { getMemberLabel, HIGH_SPREAD_MARK } from '../../i18n/labels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { listColumnLabels } from './columnLabels';
import { InlineList } from './InlineList';

export function TableLegend({ comparison: { cuppers, rows } }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { userId } = useMember();
  const labels = listColumnLabels(cuppers);

  return (
    <View style={styles.legend} testID="comparison-legend">
      {rows.some(row => row.isHighlighted) && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {HIGH_SPREAD_MARK}{' '}
          {t('comparison.highSpreadNote', { threshold: formatNumber(HIGH_SPREAD_THRESHOLD) })}
        </AppText>
      )}
      <InlineList>
        {cuppers.map((cupper, index) => (
          <AppText
            key={cupper.userId}
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.entry}
          >
            <AppText
              variant="labelMedium"
              color={cupper.userId === userId ? 'tertiary' : 'onSurface'}
            >
              {labels[index]}
            </AppText>{' '}
            {getMemberLabel(t, cupper.name, cupper.userId === userId)}
          </AppText>
        ))}
        {rows.some(row => row.totals.includes(null)) && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('comparison.dashNote')}
          </AppText>
        )}
      </InlineList>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  entry: { maxWidth: '100%' },
});
