import type { FirestoreError } from 'firebase/firestore';

import type { AnyDocument } from '../../../domain/documents';
import type { FirebaseServices, Unsubscribe } from '../../platform/services';
import { getBackoffDelayMs } from '../backoff';
import { queryDocument } from '../queries';
import { REQUEST_TIMEOUT_MS } from '../timeout';
import type { CollectionCache } from './collectionCache';
import { compareDocuments, matchesQuery } from './localQuery';
import { listenToPartitions, MAX_UNPARTITIONED_COUNT } from './partitionedSource';
import type { QuerySpec } from './querySpec';
import { listenToServer, type ServerSnapshot, type SnapshotObserver } from './snapshotSource';

export type ListenerState = 'connecting' | 'live' | 'timedOut' | 'denied' | 'failed';

interface ServerListenerOptions {
  firebase: FirebaseServices;
  userId: string;
  spec: QuerySpec;
  cache: CollectionCache;
  /** Whether any running listener's latest result has the document, also while it reconnects. */
  isInLiveResult(documentId: string): boolean;
  onChange(): void;
  /** The server denied a query that it had been answering. */
  onAccessLost(): void;
}

/** Keeps the cache equal to the server for one query, and resubscribes after an error. */
export class ServerListener {
  state: ListenerState = 'connecting';
  resultIds = new Set<string>();

  private readonly options: ServerListenerOptions;
  /** Cached matches that are not in `resultIds`. The next snapshot may show that they are gone. */
  private unconfirmedDocuments: AnyDocument[] = [];
  private unsubscribe?: Unsubscribe;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(options: ServerListenerOptions) {
    this.options = options;
  }

  get isRunning(): boolean {
    return this.unsubscribe !== undefined;
  }

  get hasFailed(): boolean {
    return this.state === 'denied' || this.state === 'failed';
  }

  /** Restarts a running listener. The cache must be loaded. */
  start(): void {
    const { firebase, cache, spec } = this.options;
    this.stop();
    // Only a new listener's first snapshot is certain to be newer than the whole cache.
    this.unconfirmedDocuments = [...cache.documents.values()].filter(document =>
      matchesQuery(spec, document),
    );
    this.awaitFirstSnapshot();
    const observer: SnapshotObserver = {
      onServerSnapshot: snapshot => this.applySnapshot(snapshot),
      onDisconnect: () => this.handleDisconnect(),
      onError: error => this.handleError(error),
    };
    const cachedIds = this.unconfirmedDocuments.map(({ id }) => id);
    this.unsubscribe =
      spec.limit === undefined && cachedIds.length > MAX_UNPARTITIONED_COUNT
        ? listenToPartitions(firebase.firestore, spec, cachedIds, observer)
        : listenToServer(firebase.firestore, spec, observer);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.resultIds = new Set();
    if (this.state === 'live') {
      this.state = 'connecting';
    }
  }

  private awaitFirstSnapshot(): void {
    this.timer = setTimeout(() => this.setState('timedOut'), REQUEST_TIMEOUT_MS);
    if (!this.hasFailed) {
      this.setState('connecting');
    }
  }

  private applySnapshot({ documentIds, changedDocuments }: ServerSnapshot): void {
    const { cache, spec } = this.options;
    clearTimeout(this.timer);
    this.failureCount = 0;
    cache.putDocuments(changedDocuments);
    this.replaceResult(documentIds);
    if (this.state !== 'live') {
      cache.markComplete(spec);
    }
    this.setState('live');
  }

  private replaceResult(documentIds: string[]): void {
    const { cache, spec, isInLiveResult } = this.options;
    const missingDocuments = this.findMissingDocuments(documentIds);
    this.resultIds = new Set(documentIds);
    // Another listener may be about to receive a version that no longer matches `spec`.
    this.unconfirmedDocuments = missingDocuments.filter(({ id }) => isInLiveResult(id));

    const removedIds = missingDocuments.map(({ id }) => id).filter(id => !isInLiveResult(id));
    if (spec.documentId === undefined) {
      // A document that leaves a list may still exist, so its own query is no longer answered.
      removedIds.forEach(id => cache.markIncomplete(queryDocument(spec.collection, id)));
    }
    cache.removeDocuments(removedIds);
  }

  /** The cached documents that `documentIds` should have included and did not. */
  private findMissingDocuments(documentIds: string[]): AnyDocument[] {
    const { cache, spec } = this.options;
    // A document that the outbox wrote since the listener started can be newer than the snapshot.
    const unchangedIds = this.unconfirmedDocuments
      .filter(document => cache.documents.get(document.id) === document)
      .map(({ id }) => id);
    const includedIds = new Set(documentIds);
    const lastId = documentIds.length === spec.limit ? documentIds.at(-1) : undefined;
    const lastDocument = lastId === undefined ? undefined : cache.documents.get(lastId);
    return [...unchangedIds, ...this.resultIds]
      .filter(id => !includedIds.has(id))
      .flatMap(id => cache.documents.get(id) ?? [])
      .filter(
        document =>
          matchesQuery(spec, document) &&
          (!lastDocument || compareDocuments(spec, document, lastDocument) < 0),
      );
  }

  private handleDisconnect(): void {
    if (this.state === 'live') {
      this.awaitFirstSnapshot();
    }
  }

  private handleError(error: FirestoreError): void {
    const { firebase, userId, cache, spec } = this.options;
    // An expired sign-in also denies every read, and must not erase the cache.
    const isDenied =
      error.code === 'permission-denied' && firebase.auth.currentUser?.uid === userId;
    if (isDenied) {
      this.replaceResult([]);
      cache.markIncomplete(spec);
      if (this.state === 'live') {
        this.options.onAccessLost();
      }
    }
    this.stop();
    this.timer = setTimeout(() => this.start(), getBackoffDelayMs(++this.failureCount));
    this.setState(isDenied ? 'denied' : 'failed');
  }

  private setState(state: ListenerState): void {
    this.state = state;
    this.options.onChange();
  }
}
