import { requireFreePorts } from '../backend/prerequisites';
import { runCommand, waitForSignal } from '../backend/processes';
import { METRO_PORT, startEnvironment, startMetro } from '../backend/servers';
import { formatUrl, getPorts } from '../environments';
import { getAdminAuth } from '../fixtures/admin';
import { createDemoRoastery } from '../seed/demoRoastery';

const DEMO_PASSWORD = 'cupmark';
const DEMO_LOGINS = {
  owner: { email: 'owner@example.com', password: DEMO_PASSWORD },
  chief: { email: 'chief@example.com', password: DEMO_PASSWORD },
  barista: { email: 'barista@example.com', password: DEMO_PASSWORD },
};

async function seedIfEmpty() {
  const { users } = await getAdminAuth().listUsers(1);
  if (users.length === 0) await createDemoRoastery(DEMO_LOGINS);
}

runCommand(async () => {
  process.env.CUPMARK_ENVIRONMENT = 'dev';
  await requireFreePorts({ Metro: METRO_PORT });
  await startEnvironment('dev');
  await Promise.all([startMetro(), seedIfEmpty()]);

  const ports = getPorts('dev');
  const emails = Object.values(DEMO_LOGINS).map(login => login.email);
  console.log(`
Cupmark is running.

  Preview   ${formatUrl(ports.preview)}
  Inbox     ${formatUrl(ports.inbox)}
  Phone     npm run android, or npm run ios (Metro is on port ${METRO_PORT})
  Logins    ${emails.join(', ')}
  Password  ${DEMO_PASSWORD}
  Logs      build/backend/dev/ (password reset links are in emulators.log)

Ctrl-C saves the data to .dev/ and stops everything.
`);
  await waitForSignal();
});
