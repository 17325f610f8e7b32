import { existsSync, mkdirSync, readFileSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';
import { formatUrl, HOST, type Ports, PROJECT_ID } from '../environments';
import { resolveProjectPath } from './paths';

const COPIED_FILES = ['firestore.rules', 'functions/package.json', 'functions/lib/index.js'];
const WATCH_INTERVAL_MS = 500;

function writeFile(filePath: string, content: string) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** An unchanged file is not rewritten, since each write restarts the function workers. */
function copyChangedFile(relativePath: string, directory: string) {
  const content = readFileSync(resolveProjectPath(relativePath), 'utf8');
  const targetPath = path.join(directory, relativePath);
  if (existsSync(targetPath) && readFileSync(targetPath, 'utf8') === content) return;
  writeFile(targetPath, content);
}

function createFirebaseConfig(ports: Ports) {
  const createAddress = (port: number) => ({ host: HOST, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: createAddress(ports.auth),
      firestore: { ...createAddress(ports.firestore), websocketPort: ports.firestoreWebSocket },
      functions: createAddress(ports.functions),
      hub: createAddress(ports.hub),
      logging: createAddress(ports.logging),
      eventarc: createAddress(ports.eventarc),
      tasks: createAddress(ports.tasks),
      ui: { enabled: false },
      // The rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project to `directory`. The emulators read their ports and the functions'
 * settings only from project files, so each environment needs its own copy.
 */
export function writeEmulatorProject(directory: string, ports: Ports): void {
  const invitePageUrl = `${formatUrl(ports.functions)}/${PROJECT_ID}/us-central1/openInvite`;
  const generatedFiles = {
    'firebase.json': JSON.stringify(createFirebaseConfig(ports), null, 2),
    [`functions/.env.${PROJECT_ID}`]: [
      'MAIL_FROM="Cupmark <cupmark@example.com>"',
      `INVITE_PAGE_URL=${invitePageUrl}`,
    ].join('\n'),
    'functions/.secret.local': `SMTP_URL=smtp://${HOST}:${ports.smtp}`,
    // The CLI requests a message of the day unless it has a recent one.
    'config/configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
  };
  for (const [relativePath, content] of Object.entries(generatedFiles)) {
    writeFile(path.join(directory, relativePath), content);
  }
  for (const relativePath of COPIED_FILES) copyChangedFile(relativePath, directory);
}

/** Copies each change of the rules or the functions bundle; the emulators then reload it. */
export function watchEmulatorProject(directory: string): void {
  for (const relativePath of COPIED_FILES) {
    watchFile(resolveProjectPath(relativePath), { interval: WATCH_INTERVAL_MS }, stats => {
      if (stats.size > 0) copyChangedFile(relativePath, directory);
    });
  }
}
