import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BeanStock } from '../../../domain/beanStock';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { Bean } from '../../../domain/documents';
import { getPackAge } from '../../../domain/packAge';
import { useFormatters } from '../../context/LanguageContext';
import { getProcessLabel, joinDetails } from '../../i18n/labels';
import { COMPACT_FONT_SCALE, PROMINENT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PackAgeBadge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';

interface BeanRowProps {
  bean: Bean;
  stock: BeanStock | undefined;
  /** False until the packs are loaded, when a missing `stock` does not mean that none is left. */
  isStockKnown: boolean;
  today: CalendarDate;
}

export const BeanRow = memo(function BeanRow({ bean, stock, isStockKnown, today }: BeanRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatGrams, getCountryName } = useFormatters();
  const age = stock && getPackAge(stock.freshestPack.roastDate, today);

  return (
    <Card
      onPress={() => navigation.navigate('BeanDetail', { beanId: bean.id })}
      style={styles.card}
      testID="bean-row"
    >
      <Row gap="md" align="baseline">
        <AppText
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          style={styles.name}
        >
          {bean.name}
        </AppText>
        {stock && (
          <AppText variant="titleMedium" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatGrams(stock.remainingG)}
          </AppText>
        )}
      </Row>
      <AppText
        color="onSurfaceVariant"
        numberOfLines={2}
        maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
      >
        {joinDetails(
          getCountryName(bean.originCountry),
          bean.region,
          getProcessLabel(t, bean.process),
        )}
      </AppText>
      <Row isWrapping style={styles.stock}>
        {stock && age ? (
          <>
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.packSummary}>
              {joinDetails(stock.freshestPack.packCode, t('counts.days', { count: age.dayCount }))}
            </AppText>
            <PackAgeBadge label={age.label} />
          </>
        ) : (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {isStockKnown ? t('beans.list.noStock') : ''}
          </AppText>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.md, paddingBottom: spacing.md },
  name: { flex: 1 },
  packSummary: { flexShrink: 1 },
  // As tall as a badge, so that a row keeps its height when the stock arrives.
  stock: { minHeight: spacing.xl, rowGap: spacing.xs },
});
