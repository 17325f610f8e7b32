import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import type { Cupper } from '../../../domain/comparison';
import { useMember } from '../../context/MemberContext';
import type { TableLayout } from '../../hooks/comparison/useTableLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { listColumnLabels } from './columnLabels';
import { TableText } from './TableText';

export function TableHeader({ cuppers, layout }: { cuppers: Cupper[]; layout: TableLayout }) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const styles = useStyles();
  const labels = listColumnLabels(cuppers);
  const translateX = Animated.multiply(layout.scrollX, -1);

  return (
    <View style={styles.header}>
      <TableText color="onSurfaceVariant" style={styles.sample}>
        {t('comparison.sample')}
      </TableText>
      <View style={[styles.viewport, { width: layout.viewportWidth }]}>
        <Animated.View style={[styles.cuppers, { transform: [{ translateX }] }]}>
          {cuppers.map((cupper, index) => (
            <TableText
              key={cupper.userId}
              aria-label={cupper.name}
              color={cupper.userId === userId ? 'tertiary' : 'onSurfaceVariant'}
              style={[styles.centered, { width: layout.cupperWidth }]}
            >
              {labels[index]}
            </TableText>
          ))}
        </Animated.View>
      </View>
      <TableText color="onSurfaceVariant" style={[styles.centered, { width: layout.meanWidth }]}>
        {t('comparison.mean')}
      </TableText>
      <TableText color="onSurfaceVariant" style={[styles.spread, { width: layout.spreadWidth }]}>
        {t('comparison.spread')}
      </TableText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainer,
  },
  sample: { flex: 1, paddingLeft: spacing.md },
  viewport: { flexDirection: 'row', overflow: 'hidden' },
  cuppers: { flexDirection: 'row' },
  centered: { textAlign: 'center' },
  spread: { paddingRight: spacing.sm, textAlign: 'right' },
}));
