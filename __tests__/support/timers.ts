afterEach(() => jest.useRealTimers());

/** Timeouts still elapse in real time, and `jest.advanceTimersByTime` skips ahead. */
export function enableTimerSkipping() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
}
