import { millisecondsInDay } from 'date-fns/constants';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { revokeTokens } from '../../../dev/fixtures/accounts';
import { readDocument } from '../../../dev/fixtures/admin';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { queryDocument, queryOwnSessionScores } from '../../../src/data/queries';
import { REQUEST_TIMEOUT_MS } from '../../../src/data/timeout';
import { enableTimerSkipping } from '../../support/timers';
import {
  createScoringOwner,
  createSyncPhone,
  readServerNotes,
  waitUntil,
} from './support/syncPhone';

const CLOCK_OFFSET_KEY = 'v1/clockOffsetMs';

afterEach(() => jest.restoreAllMocks());

test('a score survives a kill between the edit and the send', async () => {
  const { owner, session, phone } = await createScoringOwner();
  await phone.network.cut();
  await phone.saveNotes(session, 'Plum');
  await phone.restart();
  expect(await readServerNotes(session, owner)).toBeUndefined();

  await phone.network.restore();
  await phone.waitForSync();
  expect(await readServerNotes(session, owner)).toBe('Plum');
  expect(phone.databases.outbox.entries.size).toBe(0);
});

test('a score that arrived before a kill and the reveal is not reported as late', async () => {
  const { owner, session, phone } = await createScoringOwner();
  await phone.saveNotes(session, 'First');
  await phone.waitForSync();
  await phone.network.holdResponses();
  await phone.saveNotes(session, 'Plum');
  await waitUntil(async () => (await readServerNotes(session, owner)) === 'Plum');
  await phone.kill();
  expect(phone.databases.outbox.entries.size).toBe(1);
  await writeDocuments({ sessions: [{ ...session, status: 'revealed' }] });

  await phone.network.restore();
  await phone.restart();
  await phone.waitForRefusal();
  expect(phone.entries).toEqual([]);
});

test('an edit made while the previous one awaits its acknowledgement is sent too', async () => {
  const { owner, session, phone } = await createScoringOwner();
  await phone.network.stall();
  await phone.saveNotes(session, 'First');
  await phone.saveNotes(session, 'Second');
  await phone.network.restore();
  await phone.waitForSync();
  expect(await readServerNotes(session, owner)).toBe('Second');
});

test('the last edit arrives despite repeated disconnects', async () => {
  const { owner, session, phone } = await createScoringOwner();
  for (let index = 1; index <= 10; index++) {
    await phone.saveNotes(session, `Edit ${index}`);
    await phone.network.cut();
    await readServerNotes(session, owner);
    await phone.network.restore();
  }
  await phone.waitForSync();
  expect(await readServerNotes(session, owner)).toBe('Edit 10');
  await waitUntil(() => phone.client.connection.isOnline);
});

test('a send that times out on a stalled network is repeated', async () => {
  const { owner, session, phone } = await createScoringOwner();
  await phone.network.stall();
  enableTimerSkipping();
  await phone.saveNotes(session, 'Plum');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await waitUntil(() => !phone.client.connection.isOnline);
  expect(phone.refusals).toEqual([null]);

  await phone.network.restore();
  await phone.waitForSync();
  expect(await readServerNotes(session, owner)).toBe('Plum');
});

test('reopening the streams on a working network is not reported as being offline', async () => {
  const { session, phone } = await createScoringOwner();
  const { connection, queries } = phone.client;
  const spec = queryDocument('sessions', session.id);
  const liveStates = [];
  const onlineStates = [];
  queries.subscribe(spec, () => liveStates.push(queries.getResult(spec).isLive));
  connection.state.subscribe(() => onlineStates.push(connection.isOnline));
  connection.reconnect();
  await waitUntil(() => liveStates.includes(false));
  expect(onlineStates).not.toContain(false);
});

test('a pending edit stays visible when a snapshot of the same score arrives', async () => {
  const { owner, session, phone } = await createScoringOwner();
  const otherPhone = await createSyncPhone(owner);
  const getScores = await phone.loadQuery(queryOwnSessionScores(owner, session.id));
  phone.client.sender.stop();
  await phone.saveNotes(session, 'Pending');
  await otherPhone.saveNotes(session, 'Incoming');
  await waitUntil(() => phone.client.cache.getDocument('scores', getScores().documents[0].id));
  expect(getScores().documents).toMatchObject([{ notes: 'Pending' }]);
});

describe('two phones', () => {
  /** Runs `operation` while the system clock is wrong by `skewMs`. */
  async function runWithClockSkew(skewMs, operation) {
    const getTime = Date.now;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getTime() + skewMs);
    await operation();
    clockSpy.mockRestore();
  }

  test.each([
    { replay: 'the older edit replays first', skewMs: [0, 0], order: [0, 1] },
    { replay: 'the newer edit replays first', skewMs: [0, 0], order: [1, 0] },
    {
      replay: 'the older edit has a clock a day ahead',
      skewMs: [millisecondsInDay, 0],
      order: [0, 1],
    },
    {
      replay: 'the newer edit has a clock a day behind',
      skewMs: [0, -millisecondsInDay],
      order: [0, 1],
    },
  ])('end with the newer edit when $replay', async ({ skewMs, order }) => {
    const { owner, session, phone } = await createScoringOwner();
    const phones = [phone, await createSyncPhone(owner)];
    for (const [index, notes] of ['Older', 'Newer'].entries()) {
      const editingPhone = phones[index];
      await waitUntil(() => editingPhone.databases.settings.entries.has(CLOCK_OFFSET_KEY));
      await runWithClockSkew(skewMs[index], () => editingPhone.client.clock.measureOffset());
      await editingPhone.network.cut();
      await editingPhone.restart();
      // The newer edit is a minute later, which exceeds the error of the measured offsets.
      await runWithClockSkew(skewMs[index] + index * 60_000, () =>
        editingPhone.saveNotes(session, notes),
      );
    }

    for (const index of order) {
      await phones[index].network.restore();
      await phones[index].waitForSync();
    }
    expect(await readServerNotes(session, owner)).toBe('Newer');
  });

  test('can still edit a score whose updatedAt is a day ahead', async () => {
    const { owner, session, phone } = await createScoringOwner();
    phone.client.clock.getTime = () => Date.now() + millisecondsInDay;
    await phone.saveNotes(session, 'Ahead');
    await phone.waitForSync();

    const otherPhone = await createSyncPhone(owner);
    await otherPhone.loadQuery(queryOwnSessionScores(owner, session.id));
    await otherPhone.saveNotes(session, 'Corrected');
    await otherPhone.waitForSync();
    expect(await readServerNotes(session, owner)).toBe('Corrected');
  });
});

test('a score queued under a revoked token is sent after the next sign-in', async () => {
  const { owner, session, phone } = await createScoringOwner();
  await phone.network.cut();
  await phone.saveNotes(session, 'Plum');
  await phone.kill();
  await revokeTokens(owner.userId);
  await phone.network.restore();
  await phone.restart();
  await waitUntil(() => phone.client.sender.state.getState().isBackingOff);
  const { auth } = phone.device.services.firebase;
  expect(auth.currentUser).toBeNull();
  expect(phone.refusals).toEqual([null]);

  await signInWithEmailAndPassword(auth, owner.email, owner.password);
  await phone.waitForSync();
  expect(await readServerNotes(session, owner)).toBe('Plum');
});

describe('a callable whose response is delayed beyond the timeout', () => {
  async function revealWithHeldResponse() {
    const { session, phone } = await createScoringOwner();
    const revealSession = () =>
      phone.client.callFunction('revealSession', { sessionId: session.id });
    const getSession = phone.watchQuery(queryDocument('sessions', session.id));
    await phone.network.holdResponses();
    enableTimerSkipping();
    const errorCodePromise = revealSession().catch(error => error.code);
    await waitUntil(async () => (await readDocument('sessions', session.id)).status === 'revealed');
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    return { phone, getSession, revealSession, errorCode: await errorCodePromise };
  }

  test('rejects with the code timeout', async () => {
    expect((await revealWithHeldResponse()).errorCode).toBe('timeout');
  });

  test('has its effect delivered by the listener', async () => {
    const { phone, getSession } = await revealWithHeldResponse();
    await phone.network.restore();
    await waitUntil(() => getSession().documents[0].status !== 'open');
    expect(getSession().documents).toMatchObject([{ status: 'revealed' }]);
  });

  test('succeeds when repeated', async () => {
    const { phone, getSession, revealSession } = await revealWithHeldResponse();
    await phone.network.restore();
    await waitUntil(() => getSession().documents[0].status === 'revealed');
    await expect(revealSession()).resolves.toBeNull();
  });
});
