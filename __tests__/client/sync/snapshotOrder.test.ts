import { createOwnership } from '../../../dev/fixtures/documents';
import { queryBeans, queryDocument } from '../../../src/data/queries';
import { DocumentCache } from '../../../src/data/store/documentCache';
import { Outbox } from '../../../src/data/outbox/outbox';
import { OutboxStorage } from '../../../src/data/outbox/outboxStorage';
import { Connection } from '../../../src/data/connection';
import { QueryStore } from '../../../src/data/store/queryStore';
import { listenToServer } from '../../../src/data/store/snapshotSource';
import { REQUEST_TIMEOUT_MS } from '../../../src/data/timeout';
import { createMemoryDatabase } from '../../support/memoryStorage';

// The emulator cannot be made to send snapshots in a given order, so these tests send them.
jest.mock('../../../src/data/store/snapshotSource');

const USER = { userId: 'user', companyId: 'company' };
const BEAN = { ...createOwnership(USER), name: 'Huila', archived: false };
const LIST_SPEC = queryBeans(USER, false);
const DOCUMENT_SPEC = queryDocument('beans', BEAN.id);

let cache;
let queries;

beforeEach(() => {
  jest.useFakeTimers();
  listenToServer.mockReturnValue(() => {});
  cache = new DocumentCache(createMemoryDatabase().open(), USER.userId);
  queries = new QueryStore({
    firebase: {},
    userId: USER.userId,
    cache,
    outbox: new Outbox(new OutboxStorage(createMemoryDatabase().open(), USER.userId)),
    connection: new Connection(),
  });
  queries.start();
});

afterEach(() => jest.useRealTimers());

/** Subscribes to `spec`, and sends `firstDocuments` as its first snapshot. */
async function startListener(spec, firstDocuments) {
  const unsubscribe = queries.subscribe(spec);
  await jest.advanceTimersByTimeAsync(0);
  const [, , observer] = listenToServer.mock.lastCall;
  const sendSnapshot = documents =>
    observer.onServerSnapshot({
      documentIds: documents.map(({ id }) => id),
      changedDocuments: documents,
    });
  sendSnapshot(firstDocuments);
  return {
    sendSnapshot,
    disconnect: observer.onDisconnect,
    release() {
      unsubscribe();
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    },
  };
}

test('a snapshot from before a commit does not remove the document that it created', async () => {
  const document = await startListener(DOCUMENT_SPEC, []);
  cache.getCollection('beans').putDocuments([BEAN]);

  document.disconnect();
  document.sendSnapshot([]);

  expect(queries.getResult(DOCUMENT_SPEC).documents).toEqual([BEAN]);
});

test('a document that was deleted during a disconnect is removed', async () => {
  const list = await startListener(LIST_SPEC, [BEAN]);

  list.disconnect();
  list.sendSnapshot([]);

  expect(queries.getResult(LIST_SPEC).documents).toEqual([]);
});

test('a document that leaves a list is not reported as deleted', async () => {
  const list = await startListener(LIST_SPEC, [BEAN]);
  (await startListener(DOCUMENT_SPEC, [BEAN])).release();

  list.sendSnapshot([]);

  expect(queries.getResult(DOCUMENT_SPEC).status).toBe('loading');
});

describe('a document that leaves a list while its own listener is reconnecting', () => {
  async function removeFromList() {
    const list = await startListener(LIST_SPEC, [BEAN]);
    const document = await startListener(DOCUMENT_SPEC, [BEAN]);
    document.disconnect();
    list.sendSnapshot([]);
    return { list, document };
  }

  test('stays, because it may only have changed', async () => {
    await removeFromList();
    expect(queries.getResult(DOCUMENT_SPEC).documents).toEqual([BEAN]);
  });

  test('is removed when that listener reports it missing', async () => {
    const { document } = await removeFromList();
    document.sendSnapshot([]);
    expect(queries.getResult(DOCUMENT_SPEC)).toMatchObject({ status: 'ready', documents: [] });
  });

  test("is removed by the list's next snapshot when that listener is released", async () => {
    const { list, document } = await removeFromList();
    document.release();
    list.sendSnapshot([]);
    expect(queries.getResult(LIST_SPEC).documents).toEqual([]);
  });
});
