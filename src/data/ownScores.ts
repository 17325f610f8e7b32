import type { ErrorCode } from '../../domain/errors';
import type { Actor } from '../../domain/permissions';
import type { DataClient } from './dataClient';
import { getDocumentPath } from './outbox/mutations';
import { queryOwnSessionScores } from './queries';
import type { QueryStatus } from './store/queryResult';

/** The state of the user's scores in a session, without the values that change on every edit. */
export interface OwnScoreSummary {
  completeStatus: QueryStatus;
  isLive: boolean;
  /** The samples whose score is submitted and not refused. */
  submittedIds: string[];
  /** By sample id. */
  refusals: Record<string, ErrorCode>;
}

export function getOwnScoreSummary(
  client: DataClient,
  actor: Actor,
  sessionId: string,
): OwnScoreSummary {
  const { queries, outbox } = client;
  const { documents, completeStatus, isLive } = queries.getResult(
    queryOwnSessionScores(actor, sessionId),
  );
  const submittedIds: string[] = [];
  const refusals: OwnScoreSummary['refusals'] = {};
  for (const { id, sampleId, submitted } of documents) {
    const entry = outbox.entries.get(getDocumentPath('scores', id));
    const refusal = entry && outbox.getRefusal(entry);
    if (refusal) {
      refusals[sampleId] = refusal;
    } else if (submitted) {
      submittedIds.push(sampleId);
    }
  }
  return {
    completeStatus,
    isLive,
    submittedIds: submittedIds.sort(),
    refusals,
  };
}
