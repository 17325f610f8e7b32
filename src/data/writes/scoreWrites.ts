import { buildParticipant, buildScore, getNextUpdatedAt } from '../../../domain/documentBuilders';
import { getParticipantId, getScoreId } from '../../../domain/documentIds';
import type { Member, ScoreFields, Session } from '../../../domain/documents';
import type { DataClient } from '../dataClient';

/** Resolves when the score is on disk; it does not wait for the server. */
export function saveScore(
  client: DataClient,
  session: Session,
  sampleId: string,
  fields: ScoreFields,
): Promise<void> {
  const { userId, queries, cache, clock } = client;
  const scoreId = getScoreId(sampleId, userId);
  // The edit must be newer than both the pending edit and the latest one from another device.
  const afterConfirmed = getNextUpdatedAt(clock.getTime(), cache.getDocument('scores', scoreId));
  const updatedAt = getNextUpdatedAt(afterConfirmed, queries.getDocument('scores', scoreId));
  const document = buildScore({ session, sampleId, userId }, fields, updatedAt);
  return client.outbox.enqueue({ collection: 'scores', document });
}

export function saveProgress(
  client: DataClient,
  session: Session,
  member: Member,
  submittedCount: number,
): Promise<void> {
  const previous = client.queries.getDocument(
    'participants',
    getParticipantId(session.id, member.userId),
  );
  const updatedAt = getNextUpdatedAt(client.clock.getTime(), previous);
  const document = buildParticipant(session, member, submittedCount, updatedAt);
  return client.outbox.enqueue({
    collection: 'participants',
    document,
    sampleIds: session.sampleIds,
  });
}
