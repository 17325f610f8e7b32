import type { Firestore } from 'firebase/firestore';

import type { Unsubscribe } from '../../platform/services';
import { queryDocument } from '../queries';
import type { QueryStore } from '../store/queryStore';
import { getSessionId } from './mutations';
import type { Outbox } from './outbox';
import { readDocument } from './sendMutation';

/** A listener can go silent without an error, so each session is also read at this interval. */
export const REOPEN_POLL_INTERVAL_MS = 30_000;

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

  function retryScore(path: string, sessionId: string): void {
    const spec = queryDocument('sessions', sessionId);
    if (!subscriptions.has(sessionId)) {
      subscriptions.set(
        sessionId,
        queries.subscribe(spec, () => retryScores()),
      );
    }
    const { documents, isLive } = queries.getResult(spec);
    const [session] = documents;
    const version = session?.updatedAt ?? 'deleted';
    const isRetryable = isLive && (!session || session.status === 'open');
    if (isRetryable && retriedVersions.get(path) !== version) {
      retriedVersions.set(path, version);
      void outbox.setRefusal(path, null);
    }
  }

  function retryScores(): void {
    const pendingSessionIds = new Set<string | null>();
    for (const [path, { mutation, refusal }] of outbox.entries) {
      const sessionId = getSessionId(mutation);
      pendingSessionIds.add(sessionId);
      if (sessionId && refusal === 'session-not-open') {
        retryScore(path, sessionId);
      }
    }
    subscriptions.forEach((unsubscribe, sessionId) => {
      if (!pendingSessionIds.has(sessionId)) {
        subscriptions.delete(sessionId);
        unsubscribe();
      }
    });
  }

  async function pollSession(sessionId: string): Promise<void> {
    const session = await readDocument(firestore, 'sessions', sessionId).catch(() => undefined);
    for (const [path, { mutation, refusal }] of session?.status === 'open' ? outbox.entries : []) {
      if (refusal === 'session-not-open' && getSessionId(mutation) === sessionId) {
        void outbox.setRefusal(path, null);
      }
    }
  }

  retryScores();
  const pollTimer = setInterval(
    () => subscriptions.forEach((_, sessionId) => void pollSession(sessionId)),
    REOPEN_POLL_INTERVAL_MS,
  );
  const unsubscribeFromOutbox = outbox.state.subscribe(retryScores);
  return () => {
    clearInterval(pollTimer);
    unsubscribeFromOutbox();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
