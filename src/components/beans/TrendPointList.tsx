import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrendPoint } from '../../../domain/beanTrend';
import { useFormatters } from '../../context/LanguageContext';
import { joinDetails } from '../../i18n/labels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

interface TrendPointListProps {
  points: readonly TrendPoint[];
  onPointPress(point: TrendPoint): void;
}

/** The text equivalent of `TrendChart`. */
export function TrendPointList({ points, onPointPress }: TrendPointListProps) {
  const { t } = useTranslation();
  const { formatScore, formatShortDate } = useFormatters();
  return (
    <FlashList
      data={points}
      keyExtractor={point => point.key}
      renderItem={({ item: point }) => (
        <ListRow
          title={t('counts.days', { count: point.ageDays })}
          subtitle={joinDetails(formatShortDate(point.date), point.packCode)}
          trailing={
            <AppText variant="titleMedium" isTabular>
              {formatScore(point.total)}
            </AppText>
          }
          hasChevron
          onPress={() => onPointPress(point)}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
});
