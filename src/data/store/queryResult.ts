import type { ListenerState } from './serverListener';

/** `unavailable` means that nothing is cached and the server cannot be reached. */
export type QueryStatus = 'loading' | 'ready' | 'unavailable' | 'denied' | 'error';

export interface QueryResult<Document> {
  documents: readonly Document[];
  /** `ready` as soon as there is any document to show, or the result is known to be empty. */
  status: QueryStatus;
  /** The status of the whole result: not `ready` until the server has answered this query once. */
  completeStatus: QueryStatus;
  /** The server is confirming the result now. */
  isLive: boolean;
}

export const LOADING_RESULT: QueryResult<never> = {
  documents: [],
  status: 'loading',
  completeStatus: 'loading',
  isLive: false,
};

export function getCompleteStatus(
  isComplete: boolean,
  listenerState: ListenerState,
  isOnline: boolean,
): QueryStatus {
  if (isComplete) {
    return 'ready';
  }
  if (!isOnline || listenerState === 'timedOut') {
    return 'unavailable';
  }
  if (listenerState === 'denied') {
    return 'denied';
  }
  return listenerState === 'failed' ? 'error' : 'loading';
}
