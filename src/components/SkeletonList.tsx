import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, size, spacing } from '../theme/tokens';
import { Card } from './Card';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.lines}>
            <View style={[styles.block, { width: index % 2 === 0 ? '70%' : '55%' }]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
          <View style={[styles.block, styles.value]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.screen },
  lines: { flex: 1, gap: spacing.md },
  block: {
    height: spacing.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.surfaceContainerHigh,
  },
  subtitle: { width: '40%', height: spacing.md },
  value: { width: size.touchTarget, height: spacing.xl },
}));
