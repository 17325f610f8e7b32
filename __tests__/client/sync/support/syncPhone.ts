import { setTimeout as sleep } from 'node:timers/promises';
import { readDocument } from '../../../../dev/fixtures/admin';
import { createCompany } from '../../../../dev/fixtures/companies';
import { createSession } from '../../../../dev/fixtures/sessions';
import { registerPhone } from '../../../../dev/openPhones';
import { createInitialScoreFields } from '../../../../domain/documentBuilders';
import { getScoreId } from '../../../../domain/documentIds';
import { createDataClient } from '../../../../src/data/dataClient';
import { queryDocument } from '../../../../src/data/queries';
import { saveScore } from '../../../../src/data/writes/scoreWrites';
import { createTestPhone } from '../../../support/testPhone';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

/** Polls with real timers, also while `setTimeout` is faked. */
export async function waitUntil(isSatisfied) {
  for (let elapsedMs = 0; !(await isSatisfied()); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`Timed out waiting for ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A test phone that runs the real data client without screens. */
export async function createSyncPhone(user) {
  let stopClient = () => {};
  registerPhone({ close: async () => stopClient() });
  const device = await createTestPhone({ user });

  const phone = {
    device,
    network: device.network,
    databases: device.databases,
    client: null,
    get entries() {
      return [...phone.client.outbox.entries.values()];
    },
    get refusals() {
      return phone.entries.map(entry => phone.client.outbox.getRefusal(entry));
    },
    async startClient() {
      phone.client = createDataClient(device.services, user.userId);
      stopClient = phone.client.start();
      phone.client.queries.subscribe(queryDocument('members', user.userId));
      await phone.client.outbox.loaded;
    },
    async kill() {
      const killPromise = device.kill();
      stopClient();
      await killPromise;
    },
    async restart() {
      await phone.kill();
      device.launch();
      await phone.startClient();
    },
    /** Subscribes to `spec`, and returns a function that reads its current result. */
    watchQuery(spec) {
      const { queries } = phone.client;
      queries.subscribe(spec);
      return () => queries.getResult(spec);
    },
    async loadQuery(spec) {
      const getResult = phone.watchQuery(spec);
      await waitUntil(() => getResult().isLive);
      return getResult;
    },
    saveNotes: (session, notes, sampleIndex = 0) =>
      saveScore(phone.client, session, session.sampleIds[sampleIndex], {
        ...createInitialScoreFields(session),
        notes,
        submitted: true,
      }),
    waitForSync: () => waitUntil(() => phone.entries.length === 0),
    waitForRefusal: () => waitUntil(() => phone.refusals.every(refusal => refusal !== null)),
  };
  await phone.startClient();
  return phone;
}

export async function readServerNotes(session, user, sampleIndex = 0) {
  const scoreId = getScoreId(session.sampleIds[sampleIndex], user.userId);
  return (await readDocument('scores', scoreId))?.notes;
}

/** An owner with an open session, and a connected phone that has loaded it. */
export async function createScoringOwner() {
  const { owner } = await createCompany();
  const { session } = await createSession(owner);
  const phone = await createSyncPhone(owner);
  await phone.loadQuery(queryDocument('sessions', session.id));
  return { owner, session, phone };
}
