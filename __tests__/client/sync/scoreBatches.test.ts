import { createCompany } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { queryDocument } from '../../../src/data/queries';
import * as sendMutationModule from '../../../src/data/outbox/sendMutation';
import { createSyncPhone, readServerNotes } from './support/syncPhone';

async function queueScores(sampleCount) {
  const { owner } = await createCompany();
  const sources = Array(sampleCount).fill(await createBeanWithPack(owner));
  const { session } = await createSession(owner, { sources, form: 'sca2004' });
  const phone = await createSyncPhone(owner);
  await phone.network.cut();
  for (const index of sources.keys()) await phone.saveNotes(session, 'Queued', index);
  const readAllNotes = () =>
    Promise.all(sources.map((_, index) => readServerNotes(session, owner, index)));
  return { owner, session, phone, readAllNotes };
}

async function saveFromOtherPhone(owner, session, notes, sampleIndex) {
  const otherPhone = await createSyncPhone(owner);
  otherPhone.client.clock.getTime = () => Date.now() + 60_000;
  await otherPhone.saveNotes(session, notes, sampleIndex);
  await otherPhone.waitForSync();
}

afterEach(() => jest.restoreAllMocks());

test('the rules accept full batches of new scores, so that none is sent alone', async () => {
  const { phone, readAllNotes } = await queueScores(20);
  const sendMutationSpy = jest.spyOn(sendMutationModule, 'sendMutation');

  await phone.network.restore();
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(Array(20).fill('Queued'));
  expect(sendMutationSpy).not.toHaveBeenCalled();
});

test('on reconnect, the queued scores are sent before the listeners start', async () => {
  const { session, phone } = await queueScores(20);
  const spec = queryDocument('sessions', session.id);
  const entryCountPromise = new Promise(resolve =>
    phone.client.queries.subscribe(spec, () => {
      if (phone.client.queries.getResult(spec).isLive) resolve(phone.entries.length);
    }),
  );

  await phone.network.restore();

  expect(await entryCountPromise).toBe(0);
});

test('a stale score does not block the rest of its batch', async () => {
  const { owner, session, phone, readAllNotes } = await queueScores(3);
  await saveFromOtherPhone(owner, session, 'Newer', 1);

  await phone.network.restore();
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(['Queued', 'Newer', 'Queued']);
});

test('a score that is discarded while its batch is denied is not sent again', async () => {
  const { owner, session, phone, readAllNotes } = await queueScores(3);
  await saveFromOtherPhone(owner, session, 'Newer', 1);
  await phone.network.stall();

  await phone.client.outbox.discardEntries(
    ({ document }) => document.sampleId === session.sampleIds[2],
  );
  await phone.network.restore();
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(['Queued', 'Newer', undefined]);
});

test('the scores that missed the reveal share a batch after Reopen', async () => {
  const { session, phone, readAllNotes } = await queueScores(3);
  await writeDocuments({ sessions: [{ ...session, status: 'revealed' }] });
  await phone.network.restore();
  await phone.waitForRefusal();
  await phone.loadQuery(queryDocument('sessions', session.id));
  const sendMutationSpy = jest.spyOn(sendMutationModule, 'sendMutation');

  await writeDocuments({ sessions: [session] });
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(Array(3).fill('Queued'));
  expect(sendMutationSpy).not.toHaveBeenCalled();
});
