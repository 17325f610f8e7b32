import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createBean } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import {
  NO_SESSION_FILTERS,
  queryBeans,
  queryDocument,
  querySessions,
  querySubmittedScores,
} from '../../../src/data/queries';
import { MAX_CACHED_DOCUMENT_COUNTS } from '../../../src/data/store/cacheEviction';
import { getBucketIndex } from '../../../src/data/store/cacheStorage';
import { REQUEST_TIMEOUT_MS } from '../../../src/data/timeout';
import { createClient } from '../../support/callableClient';
import { enableTimerSkipping } from '../../support/timers';
import { createScoringOwner, createSyncPhone, waitUntil } from './support/syncPhone';

async function createPhoneWithCachedBean() {
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  const phone = await createSyncPhone(owner);
  const spec = queryBeans(owner, false);
  await phone.loadQuery(spec);
  await phone.client.cache.persist();
  return { owner, bean, phone, spec };
}

async function readStoredCache(phone) {
  await phone.client.cache.persist();
  return phone.databases.cache.getStoredText();
}

describe('a cold start', () => {
  describe.each(['cut', 'stall'])('after a %s', fault => {
    async function restartWithFault() {
      const { owner, bean, phone, spec } = await createPhoneWithCachedBean();
      await phone.network[fault]();
      await phone.kill();
      enableTimerSkipping();
      await phone.restart();
      const getCached = phone.watchQuery(spec);
      const getUncached = phone.watchQuery(queryBeans(owner, true));
      await waitUntil(() => getCached().status === 'ready');
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return { bean, phone, getCached, getUncached };
    }

    test('shows the cached result', async () => {
      const { bean, getCached } = await restartWithFault();
      expect(getCached()).toMatchObject({ documents: [bean], completeStatus: 'ready' });
    });

    test('is offline until the network returns', async () => {
      const { phone, getUncached } = await restartWithFault();
      expect(phone.client.connection.isOnline).toBe(false);
      expect(getUncached().status).toBe('unavailable');
      await phone.network.restore();
      await waitUntil(() => getUncached().isLive && phone.client.connection.isOnline);
    });
  });

  test('does not erase the cache with the empty snapshots that the SDK emits offline', async () => {
    const { owner, bean, phone, spec } = await createPhoneWithCachedBean();
    await phone.network.cut();
    await phone.restart();
    const getBeans = phone.watchQuery(spec);
    await waitUntil(() => !phone.client.connection.state.getState().isServerReachable);
    expect(getBeans().documents).toEqual([bean]);
    expect(await readStoredCache(phone)).toContain(owner.email);
  });

  test('drops a document that was deleted while the app was closed', async () => {
    const { bean, phone, spec } = await createPhoneWithCachedBean();
    await phone.kill();
    await getAdminFirestore().doc(`beans/${bean.id}`).delete();
    await phone.restart();
    expect((await phone.loadQuery(spec))().documents).toEqual([]);
  });
});

describe('a corrupt cache entry', () => {
  async function corruptBucket(phone, owner, bucketIndex) {
    await phone.kill();
    phone.databases.cache.entries.set(`v1/${owner.userId}/beans/${bucketIndex}`, '[{"id":');
    await phone.restart();
  }

  async function restartOfflineWithCorruptBean() {
    const { owner, bean, phone, spec } = await createPhoneWithCachedBean();
    await phone.network.cut();
    await corruptBucket(phone, owner, getBucketIndex(bean.id));
    const getBeans = phone.watchQuery(spec);
    await waitUntil(() => getBeans().status !== 'loading');
    return { bean, phone, getBeans };
  }

  test('is not shown as an empty list', async () => {
    const { getBeans } = await restartOfflineWithCorruptBean();
    expect(getBeans().status).toBe('unavailable');
  });

  test('is refetched', async () => {
    const { bean, phone, getBeans } = await restartOfflineWithCorruptBean();
    await phone.network.restore();
    await waitUntil(() => getBeans().isLive);
    expect(getBeans().documents).toEqual([bean]);
  });

  test('is rewritten even if no refetched document belongs in it', async () => {
    const { owner, bean, phone, spec } = await createPhoneWithCachedBean();
    await corruptBucket(phone, owner, getBucketIndex(bean.id) === 0 ? 1 : 0);
    await phone.loadQuery(spec);
    await phone.client.cache.persist();
    await phone.network.cut();
    await phone.restart();
    await phone.client.cache.loadCollection('beans');
    expect(phone.watchQuery(spec)().completeStatus).toBe('ready');
  });
});

describe('eviction', () => {
  const maxCount = MAX_CACHED_DOCUMENT_COUNTS.sessions;

  /** Overfills the cache of a phone with an open query and a queued score, and launches again. */
  async function restartAfterEviction() {
    const { session, phone } = await createScoringOwner();
    await phone.network.cut();
    await phone.saveNotes(session, 'Plum');
    const copies = Array.from({ length: maxCount }, (_, index) => ({ ...session, id: `${index}` }));
    phone.client.cache.getCollection('sessions').putDocuments(copies);
    enableTimerSkipping();
    phone.client.queries.subscribe(queryDocument('sessions', '0'))();
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await phone.client.cache.persist();
    await phone.restart();
    const { documents } = await phone.client.cache.loadCollection('sessions');
    return { session, phone, documents };
  }

  test('bounds the cache', async () => {
    const { documents } = await restartAfterEviction();
    expect(documents.size).toBeLessThanOrEqual(maxCount);
  });

  test('keeps the result of an open query', async () => {
    const { session, documents } = await restartAfterEviction();
    expect(documents.has(session.id)).toBe(true);
  });

  test('keeps the outbox', async () => {
    const { phone } = await restartAfterEviction();
    expect(phone.entries).toHaveLength(1);
  });
});

describe('what the user may no longer read', () => {
  /** `viewerRole` has loaded the owner's revealed score in a session shared with the barista. */
  async function loadComparison(viewerRole) {
    const team = await createTeam();
    const viewer = team[viewerRole];
    const { session } = await createSession(team.owner, {
      status: 'closed',
      participants: [team.barista],
      scores: { [team.owner.userId]: [{ notes: 'Owner notes' }] },
    });
    const phone = await createSyncPhone(viewer);
    await phone.loadQuery(querySessions(viewer, NO_SESSION_FILTERS, 20));
    await phone.loadQuery(querySubmittedScores(viewer, session.id));
    expect(await readStoredCache(phone)).toContain('Owner notes');
    return { viewer, session, phone, ownerClient: await createClient(team.owner) };
  }

  test.each([
    { call: 'reopenSession', viewerRole: 'barista', isSessionKept: true },
    { call: 'changeRole', viewerRole: 'chief', isSessionKept: false },
    { call: 'removeMember', viewerRole: 'barista', isSessionKept: false },
  ])('leaves storage after $call', async ({ call, viewerRole, isSessionKept }) => {
    const { viewer, session, phone, ownerClient } = await loadComparison(viewerRole);
    const request = { sessionId: session.id, userId: viewer.userId, role: 'barista' };
    await ownerClient.callFunction(call, request);
    await waitUntil(async () => !(await readStoredCache(phone)).includes('Owner notes'));
    expect((await readStoredCache(phone)).includes(session.title)).toBe(isSessionKept);
  });
});
