import { once } from 'node:events';
import { createServer } from 'node:net';

import { HOST } from '../../dev/environments';
import { readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { registerTeardown } from '../../dev/teardown';
import { buildInviteRequest } from './support/calls';
import { runInProcess } from './support/inProcess';

jest.mock('firebase-functions/logger');

const originalEnvironment = { ...process.env };

/** Starts a server that handles each connection with `handleSocket`, and points SMTP_URL at it. */
async function configureSmtpServer(handleSocket) {
  const server = createServer(socket => {
    socket.on('error', () => socket.destroy());
    registerTeardown(() => socket.destroy());
    handleSocket(socket);
  }).listen(0, HOST);
  registerTeardown(() => server.close());
  await once(server, 'listening');
  Object.assign(process.env, {
    SMTP_URL: `smtp://${HOST}:${server.address().port}`,
    MAIL_FROM: 'cupmark@example.com',
    INVITE_PAGE_URL: 'https://example.com/openInvite',
  });
}

/** Never completes the reply to EHLO, but is never idle long enough for a socket timeout. */
function sendEndlessReply(socket) {
  socket.write('220 Ready\r\n');
  const timer = setInterval(() => socket.write('250-Wait\r\n'), 500);
  socket.once('close', () => clearInterval(timer));
}

afterEach(() => {
  process.env = { ...originalEnvironment };
});

test.each([
  ['refuses the connection', socket => socket.end('554 No service\r\n')],
  ['drops the connection', socket => socket.destroy()],
  ['never finishes its reply', sendEndlessReply],
])('the invite is stored when the SMTP server %s', async (_description, handleSocket) => {
  await configureSmtpServer(handleSocket);
  const { owner } = await createCompany();
  const result = await runInProcess(owner, 'createInvite', buildInviteRequest());

  expect(result.isEmailSent).toBe(false);
  expect(await readDocument('invites', result.inviteId)).toMatchObject({ status: 'pending' });
  expect(await readDocument('inviteCodes', result.code)).toBeDefined();
});

test.each(['SMTP_URL', 'MAIL_FROM', 'INVITE_PAGE_URL'])(
  'a missing %s is named in an error before the invite is stored',
  async name => {
    await configureSmtpServer(socket => socket.destroy());
    delete process.env[name];
    const { owner } = await createCompany();
    const request = buildInviteRequest();

    await expect(runInProcess(owner, 'createInvite', request)).rejects.toThrow(name);
    expect(await readDocument('invites', request.inviteId)).toBeUndefined();
  },
);
