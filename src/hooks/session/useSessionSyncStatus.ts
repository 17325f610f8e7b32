import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useDataClient } from '../../context/DataClientContext';
import type { DataClient } from '../../data/dataClient';
import { getSessionId } from '../../data/outbox/mutations';

type SyncStatus = 'saved' | 'savedLocally' | 'notSynced';

/** Online, a write is shown as saved for this long, so that the status does not flicker. */
const SEND_GRACE_PERIOD_MS = 5000;

function getSyncStatus(client: DataClient, sessionId: string): SyncStatus | 'sending' {
  const { outbox, connection, sender } = client;
  const { entries, unstoredPaths } = outbox.state.getState();
  const pending = [...entries].filter(([, entry]) => getSessionId(entry.mutation) === sessionId);
  if (pending.length === 0) {
    return 'saved';
  }
  if (pending.some(([path, entry]) => unstoredPaths.has(path) || outbox.getRefusal(entry))) {
    return 'notSynced';
  }
  return connection.isOnline && !sender.state.getState().isBackingOff ? 'sending' : 'savedLocally';
}

/** The state of the user's writes to a session. */
export function useSessionSyncStatus(sessionId: string): SyncStatus {
  const client = useDataClient();
  const store = useMemo(
    () =>
      createStore<SyncStatus>(() => {
        const status = getSyncStatus(client, sessionId);
        return status === 'sending' ? 'savedLocally' : status;
      }),
    [client, sessionId],
  );

  useEffect(() => {
    let graceTimer: ReturnType<typeof setTimeout> | undefined;
    function updateStatus(): void {
      const status = getSyncStatus(client, sessionId);
      if (status === 'sending') {
        graceTimer ??= setTimeout(() => store.setState('savedLocally'), SEND_GRACE_PERIOD_MS);
      } else {
        clearTimeout(graceTimer);
        graceTimer = undefined;
        store.setState(status);
      }
    }
    const subscriptions = [client.outbox, client.connection, client.sender].map(({ state }) =>
      state.subscribe(updateStatus),
    );
    updateStatus();
    return () => {
      clearTimeout(graceTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [client, sessionId, store]);

  return useStore(store);
}
