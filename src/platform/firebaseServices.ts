import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createFirestore } from './firestore';
import type { FirebaseServices } from './services';

interface FirebaseServicesOptions {
  configuration: FirebaseOptions;
  /** Persists the signed-in user across restarts. */
  authStorage: ReactNativeAsyncStorage;
  /** Distinguishes several Firebase apps in one process. */
  appName?: string;
}

export function createFirebaseServices({
  configuration,
  authStorage,
  appName,
}: FirebaseServicesOptions): FirebaseServices {
  const app = initializeApp(configuration, appName);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(authStorage) }),
    firestore: createFirestore(app),
    functions: getFunctions(app),
  };
}
