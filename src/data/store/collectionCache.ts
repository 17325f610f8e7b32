import isEqual from 'fast-deep-equal';

import type { AnyDocument } from '../../../domain/documents';
import { getBucketIndex, type CacheStorage } from './cacheStorage';
import { getQueryKey, type QuerySpec } from './querySpec';

const MAX_COMPLETE_QUERY_COUNT = 300;

function isOlder(incoming: AnyDocument, cached: AnyDocument): boolean {
  return 'updatedAt' in incoming && 'updatedAt' in cached && incoming.updatedAt < cached.updatedAt;
}

/** The server-confirmed documents of one collection, in memory and in storage. */
export class CollectionCache {
  readonly documents = new Map<string, AnyDocument>();
  /** The queries whose full results were received, by key, least recently used first. */
  readonly completeQueries = new Map<string, QuerySpec>();
  readonly loaded: Promise<void>;
  isLoaded = false;
  /** Increases whenever `documents` changes. */
  version = 0;

  private readonly storage: CacheStorage;
  private readonly onChange: () => void;
  private readonly dirtyBuckets = new Set<number>();
  private isDirty = false;

  constructor(storage: CacheStorage, onChange: () => void) {
    this.storage = storage;
    this.onChange = onChange;
    this.loaded = this.load();
  }

  /** Ignores a document that is older than its cached version. */
  putDocuments(documents: readonly AnyDocument[]): void {
    const changedDocuments = documents.filter(document => {
      const cached = this.documents.get(document.id);
      return !cached || (!isOlder(document, cached) && !isEqual(document, cached));
    });
    changedDocuments.forEach(document => this.documents.set(document.id, document));
    this.recordChanges(changedDocuments.map(document => document.id));
  }

  removeDocuments(documentIds: readonly string[]): void {
    this.recordChanges(documentIds.filter(documentId => this.documents.delete(documentId)));
  }

  markComplete(spec: QuerySpec): void {
    const key = getQueryKey(spec);
    this.completeQueries.delete(key);
    this.completeQueries.set(key, spec);
    const [oldestKey] = this.completeQueries.keys();
    if (oldestKey && this.completeQueries.size > MAX_COMPLETE_QUERY_COUNT) {
      this.completeQueries.delete(oldestKey);
    }
    this.markDirty();
  }

  markIncomplete(spec: QuerySpec): void {
    if (this.completeQueries.delete(getQueryKey(spec))) {
      this.markDirty();
    }
  }

  /** Writes what changed since the last successful call. */
  async persist(): Promise<void> {
    if (!this.isDirty) {
      return;
    }
    const bucketIndexes = [...this.dirtyBuckets];
    this.dirtyBuckets.clear();
    this.isDirty = false;
    try {
      await this.storage.write(
        {
          documents: [...this.documents.values()],
          completeQueries: [...this.completeQueries.values()],
        },
        bucketIndexes,
      );
    } catch (error) {
      bucketIndexes.forEach(index => this.dirtyBuckets.add(index));
      this.isDirty = true;
      throw error;
    }
  }

  private async load(): Promise<void> {
    const { documents, completeQueries, unreadableBucketIndexes } = await this.storage.read();
    // Rewriting them keeps the next launch from discarding `completeQueries` again.
    unreadableBucketIndexes.forEach(index => this.dirtyBuckets.add(index));
    documents.forEach(document => this.documents.set(document.id, document));
    completeQueries.forEach(spec => this.completeQueries.set(getQueryKey(spec), spec));
    this.isLoaded = true;
    this.version++;
    this.onChange();
  }

  private recordChanges(documentIds: readonly string[]): void {
    if (documentIds.length > 0) {
      documentIds.forEach(documentId => this.dirtyBuckets.add(getBucketIndex(documentId)));
      this.version++;
      this.markDirty();
    }
  }

  private markDirty(): void {
    this.isDirty = true;
    this.onChange();
  }
}
