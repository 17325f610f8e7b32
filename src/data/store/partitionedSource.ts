import { documentId, query, where, type Firestore, type Query } from 'firebase/firestore';

import type { AnyDocument } from '../../../domain/documents';
import type { Unsubscribe } from '../../platform/services';
import { waitForIdle } from '../idle';
import { buildFirestoreQuery } from './firestoreQuery';
import type { QuerySpec } from './querySpec';
import { listenToQuery, type ServerSnapshot, type SnapshotObserver } from './snapshotSource';

/** The SDK processes a listener's first result in one task, so a larger one is partitioned. */
export const MAX_UNPARTITIONED_COUNT = 200;

const MIN_PARTITION_SIZE = 100;
/** Firestore advises fewer than 100 listeners for each client. */
const MAX_PARTITION_COUNT = 20;

/** Splits `spec` into id ranges that cover every id, and hold equal shares of `cachedIds`. */
function buildPartitionQueries(
  firestore: Firestore,
  spec: QuerySpec,
  cachedIds: string[],
): Query[] {
  const size = Math.max(MIN_PARTITION_SIZE, Math.ceil(cachedIds.length / MAX_PARTITION_COUNT));
  const boundaryIds = [...cachedIds].sort().filter((_, index) => index > 0 && index % size === 0);
  // Unsorted, an id range needs no further composite index.
  const unsortedQuery = buildFirestoreQuery(firestore, { ...spec, orderBy: undefined });
  return [undefined, ...boundaryIds].map((startId, index) => {
    const endId = boundaryIds[index];
    return query(
      unsortedQuery,
      ...(startId === undefined ? [] : [where(documentId(), '>=', startId)]),
      ...(endId === undefined ? [] : [where(documentId(), '<', endId)]),
    );
  });
}

/**
 * Listens to a `spec` without a limit through one listener for each id range, each started once the
 * previous one has answered. It reports the whole result, unsorted, while all of them are connected.
 */
export function listenToPartitions(
  firestore: Firestore,
  spec: QuerySpec,
  cachedIds: string[],
  observer: SnapshotObserver,
): Unsubscribe {
  const partitionQueries = buildPartitionQueries(firestore, spec, cachedIds);
  const idsByPartition = new Map<Query, string[]>();
  const unreportedDocuments = new Map<string, AnyDocument>();
  const subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  function mergeSnapshot(partition: Query, snapshot: ServerSnapshot): void {
    idsByPartition.set(partition, snapshot.documentIds);
    snapshot.changedDocuments.forEach(document => unreportedDocuments.set(document.id, document));
    if (idsByPartition.size === partitionQueries.length) {
      const documentIds = [...idsByPartition.values()].flat();
      const changedDocuments = documentIds.flatMap(id => unreportedDocuments.get(id) ?? []);
      unreportedDocuments.clear();
      observer.onServerSnapshot({ documentIds, changedDocuments });
    }
  }

  /** Resolves on the first snapshot of `partition`. */
  function startPartition(partition: Query): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = listenToQuery(partition, {
        onServerSnapshot(snapshot) {
          mergeSnapshot(partition, snapshot);
          resolve();
        },
        onDisconnect() {
          idsByPartition.delete(partition);
          observer.onDisconnect();
        },
        onError: observer.onError,
      });
      subscriptions.push(unsubscribe);
    });
  }

  async function startPartitions(): Promise<void> {
    for (const partition of partitionQueries) {
      if (isStopped) {
        return;
      }
      await startPartition(partition);
      await waitForIdle();
    }
  }

  void startPartitions();
  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
