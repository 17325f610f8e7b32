import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';

import type { BeanTrend, TrendPoint } from '../../../domain/beanTrend';
import { size, spacing, typeScale } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { DISTINCT_SERIES_COUNT, getSeriesStyle, SeriesMarker } from './SeriesMarker';
import { CHART_HEIGHT, createTrendLayout, PLOT_INSETS } from './trendLayout';

interface TrendChartProps {
  trend: BeanTrend;
  bestAgeDays: number;
  onPointPress(point: TrendPoint): void;
}

export function TrendChart({ trend, bestAgeDays, onPointPress }: TrendChartProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const [width, setWidth] = useState(0);
  const [pressedPoint, setPressedPoint] = useState<TrendPoint>();
  const { ageAxis, totalAxis, getX, getY, findPointAt } = createTrendLayout(trend, width);
  const labelProps = {
    fill: colors.onSurfaceVariant,
    fontSize: typeScale.bodySmall.fontSize,
    fontFamily: fonts.bodySmall.fontFamily,
  };

  // Touch targets of neighboring points overlap, so one responder picks the nearest point.
  const findTouchedPoint = ({ nativeEvent }: GestureResponderEvent) =>
    findPointAt(nativeEvent.locationX, nativeEvent.locationY);

  function handleRelease(event: GestureResponderEvent): void {
    const point = findTouchedPoint(event);
    setPressedPoint(undefined);
    if (point) {
      onPointPress(point);
    }
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('beans.trend.chartLabel')}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => setPressedPoint(findTouchedPoint(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setPressedPoint(undefined)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {totalAxis.ticks.map(total => (
              <G key={total} transform={`translate(0 ${getY(total)})`}>
                <Line
                  x1={getX(ageAxis.min)}
                  x2={getX(ageAxis.max)}
                  stroke={colors.outlineVariant}
                />
                <Text
                  {...labelProps}
                  x={PLOT_INSETS.left - spacing.md}
                  y={spacing.xs}
                  textAnchor="end"
                >
                  {total}
                </Text>
              </G>
            ))}
            {ageAxis.ticks.map(ageDays => (
              <Text
                {...labelProps}
                key={ageDays}
                x={getX(ageDays)}
                y={CHART_HEIGHT - spacing.sm}
                textAnchor="middle"
              >
                {ageDays}
              </Text>
            ))}
            <Line
              x1={getX(bestAgeDays)}
              x2={getX(bestAgeDays)}
              y1={getY(totalAxis.min)}
              y2={getY(totalAxis.max)}
              stroke={colors.outline}
              strokeDasharray={[spacing.xs, spacing.xs]}
            />
            {pressedPoint && (
              <Circle
                cx={getX(pressedPoint.ageDays)}
                cy={getY(pressedPoint.total)}
                r={size.touchTarget / 2}
                fill={colors.primaryContainer}
              />
            )}
            {trend.series
              .map(({ packId, points }, seriesIndex) => (
                <G key={packId}>
                  {seriesIndex < DISTINCT_SERIES_COUNT && (
                    <Polyline
                      points={points
                        .flatMap(point => [getX(point.ageDays), getY(point.total)])
                        .join(' ')}
                      fill="none"
                      stroke={colors[getSeriesStyle(seriesIndex).color]}
                      strokeWidth={2}
                      strokeLinejoin="round"
                    />
                  )}
                  {points.map(({ key, ageDays, total }) => (
                    <SeriesMarker
                      key={key}
                      seriesIndex={seriesIndex}
                      x={getX(ageDays)}
                      y={getY(total)}
                    />
                  ))}
                </G>
              ))
              // The most recently cupped pack is drawn last, on top.
              .reverse()}
          </Svg>
        )}
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.axisTitle}>
        {t('beans.trend.ageAxis')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps `locationX` and `locationY` relative to the chart.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  axisTitle: { textAlign: 'center' },
});
