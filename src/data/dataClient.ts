import type { Services, Unsubscribe } from '../platform/services';
import { startAccessPurge } from './accessPurge';
import { refreshSignIn } from './account';
import { createFunctionCaller, type CallFunction } from './callables';
import { Connection, isOnline } from './connection';
import { Outbox } from './outbox/outbox';
import { OutboxSender } from './outbox/outboxSender';
import { OutboxStorage } from './outbox/outboxStorage';
import { startReopenRetry } from './outbox/reopenRetry';
import { findScoreLabel } from './outbox/scoreLabel';
import { ServerClock } from './serverClock';
import { DocumentCache } from './store/documentCache';
import { QueryStore } from './store/queryStore';

/** What the first screen shows. Other collections are read from storage on first use. */
const LAUNCH_COLLECTIONS = ['members', 'companies', 'sessions'] as const;

/** One signed-in user's path to the backend: reads, writes and callables. */
export interface DataClient {
  userId: string;
  connection: Connection;
  cache: DocumentCache;
  queries: QueryStore;
  outbox: Outbox;
  sender: OutboxSender;
  clock: ServerClock;
  callFunction: CallFunction;
  /** Resolves once the outbox and the first screen's collections are read from storage. */
  waitForLaunchData(): Promise<void>;
  /** Stores, reconnects, resends and resubscribes now instead of after a backoff. */
  retry(): void;
  /** Starts listening and sending. It can be called again after the returned function stops it. */
  start(): Unsubscribe;
}

type DataServices = Pick<Services, 'firebase' | 'storage' | 'network' | 'appState'>;

export function createDataClient(
  { firebase, storage, network, appState }: DataServices,
  userId: string,
): DataClient {
  const connection = new Connection(firebase.firestore, network, userId, () =>
    sender.waitForBatches(),
  );
  const callFunction = createFunctionCaller(firebase, connection);
  const clock = new ServerClock(storage.settings, callFunction);
  const cache = new DocumentCache(storage.cache, userId);
  const outbox = new Outbox(new OutboxStorage(storage.outbox, userId), score =>
    findScoreLabel(queries, score),
  );
  const queries: QueryStore = new QueryStore({ firebase, userId, cache, outbox, connection });
  const sender: OutboxSender = new OutboxSender({
    firebase,
    userId,
    outbox,
    cache,
    connection,
    // A query under a session is denied until the server has that session.
    onCreated: () => queries.retryFailedQueries(),
  });

  async function waitForLaunchData(): Promise<void> {
    await Promise.all([
      outbox.loaded,
      ...LAUNCH_COLLECTIONS.map(name => cache.loadCollection(name)),
    ]);
  }

  function storeChanges(): void {
    void outbox.storeUnstoredEntries();
    void cache.persist();
  }

  function retry(): void {
    storeChanges();
    if (!connection.isOnline) {
      connection.reconnect();
    }
    sender.replay();
    queries.retryFailedQueries();
  }

  function handleAppStateChange(isForeground: boolean): void {
    if (isForeground) {
      retry();
      void refreshSignIn(firebase.auth);
      void clock.measureOffset();
    } else {
      storeChanges();
    }
  }

  function start(): Unsubscribe {
    const components = [cache, connection, queries, sender];
    components.forEach(component => component.start());
    void clock.restoreOffset().then(() => clock.measureOffset());
    const subscriptions = [
      startAccessPurge(cache, queries, userId),
      startReopenRetry(firebase.firestore, outbox, queries),
      appState.subscribe(handleAppStateChange),
      connection.state.subscribe((state, previous) => {
        const isNetworkRestored = state.isNetworkConnected && !previous.isNetworkConnected;
        if (isNetworkRestored || (isOnline(state) && !isOnline(previous))) {
          sender.replay();
        }
        if (isNetworkRestored) {
          void clock.measureOffset();
        }
      }),
    ];
    return () => {
      components.forEach(component => component.stop());
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  return {
    userId,
    connection,
    cache,
    queries,
    outbox,
    sender,
    clock,
    callFunction,
    waitForLaunchData,
    retry,
    start,
  };
}
