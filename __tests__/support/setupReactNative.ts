import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

// `findBy*` and `waitFor` wait for the emulators, where a function's first call starts a process.
configure({ asyncUtilTimeout: 20_000 });

// Firestore logs an error for each connection that a test cuts.
setLogLevel('silent');

// Snapshots arrive from the emulators at any time, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
