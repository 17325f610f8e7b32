import { findDocuments } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { queryBeans } from '../../../src/data/queries';
// Phones hold this format. A new format gets a new fixture, and this one stays as it is.
import formatVersion1 from './fixtures/formatVersion1.json';
import { createSyncPhone, waitUntil } from './support/syncPhone';

/** Launches offline, with storage that holds `contents` by database name and key. */
async function launchWithStorage(contents) {
  const { owner } = await createCompany();
  const phone = await createSyncPhone(owner);
  await phone.network.cut();
  await phone.kill();
  const json = JSON.stringify(contents)
    .replaceAll('USER_ID', owner.userId)
    .replaceAll('COMPANY_ID', owner.companyId);
  for (const [name, entries] of Object.entries(JSON.parse(json))) {
    for (const [key, value] of Object.entries(entries)) {
      phone.databases[name].entries.set(key, JSON.stringify(value));
    }
  }
  await phone.restart();
  return { owner, phone };
}

test('version 1 storage opens offline', async () => {
  const { owner, phone } = await launchWithStorage(formatVersion1);
  const getBeans = phone.watchQuery(queryBeans(owner, false));
  await waitUntil(() => getBeans().completeStatus === 'ready');
  expect(getBeans().documents.map(({ name }) => name)).toEqual(['Huila', 'Nyeri']);
});

test('a version 1 outbox syncs', async () => {
  const { owner, phone } = await launchWithStorage(formatVersion1);
  await phone.network.restore();
  await phone.waitForRefusal();
  expect(await findDocuments('scores', { userId: owner.userId })).toMatchObject([
    { total: 22.75, notes: 'Sweet as it cools' },
  ]);
});

describe('an unreadable outbox entry', () => {
  const contents = { outbox: { ...formatVersion1.outbox, 'USER_ID/scores/other': { version: 2 } } };

  test('is reported without being deleted', async () => {
    const { phone } = await launchWithStorage(contents);
    expect(phone.client.outbox.state.getState().hasReadError).toBe(true);
    expect(phone.databases.outbox.entries.size).toBe(5);
  });

  test('can be discarded without the other entries', async () => {
    const { phone } = await launchWithStorage(contents);
    await phone.client.outbox.discardUnreadableEntries();
    await phone.restart();
    expect(phone.client.outbox.state.getState().hasReadError).toBe(false);
    expect(phone.entries).toHaveLength(4);
  });
});

test("another user's outbox is neither shown nor removed", async () => {
  const outbox = Object.fromEntries(
    Object.entries(formatVersion1.outbox).map(([key, entry]) => [
      key.replace('USER_ID', 'previous-user'),
      entry,
    ]),
  );
  const { phone } = await launchWithStorage({ outbox });
  expect(phone.entries).toEqual([]);
  expect(phone.databases.outbox.entries.size).toBe(4);
});
