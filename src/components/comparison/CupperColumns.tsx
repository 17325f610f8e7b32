import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Comparison } from '../../../domain/comparison';
import { useFormatters } from '../../context/LanguageContext';
import type { TableLayout } from '../../hooks/comparison/useTableLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacity } from '../../theme/tokens';
import { TableText } from './TableText';

interface CupperColumnsProps {
  comparison: Comparison;
  layout: TableLayout;
  onSelect(index: number): void;
}

/**
 * Scrolls horizontally over the gap in the table's rows. Screen readers skip it, because a row's
 * details list the same totals under the cuppers' names.
 */
export const CupperColumns = memo(function CupperColumns(props: CupperColumnsProps) {
  const { comparison, layout, onSelect } = props;
  const { formatScore } = useFormatters();
  const styles = useStyles();
  const cellSize = { width: layout.cupperWidth, height: layout.rowHeight };
  const frame = { width: layout.viewportWidth, right: layout.meanWidth + layout.spreadWidth };

  return (
    <View aria-hidden style={[styles.viewport, frame]} testID="cupper-columns">
      <FlashList
        horizontal
        persistentScrollbar
        data={comparison.cuppers}
        keyExtractor={cupper => cupper.userId}
        drawDistance={2 * layout.cupperWidth}
        scrollEnabled={layout.isScrollable}
        scrollEventThrottle={16}
        onScroll={event => layout.scrollX.setValue(event.nativeEvent.contentOffset.x)}
        renderItem={({ index: cupperIndex }) => (
          <View testID="cupper-column">
            {comparison.rows.map(row => (
              <Pressable
                key={row.id}
                tabIndex={-1}
                onPress={() => onSelect(row.index)}
                style={({ pressed }) => [styles.cell, cellSize, pressed && styles.pressed]}
              >
                <TableText
                  variant="bodySmall"
                  color={row.isHighlighted ? 'onErrorContainer' : 'onSurface'}
                >
                  {formatScore(row.totals[cupperIndex])}
                </TableText>
              </Pressable>
            ))}
          </View>
        )}
      />
      {layout.isScrollable && <View style={styles.edges} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { position: 'absolute', top: 0, bottom: 0 },
  edges: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    pointerEvents: 'none',
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
}));
