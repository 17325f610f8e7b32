import type { BeanTrend } from '../../../domain/beanTrend';
import { createChartAxis, getAxisFraction } from '../../../domain/chartAxis';
import { size } from '../../theme/tokens';

export const CHART_HEIGHT = 190;
/** The space around the plot area, which holds the axis labels. */
export const PLOT_INSETS = { top: 14, right: 14, bottom: 32, left: 38 };

/** Maps `trend` to the coordinates of a chart that is `width` wide. */
export function createTrendLayout({ points }: BeanTrend, width: number) {
  const ageAxis = createChartAxis([0, ...points.map(point => point.ageDays)]);
  const totalAxis = createChartAxis(points.map(point => point.total));
  const { top, right, bottom, left } = PLOT_INSETS;
  const getX = (ageDays: number) =>
    left + getAxisFraction(ageAxis, ageDays) * (width - left - right);
  const getY = (total: number) =>
    top + (1 - getAxisFraction(totalAxis, total)) * (CHART_HEIGHT - top - bottom);

  /** The point nearest to (`x`, `y`), if that position is within its touch target. */
  function findPointAt(x: number, y: number) {
    return points
      .map(point => ({
        point,
        distance: Math.hypot(getX(point.ageDays) - x, getY(point.total) - y),
      }))
      .filter(({ distance }) => distance <= size.touchTarget / 2)
      .sort((first, second) => first.distance - second.distance)[0]?.point;
  }

  return { ageAxis, totalAxis, getX, getY, findPointAt };
}
