import { randomUUID } from 'node:crypto';
import { createCompany, createTeam } from '../../../../dev/fixtures/companies';
import { createBean, createPack } from '../../../../dev/fixtures/inventory';
import { createSession } from '../../../../dev/fixtures/sessions';
import { getToday } from '../../../../domain/calendarDate';
import { INITIAL_DEFAULTS } from '../../../../domain/documentBuilders';
import { queryDocument, querySessionSamples } from '../../../../src/data/queries';
import { savePack } from '../../../../src/data/writes/inventoryWrites';
import { saveProgress } from '../../../../src/data/writes/scoreWrites';
import { applySessionAction, saveDraft } from '../../../../src/data/writes/sessionWrites';
import { callAs } from '../../../support/callableClient';
import { createSyncPhone } from './syncPhone';

export const PACK_FIELDS = {
  packCode: 'LOT-1',
  roastDate: getToday(),
  weightG: 250,
  remainingG: 250,
};

/** Leaves a barista's phone offline, with a score queued for the owner's open session. */
export async function queueScore() {
  const { owner, barista } = await createTeam();
  const { session } = await createSession(owner, { participants: [barista] });
  const phone = await createSyncPhone(barista);
  await phone.loadQuery(queryDocument('sessions', session.id));
  await phone.loadQuery(querySessionSamples(barista, session));
  await phone.network.cut();
  await phone.saveNotes(session, 'Plum');
  const callAsOwner = name =>
    callAs(owner, name, { sessionId: session.id, userId: barista.userId });
  return { barista, session, phone, callAsOwner };
}

/** Adds a pack of `beanId`, then creates, starts, scores and submits a cupping of it. */
export async function queueNewPackCupping(phone, owner, beanId) {
  const { client } = phone;
  const [packId, sessionId] = [randomUUID(), randomUUID()];
  await savePack(client, owner, { beanId, packId }, PACK_FIELDS);
  await saveDraft(client, owner, sessionId, {
    ...INITIAL_DEFAULTS,
    title: 'Farm visit',
    date: getToday(),
    blind: false,
    shared: false,
    participantIds: [],
    packIds: [packId],
  });
  await applySessionAction(client, client.queries.getDocument('sessions', sessionId), 'start');
  const session = client.queries.getDocument('sessions', sessionId);
  await phone.saveNotes(session, 'Plum');
  await saveProgress(client, session, owner, 1);
  return { packId, session };
}

export async function queueTakenCodeCupping() {
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  const phone = await createSyncPhone(owner);
  await phone.loadQuery(queryDocument('beans', bean.id));
  await phone.network.cut();
  const cupping = await queueNewPackCupping(phone, owner, bean.id);
  await createPack(owner, bean, PACK_FIELDS);
  await phone.network.restore();
  await phone.waitForRefusal();
  return { ...cupping, owner, bean, phone };
}
