/** The tests that run Firestore listeners. A failure of the property test is never retried. */
const LISTENER_TEST_PATTERN = /__tests__\/(acceptance|client|e2e)\/(?!sync\/randomSequences)/;

// A listener on the Firestore emulator can miss a commit that lands while it is being registered.
if (LISTENER_TEST_PATTERN.test(expect.getState().testPath)) {
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
