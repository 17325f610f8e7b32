import type { CollectionName } from '../../../domain/documents';
import type { CollectionCache } from './collectionCache';
import { runLocalQuery } from './localQuery';
import { getQueryKey, type QuerySpec } from './querySpec';

export const MAX_CACHED_DOCUMENT_COUNTS: Record<CollectionName, number> = {
  companies: 10,
  members: 1000,
  invites: 500,
  inviteCodes: 500,
  beans: 10_000,
  packs: 10_000,
  packCodes: 0,
  defaults: 10,
  sessions: 500,
  samples: 3000,
  participants: 2000,
  scores: 5000,
};

/** Evicting to below the maximum keeps the next few snapshots from evicting again. */
const RETAINED_FRACTION = 0.8;

/**
 * When `cache` is over `maxCount`, keeps the results of `activeQueries` and of the most recently
 * used queries that fit, and removes every other document.
 */
export function evictDocuments(
  cache: CollectionCache,
  maxCount: number,
  activeQueries: readonly QuerySpec[],
): void {
  if (cache.documents.size <= maxCount) {
    return;
  }
  const getResultIds = (spec: QuerySpec) =>
    runLocalQuery(spec, cache.documents).map(({ id }) => id);
  const activeKeys = new Set(activeQueries.map(getQueryKey));
  const retainedIds = new Set(activeQueries.flatMap(getResultIds));

  for (const [key, spec] of [...cache.completeQueries].reverse()) {
    if (activeKeys.has(key)) {
      continue;
    }
    const additionalIds = getResultIds(spec).filter(id => !retainedIds.has(id));
    if (
      additionalIds.length > 0 &&
      retainedIds.size + additionalIds.length > maxCount * RETAINED_FRACTION
    ) {
      cache.markIncomplete(spec);
    } else {
      additionalIds.forEach(id => retainedIds.add(id));
    }
  }
  cache.removeDocuments([...cache.documents.keys()].filter(id => !retainedIds.has(id)));
}
