import { readDocument } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { queryDocument } from '../../../src/data/queries';
import { deleteBean, deletePack } from '../../../src/data/writes/inventoryWrites';
import { applySessionAction, saveDraft } from '../../../src/data/writes/sessionWrites';
import { queueTakenCodeCupping } from './support/queuedWrites';
import { createSyncPhone, readServerNotes } from './support/syncPhone';

/** Leaves one of an owner's two phones offline, with a started and scored draft in its outbox. */
async function queueStart() {
  const { owner } = await createCompany();
  const { session, sources } = await createSession(owner, { status: 'draft' });
  const [phone, otherPhone] = [await createSyncPhone(owner), await createSyncPhone(owner)];
  await phone.loadQuery(queryDocument('sessions', session.id));
  await otherPhone.loadQuery(queryDocument('sessions', session.id));
  await phone.network.cut();
  await applySessionAction(phone.client, session, 'start');
  await phone.saveNotes(session, 'Plum');
  return { owner, session, packIds: sources.map(({ pack }) => pack.id), phone, otherPhone };
}

describe('a draft started offline', () => {
  test('is refused when another phone has edited it since', async () => {
    const { owner, session, packIds, phone, otherPhone } = await queueStart();
    await saveDraft(otherPhone.client, owner, session.id, { ...session, packIds });
    await phone.network.restore();
    await phone.waitForRefusal();
    expect(phone.refusals).toEqual(['session-state-changed', 'session-state-changed']);
  });

  test('sends its score when another phone has started the same table', async () => {
    const { owner, session, phone, otherPhone } = await queueStart();
    await applySessionAction(otherPhone.client, session, 'start');
    await phone.network.restore();
    await phone.waitForSync();
    expect(await readServerNotes(session, owner)).toBe('Plum');
  });
});

describe('an unsent cupping', () => {
  test('prevents the deletion of its pack', async () => {
    const { phone, packId } = await queueTakenCodeCupping();
    await expect(deletePack(phone.client, packId)).rejects.toMatchObject({ code: 'pack-in-use' });
    expect(phone.entries).toHaveLength(4);
  });

  test('prevents the deletion of its bean', async () => {
    const { phone, bean } = await queueTakenCodeCupping();
    await expect(deleteBean(phone.client, bean.id)).rejects.toMatchObject({ code: 'bean-in-use' });
    expect(await readDocument('beans', bean.id)).toBeDefined();
  });
});
