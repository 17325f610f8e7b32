import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { createOwnership, writeDocuments } from '../../../dev/fixtures/documents';
import { createBean, createBeanWithPack } from '../../../dev/fixtures/inventory';
import { MAX_PREFETCH_COUNT, startInventoryPrefetch } from '../../../src/data/inventoryPrefetch';
import { queryBeans } from '../../../src/data/queries';
import { createSyncPhone, waitUntil } from './support/syncPhone';

/** Caches `beanCount` beans, renames the oldest and adds a bean and a pack, then launches again. */
async function relaunchAfterChanges(beanCount) {
  const { owner } = await createCompany();
  const oldestBean = await createBean(owner, { name: 'Huila' });
  await writeDocuments({
    beans: Array.from({ length: beanCount - 1 }, () => ({
      ...oldestBean,
      ...createOwnership(owner, oldestBean.createdAt + 1),
    })),
  });
  const phone = await createSyncPhone(owner);
  const isCached = (collection, { id }) => phone.client.cache.getDocument(collection, id);
  startInventoryPrefetch(phone.client, owner);
  await waitUntil(() => isCached('beans', oldestBean));
  await phone.client.cache.persist();
  await phone.kill();

  await getAdminFirestore().doc(`beans/${oldestBean.id}`).update({ name: 'Nariño' });
  const { bean, pack } = await createBeanWithPack(owner);
  await phone.restart();
  startInventoryPrefetch(phone.client, owner);
  await waitUntil(() => isCached('beans', bean) && isCached('packs', pack));
  const getOldestName = () => phone.client.cache.getDocument('beans', oldestBean.id).name;
  return { owner, phone, getOldestName };
}

test('a launch refreshes all of a small inventory', async () => {
  const { getOldestName } = await relaunchAfterChanges(2);
  expect(getOldestName()).toBe('Nariño');
});

test('a launch leaves the older beans of a large inventory for the list to refresh', async () => {
  const { owner, phone, getOldestName } = await relaunchAfterChanges(MAX_PREFETCH_COUNT + 1);
  expect(getOldestName()).toBe('Huila');
  await phone.loadQuery(queryBeans(owner, false));
  expect(getOldestName()).toBe('Nariño');
});
