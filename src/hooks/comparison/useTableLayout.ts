import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { useContentWidth } from './useContentWidth';

export type TableLayout = ReturnType<typeof useTableLayout>;

const ROW_HEIGHT = 52;
const MIN_SAMPLE_WIDTH = 92;
const CUPPER_WIDTH = 46;
const MEAN_WIDTH = 56;
const SPREAD_WIDTH = 62;
/** Below this content width, the table extends into the screen margins. */
const NARROW_CONTENT_WIDTH = 340;

/** The geometry and the scroll offset that the table's header, rows and cupper columns share. */
export function useTableLayout(cupperCount: number) {
  const contentWidth = useContentWidth();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
  const [scrollX] = useState(() => new Animated.Value(0));

  return useMemo(() => {
    const negativeMargin = contentWidth < NARROW_CONTENT_WIDTH ? spacing.md : 0;
    const cupperWidth = CUPPER_WIDTH * fontScale;
    const meanWidth = MEAN_WIDTH * fontScale;
    const spreadWidth = SPREAD_WIDTH * fontScale;
    const availableWidth =
      contentWidth + 2 * negativeMargin - MIN_SAMPLE_WIDTH - meanWidth - spreadWidth;
    // Whole columns only: a score with its last digit cut off reads as another score.
    const visibleColumnCount = Math.max(1, Math.floor(availableWidth / cupperWidth));
    return {
      scrollX,
      negativeMargin,
      rowHeight: ROW_HEIGHT * fontScale,
      cupperWidth,
      meanWidth,
      spreadWidth,
      viewportWidth: Math.min(cupperCount, visibleColumnCount) * cupperWidth,
      isScrollable: cupperCount > visibleColumnCount,
    };
  }, [contentWidth, fontScale, cupperCount, scrollX]);
}
