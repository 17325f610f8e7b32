import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '../src/platform/services';
import { type EmulatorPorts, formatUrl, HOST, PROJECT_ID } from './environments';

/** The emulators accept any `apiKey` and `appId`. */
export const EMULATOR_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
  appId: 'emulator',
} satisfies FirebaseOptions;

export function connectEmulators(
  firebase: FirebaseServices,
  ports: EmulatorPorts,
): FirebaseServices {
  connectAuthEmulator(firebase.auth, formatUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}
