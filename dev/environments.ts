export const HOST = '127.0.0.1';

/** The Firebase CLI contacts no Google service for a project id that starts with `demo-`. */
export const PROJECT_ID = 'demo-cupmark';

/** Each environment has its own ports and data, so that all can run at once. */
const PORT_OFFSETS = {
  dev: 0,
  'test-backend': 10_000,
  'test-1': 20_000,
  'test-2': 21_000,
  bench: 22_000,
};

export type Environment = keyof typeof PORT_OFFSETS;

/**
 * `npm test` gives each Jest worker its own environment. The Firestore emulator slows down with
 * every stored document, and a disconnecting client can fail another client's commit.
 */
export const TEST_WORKER_ENVIRONMENTS: readonly Environment[] = ['test-1', 'test-2'];

export function getPorts(environment: Environment) {
  const offset = PORT_OFFSETS[environment];
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebSocket: 9150 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    smtp: 1025 + offset,
    inbox: 1080 + offset,
    preview: 5173 + offset,
  };
}

export type Ports = ReturnType<typeof getPorts>;

/** The ports that the app connects to. */
export type EmulatorPorts = Pick<Ports, 'auth' | 'firestore' | 'functions'>;

export function formatUrl(port: number): string {
  return `http://${HOST}:${port}`;
}
