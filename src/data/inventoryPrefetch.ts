import type { Actor } from '../../domain/permissions';
import type { Unsubscribe } from '../platform/services';
import type { DataClient } from './dataClient';
import { waitForIdle } from './idle';
import { queryBeans, queryNewestPacks, queryPacksInStock } from './queries';
import { matchesQuery } from './store/localQuery';
import { getQueryKey, type QuerySpec } from './store/querySpec';

/** The most beans, and the most packs, that a launch reads once the inventory is cached. */
export const MAX_PREFETCH_COUNT = 200;

/** Few enough that processing them does not delay a tap that follows the launch. */
const NEWEST_DOCUMENT_COUNT = 100;

async function isLargeResultCached({ cache }: DataClient, spec: QuerySpec): Promise<boolean> {
  const { completeQueries, documents } = await cache.loadCollection(spec.collection);
  return (
    completeQueries.has(getQueryKey(spec)) &&
    [...documents.values()].filter(document => matchesQuery(spec, document)).length >
      MAX_PREFETCH_COUNT
  );
}

/**
 * Keeps the active beans and the packs in stock in the cache. A new listener rereads its whole
 * result, so of a large cached result only the newest documents are watched here; the Beans tab
 * and the pack picker refresh the rest.
 */
export function startInventoryPrefetch(client: DataClient, actor: Actor): Unsubscribe {
  const beansSpec = queryBeans(actor, false);
  const prefetches = [
    { fullSpec: beansSpec, newestSpec: { ...beansSpec, limit: NEWEST_DOCUMENT_COUNT } },
    {
      fullSpec: queryPacksInStock(actor),
      newestSpec: queryNewestPacks(actor, NEWEST_DOCUMENT_COUNT),
    },
  ];
  const subscriptions = prefetches.map(async ({ fullSpec, newestSpec }) => {
    // Reading a large inventory from storage would delay the first screen.
    await waitForIdle();
    const isLarge = await isLargeResultCached(client, fullSpec);
    return client.queries.subscribe(isLarge ? newestSpec : fullSpec);
  });
  return () => subscriptions.forEach(async subscription => (await subscription)());
}
