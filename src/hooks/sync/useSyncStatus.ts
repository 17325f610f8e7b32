import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';
import { useIsOnline } from '../useIsOnline';
import { useUnsyncedChanges } from './useUnsyncedChanges';

/** An online save that finishes within this delay is never reported as waiting. */
const SLOW_SYNC_DELAY_MS = 4000;

export function useSyncStatus() {
  const { outbox, cache } = useDataClient();
  const { unstoredPaths, hasReadError } = useStore(outbox.state);
  const hasCacheError = useStore(cache.state, state => state.hasStorageError);
  const changes = useUnsyncedChanges();
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  const refusedCount = changes.filter(({ refusal }) => refusal !== null).length;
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
