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

const STATUS_PRECEDENCE: readonly QueryStatus[] = ['denied', 'error', 'unavailable', 'loading'];

/** `ready` once every one of `results` is complete; otherwise the most severe status. */
export function combineCompleteStatuses(results: readonly QueryResult<unknown>[]): QueryStatus {
  const statuses = results.map(result => result.completeStatus);
  return STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'ready';
}
