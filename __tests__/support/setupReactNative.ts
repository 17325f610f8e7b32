import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});

// `findBy*` and `waitFor` wait for the emulators, where a function's first call starts a process.
configure({ asyncUtilTimeout: 20_000 });
