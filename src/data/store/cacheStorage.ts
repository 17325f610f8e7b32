import type { AnyDocument, CollectionName } from '../../../domain/documents';
import type { KeyValueStorage } from '../../platform/services';
import type { QuerySpec } from './querySpec';

const FORMAT_VERSION = 1;

/** A collection is split by id hash, so a save is small and no entry nears Android's 2 MB limit. */
const BUCKET_COUNT = 32;

interface StoredCollection {
  documents: AnyDocument[];
  /** The queries whose full results are among `documents`, least recently used first. */
  completeQueries: QuerySpec[];
}

function getUserPrefix(userId: string): string {
  return `v${FORMAT_VERSION}/${userId}/`;
}

export function getBucketIndex(documentId: string): number {
  let hash = 0;
  for (let index = 0; index < documentId.length; index++) {
    hash = (hash * 31 + documentId.charCodeAt(index)) % 65521;
  }
  return hash % BUCKET_COUNT;
}

/** Returns null when `json` is not an array of objects that have a string `requiredField`. */
function parseEntry<Item>(
  json: string | null | undefined,
  requiredField: keyof Item,
): Item[] | null {
  try {
    const items = JSON.parse(json ?? '[]') as Item[];
    return items.every(item => typeof item[requiredField] === 'string') ? items : null;
  } catch {
    return null;
  }
}

/** Reads and writes the stored form of one user's collection. */
export class CacheStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, userId: string, collection: CollectionName) {
    this.storage = storage;
    this.prefix = `${getUserPrefix(userId)}${collection}/`;
  }

  /** Skips an unreadable entry, and then reports no query as complete, so that each is refetched. */
  async read(): Promise<StoredCollection & { unreadableBucketIndexes: number[] }> {
    const queriesKey = `${this.prefix}queries`;
    const bucketKeys = Array.from({ length: BUCKET_COUNT }, (_, index) => this.prefix + index);
    const entries = await this.storage.getMany([queriesKey, ...bucketKeys]).catch(() => null);
    const buckets = bucketKeys.map(key => entries && parseEntry<AnyDocument>(entries[key], 'id'));
    const completeQueries = parseEntry<QuerySpec>(entries?.[queriesKey], 'collection');
    return {
      documents: buckets.flatMap(bucket => bucket ?? []),
      completeQueries: completeQueries && !buckets.includes(null) ? completeQueries : [],
      unreadableBucketIndexes: buckets.flatMap((bucket, index) => (bucket ? [] : [index])),
    };
  }

  write(
    { documents, completeQueries }: StoredCollection,
    bucketIndexes: Iterable<number>,
  ): Promise<void> {
    const buckets = new Map(Array.from(bucketIndexes, index => [index, [] as AnyDocument[]]));
    for (const document of documents) {
      buckets.get(getBucketIndex(document.id))?.push(document);
    }
    const entries = { [`${this.prefix}queries`]: JSON.stringify(completeQueries) };
    buckets.forEach((bucket, index) => {
      entries[this.prefix + index] = JSON.stringify(bucket);
    });
    return this.storage.setMany(entries);
  }
}

/** Removes the cache of every user except `retainedUserId`. */
export async function clearOtherCaches(
  storage: KeyValueStorage,
  retainedUserId: string | null,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => retainedUserId === null || !key.startsWith(getUserPrefix(retainedUserId))),
  );
}
