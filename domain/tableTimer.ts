/** In ascending order of `seconds` since the pour. */
export const TIMER_CUES = [
  { id: 'crust', seconds: 4 * 60 },
  { id: 'taste', seconds: 10 * 60 },
] as const;

type TimerCue = (typeof TIMER_CUES)[number];

export const CUP_VOLUME_ML = 150;

/** A timer that nobody reset counts as stopped after 99:59. */
const MAX_ELAPSED_SECONDS = 100 * 60 - 1;

/** Returns null when the timer is stopped. */
export function getElapsedSeconds(startTime: number | null, now: number): number | null {
  if (startTime === null) {
    return null;
  }
  const seconds = Math.max(0, Math.floor((now - startTime) / 1000));
  return seconds > MAX_ELAPSED_SECONDS ? null : seconds;
}

export function getLatestCue(elapsedSeconds: number): TimerCue | undefined {
  return TIMER_CUES.filter(cue => cue.seconds <= elapsedSeconds).at(-1);
}

export function formatElapsedTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function calculateDoseG(ratioGPer100ml: number): number {
  return (ratioGPer100ml * CUP_VOLUME_ML) / 100;
}
