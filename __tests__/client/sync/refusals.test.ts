import { randomUUID } from 'node:crypto';
import { findDocuments, readDocument } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { LIMITS } from '../../../domain/limits';
import { REOPEN_POLL_INTERVAL_MS } from '../../../src/data/outbox/reopenRetry';
import { queryBeanPacks, queryDocument } from '../../../src/data/queries';
import { saveBean, savePack } from '../../../src/data/writes/inventoryWrites';
import { enableTimerSkipping } from '../../support/timers';
import {
  PACK_FIELDS,
  queueNewPackCupping,
  queueScore,
  queueTakenCodeCupping,
} from './support/queuedWrites';
import { createSyncPhone, readServerNotes, waitUntil } from './support/syncPhone';

const BEAN_FIELDS = {
  name: 'Huila',
  originCountry: 'CO',
  region: '',
  lot: '',
  process: 'washed',
  roastProfile: 'light',
  grindProfile: '',
  notes: '',
};

describe('a score queued offline', () => {
  test.each([
    { event: 'Reveal', calls: ['revealSession'], refusal: 'session-not-open' },
    { event: 'Close', calls: ['revealSession', 'closeSession'], refusal: 'session-not-open' },
    { event: 'a session deletion', calls: ['deleteSession'], refusal: 'session-deleted' },
    { event: 'a member removal', calls: ['removeMember'], refusal: 'not-member' },
  ])('is stored with its refusal and label after $event', async ({ calls, refusal }) => {
    const { phone, callAsOwner } = await queueScore();
    for (const name of calls) await callAsOwner(name);
    await phone.network.restore();
    await phone.waitForRefusal();
    await phone.network.cut();
    await phone.restart();
    expect(phone.entries).toMatchObject([
      {
        refusal,
        mutation: { document: { notes: 'Plum' } },
        label: { sessionTitle: 'Morning table', sampleName: 'Guji Hambela' },
      },
    ]);
  });

  test('is resent after a restart and a Reopen', async () => {
    const { barista, session, phone, callAsOwner } = await queueScore();
    await callAsOwner('revealSession');
    await phone.network.restore();
    await phone.waitForRefusal();
    await phone.restart();
    await phone.loadQuery(queryDocument('sessions', session.id));
    await callAsOwner('closeSession');
    await callAsOwner('reopenSession');
    await phone.waitForSync();
    expect(await readServerNotes(session, barista)).toBe('Plum');
  });

  test('is resent when its refusal arrives after the Reopen', async () => {
    const { barista, session, phone } = await queueScore();
    phone.client.sender.stop();
    await phone.network.restore();
    await phone.loadQuery(queryDocument('sessions', session.id));
    await phone.client.outbox.setRefusal(
      [...phone.client.outbox.entries.keys()],
      'session-not-open',
    );
    expect(phone.refusals).toEqual([null]);
    phone.client.sender.start();
    await phone.waitForSync();
    expect(await readServerNotes(session, barista)).toBe('Plum');
  });

  test('is resent after a Reopen that no listener reports', async () => {
    const { barista, session, phone } = await queueScore();
    await writeDocuments({ sessions: [{ ...session, status: 'closed' }] });
    await phone.kill();
    enableTimerSkipping();
    await phone.restart();
    phone.client.queries.stop();
    await phone.network.restore();
    await phone.waitForRefusal();
    await writeDocuments({ sessions: [session] });
    jest.advanceTimersByTime(REOPEN_POLL_INTERVAL_MS);
    await phone.waitForSync();
    expect(await readServerNotes(session, barista)).toBe('Plum');
  });

  test('stays as invalid when the rules refuse its content', async () => {
    const { session, phone } = await queueScore();
    await phone.saveNotes(session, 'x'.repeat(LIMITS.notes.max + 1));
    await phone.network.restore();
    await phone.waitForRefusal();
    expect(phone.refusals).toEqual(['invalid-data']);
  });

  test('changes its refusal when the revealed session is deleted', async () => {
    const { phone, callAsOwner } = await queueScore();
    await callAsOwner('revealSession');
    await phone.network.restore();
    await phone.waitForRefusal();
    await callAsOwner('deleteSession');
    await phone.restart();
    await waitUntil(() => phone.refusals[0] === 'session-deleted');
    expect(phone.entries).toHaveLength(1);
  });
});

describe('a cupping made offline', () => {
  test('syncs in order from the bean to the submitted score after a restart', async () => {
    const { owner } = await createCompany();
    const phone = await createSyncPhone(owner);
    const beanId = randomUUID();
    await phone.network.cut();
    await saveBean(phone.client, owner, beanId, BEAN_FIELDS, false);
    const { packId, session } = await queueNewPackCupping(phone, owner, beanId);
    await phone.restart();
    await phone.network.restore();
    await phone.waitForRefusal();

    expect(phone.entries).toEqual([]);
    const filter = { sessionId: session.id };
    expect(await readDocument('packs', packId)).toMatchObject({ beanId });
    expect(await readDocument('sessions', session.id)).toMatchObject({ status: 'open' });
    expect(await findDocuments('samples', filter)).toMatchObject([{ packId, beanName: 'Huila' }]);
    expect(await findDocuments('scores', filter)).toMatchObject([{ submitted: true }]);
    expect(await findDocuments('participants', filter)).toMatchObject([{ submittedCount: 1 }]);
  });

  test('is blocked by a taken pack ID', async () => {
    const { phone } = await queueTakenCodeCupping();
    expect(phone.refusals).toEqual(Array(4).fill('pack-code-taken'));
  });

  test('syncs once a taken pack ID is changed', async () => {
    const { owner, bean, packId, session, phone } = await queueTakenCodeCupping();
    const fields = { ...PACK_FIELDS, packCode: 'LOT-2' };
    await savePack(phone.client, owner, { beanId: bean.id, packId }, fields);
    await phone.waitForSync();
    expect(await readDocument('samples', session.sampleIds[0])).toMatchObject({
      packCode: 'LOT-2',
    });
    expect(await readServerNotes(session, owner)).toBe('Plum');
  });

  test('depends transitively on its new pack', async () => {
    const { phone } = await queueTakenCodeCupping();
    const dependents = phone.client.outbox.getDependents([phone.entries[0]]);
    const collections = dependents.map(({ mutation }) => mutation.collection);
    expect(collections).toEqual(['sessions', 'scores', 'participants']);
  });
});

test('a new pack can reserve the ID that an earlier offline edit released', async () => {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, PACK_FIELDS);
  const phone = await createSyncPhone(owner);
  await phone.loadQuery(queryBeanPacks(owner, bean.id));
  await phone.network.cut();
  const renamedFields = { ...PACK_FIELDS, packCode: 'LOT-0' };
  await savePack(phone.client, owner, { beanId: bean.id, packId: pack.id }, renamedFields);
  await savePack(phone.client, owner, { beanId: bean.id, packId: randomUUID() }, PACK_FIELDS);
  await phone.network.restore();
  await phone.waitForRefusal();
  expect(phone.refusals).toEqual([]);
});

test('a form that the server refuses leaves nothing queued or visible', async () => {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, PACK_FIELDS);
  const phone = await createSyncPhone(owner);
  const getPacks = await phone.loadQuery(queryBeanPacks(owner, bean.id));
  const key = { beanId: bean.id, packId: randomUUID() };
  await expect(savePack(phone.client, owner, key, PACK_FIELDS)).rejects.toMatchObject({
    code: 'pack-code-taken',
  });
  expect(phone.databases.outbox.entries.size).toBe(0);
  expect(getPacks().documents).toEqual([pack]);
});
