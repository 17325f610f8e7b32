import type { Unsubscribe } from '../../platform/services';
import { queryDocument } from '../queries';
import type { QueryStore } from '../store/queryStore';
import { getSessionId } from './mutations';
import type { Outbox } from './outbox';

function getLateScores(outbox: Outbox): { path: string; sessionId: string }[] {
  return [...outbox.entries].flatMap(([path, { mutation, refusal }]) => {
    const sessionId = refusal === 'session-not-open' ? getSessionId(mutation) : null;
    return sessionId ? [{ path, sessionId }] : [];
  });
}

/** Listens to each session that refused a score for not being open, and resends when it reopens. */
export function startReopenRetry(outbox: Outbox, queries: QueryStore): Unsubscribe {
  const subscriptions = new Map<string, Unsubscribe>();

  function watchSession(sessionId: string): Unsubscribe {
    const spec = queryDocument('sessions', sessionId);
    // Each version of the session is tried once, because the listener can lag behind a refusal.
    let retriedUpdatedAt: number | undefined;
    return queries.subscribe(spec, () => {
      const {
        documents: [session],
        isLive,
      } = queries.getResult(spec);
      if (isLive && session?.status === 'open' && session.updatedAt !== retriedUpdatedAt) {
        retriedUpdatedAt = session.updatedAt;
        getLateScores(outbox)
          .filter(score => score.sessionId === sessionId)
          .forEach(({ path }) => void outbox.setRefusal(path, null));
      }
    });
  }

  function updateSubscriptions(): void {
    const pendingSessionIds = new Set(
      Array.from(outbox.entries.values(), entry => getSessionId(entry.mutation)),
    );
    subscriptions.forEach((unsubscribe, sessionId) => {
      if (!pendingSessionIds.has(sessionId)) {
        subscriptions.delete(sessionId);
        unsubscribe();
      }
    });
    for (const { sessionId } of getLateScores(outbox)) {
      if (!subscriptions.has(sessionId)) {
        subscriptions.set(sessionId, watchSession(sessionId));
      }
    }
  }

  updateSubscriptions();
  const unsubscribeFromOutbox = outbox.state.subscribe(updateSubscriptions);
  return () => {
    unsubscribeFromOutbox();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
