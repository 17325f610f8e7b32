import type { Scale } from './scoring';

/** The nearest step of `scale` to `value`, within its range. */
export function snapToScale(value: number, { min, max, step }: Scale): number {
  return Math.min(max, Math.max(min, Math.round(value / step) * step));
}
