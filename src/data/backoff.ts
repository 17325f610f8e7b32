const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** The delay before the next attempt, after `failureCount` (1 or more) consecutive failures. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
}
