import { createStore } from 'zustand/vanilla';

import type { CollectionName, DocumentsByCollection } from '../../../domain/documents';
import type { KeyValueStorage } from '../../platform/services';
import { CacheStorage } from './cacheStorage';
import { CollectionCache } from './collectionCache';

const PERSIST_DELAY_MS = 200;

/** One user's cached collections. Each is loaded from storage on first use. */
export class DocumentCache {
  /** `changeCount` increases on every change to any collection. */
  readonly state = createStore(() => ({ changeCount: 0, hasStorageError: false }));

  private readonly storage: KeyValueStorage;
  private readonly userId: string;
  private readonly collections = new Map<CollectionName, CollectionCache>();
  private persistTimer?: ReturnType<typeof setTimeout>;
  private lastPersist = Promise.resolve();
  private isStarted = false;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.userId = userId;
  }

  start(): void {
    this.isStarted = true;
  }

  /** Nothing is written after this, so that a cache cleared on sign-out stays empty. */
  stop(): void {
    this.isStarted = false;
    this.cancelScheduledPersist();
  }

  getCollection(name: CollectionName): CollectionCache {
    let collection = this.collections.get(name);
    if (!collection) {
      const storage = new CacheStorage(this.storage, this.userId, name);
      collection = new CollectionCache(storage, () => this.handleChange());
      this.collections.set(name, collection);
    }
    return collection;
  }

  async loadCollection(name: CollectionName): Promise<CollectionCache> {
    const collection = this.getCollection(name);
    await collection.loaded;
    return collection;
  }

  getDocument<Name extends CollectionName>(name: Name, id: string) {
    return this.getCollection(name).documents.get(id) as DocumentsByCollection[Name] | undefined;
  }

  /** Writes all changes now. A failure sets `hasStorageError` instead of rejecting. */
  persist(): Promise<void> {
    this.cancelScheduledPersist();
    this.lastPersist = this.lastPersist.then(async () => {
      if (!this.isStarted) {
        return;
      }
      const writes = Array.from(this.collections.values(), collection => collection.persist());
      const results = await Promise.allSettled(writes);
      this.state.setState({ hasStorageError: results.some(({ status }) => status === 'rejected') });
    });
    return this.lastPersist;
  }

  private handleChange(): void {
    if (this.isStarted) {
      this.persistTimer ??= setTimeout(() => void this.persist(), PERSIST_DELAY_MS);
    }
    this.state.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
  }

  private cancelScheduledPersist(): void {
    clearTimeout(this.persistTimer);
    this.persistTimer = undefined;
  }
}
