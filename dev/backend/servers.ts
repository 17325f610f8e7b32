import { existsSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type Environment,
  getPorts,
  HOST,
  PROJECT_ID,
  TEST_WORKER_ENVIRONMENTS,
} from '../environments';
import { watchEmulatorProject, writeEmulatorProject } from './emulatorProject';
import { resolvePackageBinary, resolveProjectPath } from './paths';
import { isPortListening, requireExecutable, requireFreePorts } from './prerequisites';
import { runProcess, startServer } from './processes';

export const METRO_PORT = 8081;
export const DEV_DATA_DIRECTORY = resolveProjectPath('.dev');

function getRuntimeDirectory(environment: Environment) {
  return resolveProjectPath('build/backend', environment);
}

function getLogPath(environment: Environment, serverName: string) {
  return path.join(getRuntimeDirectory(environment), `${serverName}.log`);
}

function getPersistenceArgs() {
  const exportDirectory = path.join(DEV_DATA_DIRECTORY, 'emulators');
  const importArgs = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  mkdirSync(DEV_DATA_DIRECTORY, { recursive: true });
  return [...importArgs, '--export-on-exit', exportDirectory];
}

/** Environments that start together share one build. */
let functionsBuild: Promise<void> | undefined;

async function startEmulators(environment: Environment) {
  const directory = getRuntimeDirectory(environment);
  functionsBuild ??= runProcess({ command: process.execPath, args: ['functions/build.mjs'] });
  await functionsBuild;
  writeEmulatorProject(directory, getPorts(environment));

  // The CLI locates a project's emulator hub through a file in the temporary directory.
  const temporaryDirectory = path.join(tmpdir(), `cupmark-${environment}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  await startServer({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
      ...(environment === 'dev' ? getPersistenceArgs() : []),
    ],
    cwd: directory,
    env: {
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: path.join(directory, 'config'),
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // A test run is too short for Java's optimizing compiler to repay its CPU time.
      ...(TEST_WORKER_ENVIRONMENTS.includes(environment) && {
        JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      }),
    },
    logPath: getLogPath(environment, 'emulators'),
    isReady: output => output.includes('All emulators ready'),
  });
}

async function watchBackendSources(environment: Environment) {
  watchEmulatorProject(getRuntimeDirectory(environment));
  await startServer({
    name: 'The functions build',
    command: process.execPath,
    args: ['functions/build.mjs', '--watch'],
    logPath: getLogPath(environment, 'functions-build'),
    isReady: () => true,
  });
}

function startInbox(environment: Environment) {
  const { smtp, inbox } = getPorts(environment);
  return startServer({
    name: 'The inbox',
    command: resolvePackageBinary('maildev'),
    args: [
      ...['--ip', HOST, '--smtp', `${smtp}`, '--web-ip', HOST, '--web', `${inbox}`],
      ...(environment === 'dev' ? ['--mail-directory', path.join(DEV_DATA_DIRECTORY, 'mail')] : []),
    ],
    logPath: getLogPath(environment, 'inbox'),
    isReady: () => isPortListening(inbox),
  });
}

function usesProductionBuild(environment: Environment) {
  return environment !== 'dev' && environment !== 'test-backend';
}

async function startPreview(environment: Environment) {
  const command = resolvePackageBinary('vite');
  const configArgs = ['--config', 'dev/preview/vite.config.mts', '--mode', environment];
  const isProductionBuild = usesProductionBuild(environment);
  if (isProductionBuild) {
    await runProcess({ command, args: ['build', '--logLevel', 'error', ...configArgs] });
  }
  await startServer({
    name: 'The preview',
    command,
    args: [isProductionBuild ? 'preview' : 'dev', ...configArgs],
    // Without CI, Vite exits when its standard input ends.
    env: { CI: 'true' },
    logPath: getLogPath(environment, 'preview'),
    isReady: () => isPortListening(getPorts(environment).preview),
  });
}

export function startMetro(): Promise<void> {
  return startServer({
    name: 'Metro',
    command: resolvePackageBinary('react-native'),
    args: ['start', '--host', HOST, '--port', `${METRO_PORT}`, '--no-interactive'],
    logPath: getLogPath('dev', 'metro'),
    isReady: () => isPortListening(METRO_PORT),
  });
}

/**
 * Starts the emulators, the inbox and the preview. `npm test` and `bench` serve a production build
 * of the preview; the other environments follow changes to the source.
 */
export async function startEnvironment(environment: Environment): Promise<void> {
  requireExecutable('firebase', 'Install the Firebase CLI: npm install -g firebase-tools');
  requireExecutable('java', 'Install a Java runtime, which the Firestore emulator needs.');
  await requireFreePorts(getPorts(environment));
  console.log('Starting the emulators, the inbox and the preview...');
  await Promise.all([
    startEmulators(environment),
    startInbox(environment),
    startPreview(environment),
  ]);
  if (!usesProductionBuild(environment)) await watchBackendSources(environment);
}
