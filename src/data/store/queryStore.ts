import isEqual from 'fast-deep-equal';

import type { AnyDocument, CollectionName, DocumentsByCollection } from '../../../domain/documents';
import type { FirebaseServices, Unsubscribe } from '../../platform/services';
import type { Connection } from '../connection';
import { waitForIdle } from '../idle';
import type { Outbox } from '../outbox/outbox';
import { applyPendingWrites, applyWrite, type PendingWrites } from '../outbox/pendingWrites';
import { evictDocuments, MAX_CACHED_DOCUMENT_COUNTS } from './cacheEviction';
import type { DocumentCache } from './documentCache';
import { matchesQuery, runLocalQuery } from './localQuery';
import { getCompleteStatus, LOADING_RESULT, type QueryResult } from './queryResult';
import { getQueryKey, type QuerySpec } from './querySpec';
import { ServerListener } from './serverListener';

/** A listener outlives its last subscriber by this long, so moving between screens rereads nothing. */
const RELEASE_DELAY_MS = 2000;

interface QueryEntry {
  key: string;
  spec: QuerySpec;
  listener: ServerListener;
  subscribers: Set<() => void>;
  releaseTimer?: ReturnType<typeof setTimeout>;
  result: QueryResult<AnyDocument>;
  /** The inputs that `result.documents` was computed from. */
  cacheVersion?: number;
  pendingWrites?: PendingWrites;
}

interface QueryStoreOptions {
  firebase: FirebaseServices;
  userId: string;
  cache: DocumentCache;
  outbox: Outbox;
  connection: Connection;
}

/** Answers queries from the cache with the outbox laid over it, and listens to those in use. */
export class QueryStore {
  private readonly options: QueryStoreOptions;
  private readonly entries = new Map<string, QueryEntry>();
  private isStarted = false;

  constructor(options: QueryStoreOptions) {
    this.options = options;
    const notifyAll = () => this.entries.forEach(entry => this.notify(entry));
    options.cache.state.subscribe(notifyAll);
    options.outbox.state.subscribe(notifyAll);
    options.connection.state.subscribe(notifyAll);
  }

  start(): void {
    this.isStarted = true;
    for (const entry of this.entries.values()) {
      void this.scheduleListener(entry);
      this.scheduleRelease(entry);
    }
  }

  stop(): void {
    this.isStarted = false;
    for (const entry of this.entries.values()) {
      entry.listener.stop();
      clearTimeout(entry.releaseTimer);
    }
  }

  /** Listens to the server for `spec` until the returned function is called. */
  subscribe(spec: QuerySpec, onChange: () => void = () => {}): Unsubscribe {
    const entry = this.getEntry(spec);
    clearTimeout(entry.releaseTimer);
    entry.subscribers.add(onChange);
    if (entry.subscribers.size === 1 && !entry.listener.isRunning) {
      void this.scheduleListener(entry);
    }
    return () => {
      entry.subscribers.delete(onChange);
      this.scheduleRelease(entry);
    };
  }

  /** Returns the same object until the result changes. */
  getResult<Name extends CollectionName>(spec: QuerySpec<Name>) {
    const entry = this.getEntry(spec);
    entry.result = this.computeResult(entry);
    return entry.result as QueryResult<DocumentsByCollection[Name]>;
  }

  /** The document as the user sees it now, or undefined if it is neither cached nor pending. */
  getDocument<Name extends CollectionName>(collection: Name, documentId: string) {
    const cached = this.options.cache.getDocument(collection, documentId);
    const pending = this.options.outbox.getPendingWrites(collection).get(documentId);
    return (pending ? applyWrite(cached, pending) : cached) as
      DocumentsByCollection[Name] | undefined;
  }

  /** Declares a result known without asking the server, such as the packs of a new bean. */
  async markComplete(spec: QuerySpec): Promise<void> {
    (await this.options.cache.loadCollection(spec.collection)).markComplete(spec);
  }

  /** Resubscribes the listeners that were denied, failed or timed out. */
  retryFailedQueries(): void {
    for (const entry of this.entries.values()) {
      if (entry.listener.hasFailed || entry.listener.state === 'timedOut') {
        void this.startListener(entry);
      }
    }
  }

  /** Removes the documents that `shouldRemove` accepts, and refetches the queries that had them. */
  async purge<Name extends CollectionName>(
    name: Name,
    shouldRemove: (document: DocumentsByCollection[Name]) => boolean,
  ): Promise<void> {
    const cache = await this.options.cache.loadCollection(name);
    const removed = ([...cache.documents.values()] as DocumentsByCollection[Name][]).filter(
      shouldRemove,
    );
    const isAffected = (spec: QuerySpec) => removed.some(document => matchesQuery(spec, document));
    [...cache.completeQueries.values()]
      .filter(isAffected)
      .forEach(spec => cache.markIncomplete(spec));
    cache.removeDocuments(removed.map(({ id }) => id));
    this.getEntries(name)
      .filter(entry => isAffected(entry.spec))
      .forEach(entry => void this.startListener(entry));
  }

  private getEntries(collection: CollectionName): QueryEntry[] {
    return [...this.entries.values()].filter(entry => entry.spec.collection === collection);
  }

  private getEntry(spec: QuerySpec): QueryEntry {
    const key = getQueryKey(spec);
    const existingEntry = this.entries.get(key);
    if (existingEntry) {
      return existingEntry;
    }
    const { firebase, userId, cache, connection } = this.options;
    const listener = new ServerListener({
      firebase,
      userId,
      spec,
      cache: cache.getCollection(spec.collection),
      isInLiveResult: documentId =>
        this.getEntries(spec.collection).some(other => other.listener.resultIds.has(documentId)),
      onChange: () => this.notify(entry),
      // A denial can end a snapshot early and withhold the change that caused it.
      onAccessLost: () => connection.reopenStreams(),
    });
    const entry: QueryEntry = {
      key,
      spec,
      listener,
      subscribers: new Set(),
      result: LOADING_RESULT,
    };
    this.entries.set(key, entry);
    this.scheduleRelease(entry);
    return entry;
  }

  private computeResult(entry: QueryEntry): QueryResult<AnyDocument> {
    const { outbox, connection } = this.options;
    const { spec, listener, result: previous } = entry;
    const cache = this.options.cache.getCollection(spec.collection);
    if (!cache.isLoaded || !outbox.state.getState().isLoaded) {
      return LOADING_RESULT;
    }

    let { documents } = previous;
    const pendingWrites = spec.excludesPending
      ? undefined
      : outbox.getPendingWrites(spec.collection);
    if (entry.cacheVersion !== cache.version || entry.pendingWrites !== pendingWrites) {
      entry.cacheVersion = cache.version;
      entry.pendingWrites = pendingWrites;
      const matches = runLocalQuery(spec, applyPendingWrites(cache.documents, pendingWrites));
      documents = isEqual(matches, documents) ? documents : matches;
    }

    const isLive = listener.state === 'live';
    const isComplete = isLive || cache.completeQueries.has(entry.key);
    const completeStatus = getCompleteStatus(isComplete, listener.state, connection.isOnline);
    const status = documents.length > 0 ? 'ready' : completeStatus;
    const result = { documents, status, completeStatus, isLive };
    return isEqual(result, previous) ? previous : result;
  }

  /** A cached result is drawn first, because starting a listener blocks the thread. */
  private async scheduleListener(entry: QueryEntry): Promise<void> {
    const cache = await this.options.cache.loadCollection(entry.spec.collection);
    if (cache.completeQueries.has(entry.key)) {
      await waitForIdle();
    }
    if (!entry.listener.isRunning) {
      await this.startListener(entry);
    }
  }

  private async startListener(entry: QueryEntry): Promise<void> {
    await this.options.cache.loadCollection(entry.spec.collection);
    if (this.isStarted && entry.subscribers.size > 0) {
      entry.listener.start();
    } else {
      entry.listener.stop();
    }
  }

  private notify(entry: QueryEntry): void {
    entry.subscribers.forEach(subscriber => subscriber());
  }

  private scheduleRelease(entry: QueryEntry): void {
    if (entry.subscribers.size > 0) {
      return;
    }
    clearTimeout(entry.releaseTimer);
    if (this.isStarted) {
      entry.releaseTimer = setTimeout(() => this.release(entry), RELEASE_DELAY_MS);
    }
  }

  private release(entry: QueryEntry): void {
    const { collection } = entry.spec;
    entry.listener.stop();
    this.entries.delete(entry.key);
    evictDocuments(
      this.options.cache.getCollection(collection),
      MAX_CACHED_DOCUMENT_COUNTS[collection],
      this.getEntries(collection).map(({ spec }) => spec),
    );
  }
}
