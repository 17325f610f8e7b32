import { runCommand, waitForSignal } from '../backend/processes';
import { startEnvironment } from '../backend/servers';
import { formatUrl, getPorts } from '../environments';

runCommand(async () => {
  await startEnvironment('test-backend');
  const ports = getPorts('test-backend');
  console.log(`
The test backend is ready. Run tests with \`npx jest <file>\`; stop it with Ctrl-C.

  Preview  ${formatUrl(ports.preview)}
  Inbox    ${formatUrl(ports.inbox)}
  Logs     build/backend/test-backend/
`);
  await waitForSignal();
});
