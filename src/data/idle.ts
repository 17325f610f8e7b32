import type { Unsubscribe } from '../platform/services';

// React Native implements this global, but its typings do not declare it.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): unknown;

const IDLE_TIMEOUT_MS = 500;

/** Resolves once the JavaScript thread has no rendering or input left to process. */
export function waitForIdle(): Promise<void> {
  return new Promise(resolve => {
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });
}

/** Calls `start` when idle. The returned function stops what it started, or cancels the call. */
export function startWhenIdle(start: () => Unsubscribe): Unsubscribe {
  let isCancelled = false;
  let stop: Unsubscribe | undefined;
  void waitForIdle().then(() => {
    stop = isCancelled ? undefined : start();
  });
  return () => {
    isCancelled = true;
    stop?.();
  };
}
