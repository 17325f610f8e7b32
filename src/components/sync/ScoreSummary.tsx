import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Score } from '../../../domain/documents';
import { useFormatters } from '../../context/LanguageContext';
import { listScoreRemarks, listScoreValues } from '../../i18n/changeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';

/** A narrower column would break an attribute's name. */
const MIN_COLUMN_WIDTH = 120;

export function ScoreSummary({ score }: { score: Score }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const remarks = listScoreRemarks(t, score);

  return (
    <View style={styles.panel}>
      <Row align="baseline">
        <AppText variant="labelLarge" style={styles.name}>
          {t('sync.total')}
        </AppText>
        <AppText variant="titleLarge" color="primary" isTabular>
          {formatters.formatScore(score.total)}
        </AppText>
      </Row>
      <View style={styles.values}>
        {listScoreValues(t, formatters, score).map(({ name, value }) => (
          <Row key={name} style={[styles.value, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
            <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="labelMedium" isTabular>
              {value}
            </AppText>
          </Row>
        ))}
      </View>
      {remarks.length > 0 && <AppText selectable>{remarks.join('\n')}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceContainerLowest,
  },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, columnGap: spacing.xl },
  value: { flexGrow: 1, flexShrink: 1 },
  name: { flex: 1 },
}));
