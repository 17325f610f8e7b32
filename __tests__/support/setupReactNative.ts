import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';
import { captureFirestoreLog } from './firestoreLog';

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

// `findBy*` and `waitFor` wait for the emulators, where a function's first call starts a process.
configure({ asyncUtilTimeout: 20_000 });

captureFirestoreLog();

// The React Native preset omits this global.
globalThis.requestIdleCallback = callback => setImmediate(callback);

// Snapshots arrive from the emulators at any time, so updates outside `act` are expected.
function disableActWarnings() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

beforeAll(disableActWarnings);
beforeEach(disableActWarnings);
