import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';
import { useIsOnline } from '../useIsOnline';

/** An online save that finishes within this delay is never reported as waiting. */
const SLOW_SYNC_DELAY_MS = 4000;

export function useSyncStatus() {
  const { outbox, cache } = useDataClient();
  const { entries, unstoredPaths, hasReadError } = useStore(outbox.state);
  const hasCacheError = useStore(cache.state, state => state.hasStorageError);
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  // Progress is derived from the scores, so it does not count as a change of its own.
  const changes = [...entries.values()].filter(
    ({ mutation }) => mutation.collection !== 'participants',
  );
  const refusedCount = changes.filter(entry => outbox.getRefusal(entry) !== null).length;
  const waitingCount = changes.length - refusedCount;
  const isWaiting = waitingCount > 0;

  useEffect(() => {
    const timer = isWaiting ? setTimeout(() => setIsSlow(true), SLOW_SYNC_DELAY_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);

  return {
    isOnline,
    isSlow,
    waitingCount,
    refusedCount,
    hasWriteError: unstoredPaths.size > 0 || hasCacheError,
    hasReadError,
  };
}
