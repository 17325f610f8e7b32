interface ChartAxis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_INTERVAL_COUNT = 4;

/** An axis that spans `values`, with ticks at multiples of 1, 2 or 5 times a power of ten. */
export function createChartAxis(values: readonly number[]): ChartAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const minimumStep = Math.max(1, (maxValue - minValue) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
  const max = Math.max(step, Math.ceil(maxValue / step) * step);
  const min = Math.min(max - step, Math.floor(minValue / step) * step);
  const tickCount = (max - min) / step + 1;
  return { min, max, ticks: Array.from({ length: tickCount }, (_, index) => min + index * step) };
}

/** The position of `value` on `axis`, from 0 at its minimum to 1 at its maximum. */
export function getAxisFraction({ min, max }: ChartAxis, value: number): number {
  return (value - min) / (max - min);
}
