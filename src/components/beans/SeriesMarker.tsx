import { Path } from 'react-native-svg';

import type { ColorRole } from '../../theme/colors';
import { useAppTheme } from '../../theme/useAppTheme';

interface SeriesStyle {
  color: ColorRole;
  /** A shape centered on the current point, in relative commands. */
  path: string;
}

/** Each differs in shape as well as in color: a circle, a square, a triangle and a diamond. */
const DISTINCT_STYLES: readonly SeriesStyle[] = [
  { color: 'primary', path: 'm-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0z' },
  { color: 'tertiary', path: 'm-5.5-5.5h11v11h-11z' },
  { color: 'error', path: 'm0-7.5 7 13h-14z' },
  { color: 'onSurface', path: 'm0-7.5 7.5 7.5-7.5 7.5-7.5-7.5z' },
];

const SHARED_STYLE: SeriesStyle = {
  color: 'outline',
  path: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0z',
};

/** The series from this index on share one marker and have no line. */
export const DISTINCT_SERIES_COUNT = DISTINCT_STYLES.length;

export function getSeriesStyle(seriesIndex: number): SeriesStyle {
  return DISTINCT_STYLES[seriesIndex] ?? SHARED_STYLE;
}

export function SeriesMarker({ seriesIndex, x, y }: { seriesIndex: number; x: number; y: number }) {
  const { colors } = useAppTheme();
  const { color, path } = getSeriesStyle(seriesIndex);
  return (
    <Path
      d={`M${x} ${y}${path}`}
      fill={colors[color]}
      stroke={colors.surfaceContainer}
      strokeWidth={1.5}
    />
  );
}
