import { type Environment, getPorts, HOST, type Ports, PROJECT_ID } from '../environments';

/** Returns the ports of the environment that this process's fixtures and tests connect to. */
export function getCurrentPorts(): Ports {
  return getPorts((process.env.CUPMARK_ENVIRONMENT ?? 'test-backend') as Environment);
}

/** Sets the variables that point the Admin SDK and the rules tests at the emulators. */
export function exportEmulatorVariables(): void {
  const ports = getCurrentPorts();
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
