import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany, createMember } from '../../../dev/fixtures/companies';
import { createOwnership, writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import {
  queryBeans,
  queryDocument,
  queryPacksInStock,
  querySubmittedScores,
} from '../../../src/data/queries';
import { MAX_UNPARTITIONED_COUNT } from '../../../src/data/store/partitionedSource';
import { createSyncPhone, waitUntil } from './support/syncPhone';

const LARGE_COUNT = MAX_UNPARTITIONED_COUNT + 1;

const listSortedIds = documents => documents.map(({ id }) => id).sort();

/** Caches `LARGE_COUNT` beans or packs, and launches again with no listener on them. */
async function cacheLargeResult(collection) {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner);
  const [original, spec] =
    collection === 'beans' ? [bean, queryBeans(owner, false)] : [pack, queryPacksInStock(owner)];
  const copies = Array.from({ length: LARGE_COUNT - 1 }, () => ({
    ...original,
    ...createOwnership(owner),
  }));
  await writeDocuments({ [collection]: copies });
  const phone = await createSyncPhone(owner);
  await phone.loadQuery(spec);
  await phone.client.cache.persist();
  await phone.restart();
  return { phone, spec, original, ids: listSortedIds([original, ...copies]) };
}

function getReference(collection, id) {
  return getAdminFirestore().doc(`${collection}/${id}`);
}

test.each(['beans', 'packs'])(
  'a large cached list of %s catches up in every id range',
  async collection => {
    const { phone, spec, original, ids } = await cacheLargeResult(collection);
    const addedIds = [`-${original.id}`, `z${original.id}`];
    const deletedIds = [ids[0], ids[100], ids.at(-1)];
    await writeDocuments({ [collection]: addedIds.map(id => ({ ...original, id })) });
    await Promise.all(deletedIds.map(id => getReference(collection, id).delete()));
    const getResult = await phone.loadQuery(spec);
    const expectedIds = [...ids.filter(id => !deletedIds.includes(id)), ...addedIds].sort();
    expect(listSortedIds(getResult().documents)).toEqual(expectedIds);
  },
);

test('a large list loses only the document that leaves it while it is live', async () => {
  const { phone, spec, ids } = await cacheLargeResult('packs');
  const getResult = await phone.loadQuery(spec);
  await getReference('packs', ids[0]).update({ remainingG: 0 });
  await waitUntil(() => getResult().documents.length < LARGE_COUNT);
  expect(listSortedIds(getResult().documents)).toEqual(ids.slice(1));
});

test('a large list receives an edit that was made while the phone was offline', async () => {
  const { phone, spec, ids } = await cacheLargeResult('beans');
  const getResult = await phone.loadQuery(spec);
  await phone.network.cut();
  await waitUntil(() => !getResult().isLive);
  await getReference('beans', ids.at(-1)).update({ name: 'Nariño' });
  await phone.network.restore();
  await waitUntil(() => getResult().isLive);
  expect(getResult().documents.filter(({ name }) => name === 'Nariño')).toHaveLength(1);
});

test('the rules let a barista listen to the id ranges of a large revealed table', async () => {
  const { company, owner } = await createCompany();
  const baristas = await Promise.all(
    Array.from({ length: 6 }, () => createMember(company.id, 'barista')),
  );
  const { session, scores } = await createSession(owner, {
    status: 'revealed',
    sources: Array(40).fill(await createBeanWithPack(owner)),
    participants: baristas,
    scores: Object.fromEntries(baristas.map(({ userId }) => [userId, Array(40).fill({})])),
  });
  const phone = await createSyncPhone(baristas[0]);
  const spec = querySubmittedScores(baristas[0], session.id);
  await phone.loadQuery(queryDocument('sessions', session.id));
  await phone.loadQuery(spec);
  await phone.client.cache.persist();
  await phone.restart();
  const getResult = await phone.loadQuery(spec);
  expect(listSortedIds(getResult().documents)).toEqual(listSortedIds(scores));
});
