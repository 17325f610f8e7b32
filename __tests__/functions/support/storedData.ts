import { randomUUID } from 'node:crypto';

import { findDocuments, getAdminFirestore } from '../../../dev/fixtures/admin';
import { createSession } from '../../../dev/fixtures/sessions';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { MAX_PARTICIPANT_COUNT, MAX_SAMPLE_COUNT } from '../../../domain/limits';

export function updateDocument(collection, id, fields) {
  return getAdminFirestore().collection(collection).doc(id).update(fields);
}

export function expireInvite(inviteId) {
  return updateDocument('invites', inviteId, { expiresAt: Date.now() - 1 });
}

export function allowResend(inviteId) {
  return updateDocument('invites', inviteId, { lastSentAt: Date.now() - 61_000 });
}

/** Returns the documents that match `filters` in every collection that the database has. */
export async function findInAllCollections(filters) {
  const collections = await getAdminFirestore().listCollections();
  const results = await Promise.all(collections.map(({ id }) => findDocuments(id, filters)));
  return results.flat();
}

/** Returns member documents without accounts. */
export function buildCuppers(companyId, cupperCount) {
  return Array.from({ length: cupperCount }, (_, index) => {
    const id = randomUUID();
    return { id, userId: id, companyId, role: 'barista', displayName: `Cupper ${index}` };
  });
}

/** Creates a session of the maximum size, fully scored: 1,271 documents. */
export async function createLargestSession(creator) {
  const participants = buildCuppers(creator.companyId, MAX_PARTICIPANT_COUNT - 1);
  const userScores = Array(MAX_SAMPLE_COUNT).fill({});
  return createSession(creator, {
    sources: Array(MAX_SAMPLE_COUNT).fill(await createBeanWithPack(creator)),
    participants,
    scores: Object.fromEntries([creator, ...participants].map(({ id }) => [id, userScores])),
  });
}
