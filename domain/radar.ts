import { FORM_DEFINITIONS, type Attribute, type AttributeValues, type ScoreForm } from './scoring';

// Coordinates are relative to the chart's center, with y pointing down as in SVG.

interface Point {
  x: number;
  y: number;
}

/** `min` is the value at the center and `max` the value at the outer ring. */
export interface RadarRange {
  min: number;
  max: number;
}

interface RadarLayout {
  attributes: readonly Attribute[];
  range: RadarRange;
  radius: number;
}

export interface RadarAxis {
  attribute: Attribute;
  /** Where the axis meets the outer ring. */
  end: Point;
  /** The unit vector from the center to `end`, for offsetting a label. */
  direction: Point;
  /** The SVG `text-anchor` that keeps a label outside the chart. */
  textAnchor: 'start' | 'middle' | 'end';
}

/** A narrower range would make a quarter point look like a large difference. */
const MIN_RANGE_SPAN = 4;

function roundCoordinate(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function getDirection(axisIndex: number, axisCount: number): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return { x: roundCoordinate(Math.sin(angle)), y: roundCoordinate(-Math.cos(angle)) };
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: roundCoordinate(x * factor), y: roundCoordinate(y * factor) };
}

/**
 * Runs from a whole point below the lowest value in `series` to the top of the form's scale. Pass
 * the series of every sample, so that their charts share one range, and print it with the chart.
 */
export function getRadarRange(form: ScoreForm, series: readonly AttributeValues[]): RadarRange {
  const { min, max } = FORM_DEFINITIONS[form].scale;
  const minValue = Math.min(max, ...series.flatMap(values => Object.values(values)));
  return { min: Math.max(min, Math.min(Math.floor(minValue) - 1, max - MIN_RANGE_SPAN)), max };
}

/** The first axis points up, and the others follow clockwise. */
export function getRadarAxes({ attributes, radius }: RadarLayout): RadarAxis[] {
  return attributes.map((attribute, index) => {
    const direction = getDirection(index, attributes.length);
    const sideAnchor = direction.x > 0 ? 'start' : 'end';
    return {
      attribute,
      end: scalePoint(direction, radius),
      direction,
      textAnchor: direction.x === 0 ? 'middle' : sideAnchor,
    };
  });
}

/** The `points` attribute of the SVG polygon for `values`. */
export function getRadarPolygon(layout: RadarLayout, values: AttributeValues): string {
  const { min, max } = layout.range;
  return getRadarAxes(layout)
    .map(({ attribute, end }) => scalePoint(end, ((values[attribute] ?? min) - min) / (max - min)))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

/** One polygon for each whole point above the center, innermost first. */
export function getRadarRings(layout: RadarLayout): string[] {
  const { min, max } = layout.range;
  return Array.from({ length: max - min }, (_, index) =>
    getRadarPolygon(
      layout,
      Object.fromEntries(layout.attributes.map(attribute => [attribute, min + index + 1])),
    ),
  );
}
