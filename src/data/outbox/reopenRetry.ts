import type { Firestore } from 'firebase/firestore';

import type { Unsubscribe } from '../../platform/services';
import { queryDocument } from '../queries';
import type { QueryStore } from '../store/queryStore';
import { getSessionId } from './mutations';
import type { Outbox } from './outbox';
import { getEntryPath, type OutboxEntry } from './outboxStorage';
import { readDocument } from './sendMutation';

/** A listener can go silent without an error, so each session is also read at this interval. */
export const REOPEN_POLL_INTERVAL_MS = 30_000;

function isAwaitingReopen(entry: OutboxEntry): boolean {
  return entry.refusal === 'session-not-open';
}

function findPathsAwaitingReopen(outbox: Outbox, sessionId: string): string[] {
  return [...outbox.entries.values()]
    .filter(entry => isAwaitingReopen(entry) && getSessionId(entry.mutation) === sessionId)
    .map(getEntryPath);
}

/**
 * Listens to each session that refused a score for not being open. The score is sent again when the
 * session reopens, or when it is deleted, which updates the refusal.
 */
export function startReopenRetry(
  firestore: Firestore,
  outbox: Outbox,
  queries: QueryStore,
): Unsubscribe {
  const subscriptions = new Map<string, Unsubscribe>();
  // A listener can lag behind a refusal, so a score is retried once for each version of its session.
  const retriedVersions = new Map<string, number | 'deleted'>();

  function retryScores(sessionId: string): void {
    const { documents, isLive } = queries.getResult(queryDocument('sessions', sessionId));
    const [session] = documents;
    if (isLive && (!session || session.status === 'open')) {
      const version = session?.updatedAt ?? 'deleted';
      const paths = findPathsAwaitingReopen(outbox, sessionId).filter(
        path => retriedVersions.get(path) !== version,
      );
      paths.forEach(path => retriedVersions.set(path, version));
      void outbox.setRefusal(paths, null);
    }
  }

  /** A subscription lasts until its session has no entry left, since a retry can be refused too. */
  function updateSubscriptions(): void {
    const pendingSessionIds = new Set<string | null>();
    for (const entry of outbox.entries.values()) {
      const sessionId = getSessionId(entry.mutation);
      pendingSessionIds.add(sessionId);
      if (sessionId && isAwaitingReopen(entry) && !subscriptions.has(sessionId)) {
        const spec = queryDocument('sessions', sessionId);
        subscriptions.set(
          sessionId,
          queries.subscribe(spec, () => retryScores(sessionId)),
        );
      }
    }
    subscriptions.forEach((unsubscribe, sessionId) => {
      if (pendingSessionIds.has(sessionId)) {
        retryScores(sessionId);
      } else {
        subscriptions.delete(sessionId);
        unsubscribe();
      }
    });
  }

  async function pollSession(sessionId: string): Promise<void> {
    const session = await readDocument(firestore, 'sessions', sessionId).catch(() => undefined);
    if (session?.status === 'open') {
      await outbox.setRefusal(findPathsAwaitingReopen(outbox, sessionId), null);
    }
  }

  updateSubscriptions();
  const pollTimer = setInterval(
    () => subscriptions.forEach((_, sessionId) => void pollSession(sessionId)),
    REOPEN_POLL_INTERVAL_MS,
  );
  const unsubscribeFromOutbox = outbox.state.subscribe(updateSubscriptions);
  return () => {
    clearInterval(pollTimer);
    unsubscribeFromOutbox();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
