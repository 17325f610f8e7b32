import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Line, Polygon } from 'react-native-svg';

import {
  getRadarAxes,
  getRadarPolygon,
  getRadarRings,
  type RadarAxis,
  type RadarRange,
} from '../../../domain/radar';
import type { Attribute, AttributeValues } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useContentWidth } from '../../hooks/comparison/useContentWidth';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';

interface RadarChartProps {
  attributes: readonly Attribute[];
  range: RadarRange;
  means: AttributeValues;
  ownValues: AttributeValues | undefined;
}

const MAX_RADIUS = 104;
const LABEL_WIDTH = 80;
const LABEL_HEIGHT = 44;
const LABEL_GAP = 5;
/** An attribute's name on one line, and its value. */
const AXIS_END_LABEL_HEIGHT = 30;

export const OWN_SERIES_DASH_PATTERN = '5 3';

const TEXT_ALIGNMENTS = { start: 'left', middle: 'center', end: 'right' } as const;

/** The label's box, relative to the chart's center. */
function getLabelFrame({ end, direction, textAnchor }: RadarAxis): ViewStyle {
  const x = end.x + direction.x * LABEL_GAP;
  const y = end.y + direction.y * LABEL_GAP;
  if (textAnchor === 'middle') {
    const height = AXIS_END_LABEL_HEIGHT;
    return { left: -LABEL_WIDTH, top: y < 0 ? y - height : y, width: 2 * LABEL_WIDTH, height };
  }
  return {
    left: textAnchor === 'start' ? x : x - LABEL_WIDTH,
    top: y - LABEL_HEIGHT / 2 + direction.y * spacing.lg,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
  };
}

/** As wide as the screen's content. Its labels do not scale; `AttributeTable` is the text version. */
export function RadarChart({ attributes, range, means, ownValues }: RadarChartProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const { colors } = useAppTheme();
  const width = useContentWidth();
  const radius = Math.min(MAX_RADIUS, width / 2 - LABEL_WIDTH - LABEL_GAP);
  const height = 2 * (radius + LABEL_GAP + AXIS_END_LABEL_HEIGHT);
  const layout = { attributes, range, radius };
  const axes = getRadarAxes(layout);
  const description = attributes.map(attribute => {
    const ownText = ownValues ? `, ${t('comparison.me')} ${formatScore(ownValues[attribute])}` : '';
    return `${t(`attributes.${attribute}`)} ${formatScore(means[attribute])}${ownText}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('comparison.attributeMeans')}: ${description.join('; ')}`}
      style={styles.chart}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {getRadarRings(layout).map(points => (
          <Polygon key={points} points={points} fill="none" stroke={colors.outlineVariant} />
        ))}
        {axes.map(({ attribute, end }) => (
          <Line key={attribute} x2={end.x} y2={end.y} stroke={colors.outlineVariant} />
        ))}
        <G strokeWidth={2} strokeLinejoin="round" fillOpacity={0.18}>
          <Polygon
            points={getRadarPolygon(layout, means)}
            fill={colors.primary}
            stroke={colors.primary}
          />
          {ownValues && (
            <Polygon
              points={getRadarPolygon(layout, ownValues)}
              fill={colors.tertiary}
              stroke={colors.tertiary}
              strokeDasharray={OWN_SERIES_DASH_PATTERN}
            />
          )}
        </G>
      </Svg>
      <View style={styles.origin}>
        {axes.map(axis => (
          <View key={axis.attribute} style={[styles.label, getLabelFrame(axis)]}>
            <AppText
              variant="labelSmall"
              color="onSurfaceVariant"
              allowFontScaling={false}
              style={{ textAlign: TEXT_ALIGNMENTS[axis.textAnchor] }}
            >
              {t(`attributes.${axis.attribute}`)}
              {'\n'}
              <AppText variant="labelMedium" isTabular allowFontScaling={false}>
                {formatScore(means[axis.attribute])}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  origin: { position: 'absolute', left: '50%', top: '50%' },
  label: { position: 'absolute', justifyContent: 'center' },
});
