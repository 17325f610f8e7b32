import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { StorageServices } from './services';

/** Holds Firebase Auth's tokens, apart from the databases that the app clears. */
export const authStorage = createAsyncStorage('auth');

export const storage: StorageServices = {
  settings: createAsyncStorage('settings'),
  cache: createAsyncStorage('cache'),
  outbox: createAsyncStorage('outbox'),
};
