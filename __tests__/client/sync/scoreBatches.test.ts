import { createCompany } from '../../../dev/fixtures/companies';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import * as sending from '../../../src/data/outbox/sendMutation';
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

afterEach(() => jest.restoreAllMocks());

test('the rules accept full batches of new scores, so that none is sent alone', async () => {
  const { phone, readAllNotes } = await queueScores(20);
  const sendAlone = jest.spyOn(sending, 'sendMutation');

  await phone.network.restore();
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(Array(20).fill('Queued'));
  expect(sendAlone).not.toHaveBeenCalled();
});

test('a stale score does not hold back the rest of its batch', async () => {
  const { owner, session, phone, readAllNotes } = await queueScores(3);
  const otherPhone = await createSyncPhone(owner);
  otherPhone.client.clock.getTime = () => Date.now() + 60_000;
  await otherPhone.saveNotes(session, 'Newer', 1);
  await otherPhone.waitForSync();

  await phone.network.restore();
  await phone.waitForSync();

  expect(await readAllNotes()).toEqual(['Queued', 'Newer', 'Queued']);
});
