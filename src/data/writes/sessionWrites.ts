import { buildOwnership, getNextUpdatedAt } from '../../../domain/documentBuilders';
import type { Session } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import type { SessionFields } from '../../../domain/formSchemas';
import type { Actor } from '../../../domain/permissions';
import { buildDraftSession } from '../../../domain/sessionBuilder';
import type { SessionAction } from '../../../domain/sessionTransitions';
import type { DataClient } from '../dataClient';
import { getSessionId } from '../outbox/mutations';
import { queryOwnSessionScores, querySessionSamples } from '../queries';
import { readSampleSource } from '../sampleSources';

/** Creates or replaces a draft. */
export async function saveDraft(
  client: DataClient,
  actor: Actor,
  sessionId: string,
  fields: SessionFields,
): Promise<void> {
  const sources = await Promise.all(fields.packIds.map(packId => readSampleSource(client, packId)));
  const previous = client.queries.getDocument('sessions', sessionId);
  if (previous && previous.status !== 'draft') {
    throw new AppError('session-state-changed', `Session ${sessionId} is ${previous.status}`);
  }
  const { session, samples } = buildDraftSession(
    buildOwnership(sessionId, actor, client.clock.getTime(), previous),
    fields,
    sources,
    previous && {
      session: previous,
      samples: previous.sampleIds.flatMap(id => client.queries.getDocument('samples', id) ?? []),
    },
  );
  await client.sender.submit({
    collection: 'sessions',
    document: session,
    samples,
    isNew: !previous,
  });
  await client.queries.markComplete(queryOwnSessionScores(actor, sessionId));
  const samplesSpec = querySessionSamples(actor, session);
  if (samplesSpec) {
    await client.queries.markComplete(samplesSpec);
  }
}

function startSession(client: DataClient, session: Session): Promise<void> {
  const updatedAt = getNextUpdatedAt(client.clock.getTime(), session);
  const document: Session = { ...session, status: 'open', updatedAt };
  return client.sender.submit({ collection: 'sessions', document, samples: null, isNew: false });
}

/** Sends the user's queued writes for the session, and rejects if any is left. */
export async function flushSession(client: DataClient, sessionId: string): Promise<void> {
  const [remaining] = await client.sender.flush(mutation => getSessionId(mutation) === sessionId);
  if (remaining) {
    const code = client.outbox.getRefusal(remaining) ?? 'unreachable';
    throw new AppError(code, `Session ${sessionId} has unsent writes`);
  }
}

/** Only `start` works offline. */
export async function applySessionAction(
  client: DataClient,
  session: Session,
  action: SessionAction,
): Promise<void> {
  if (action === 'start') {
    await startSession(client, session);
  } else {
    await client.callFunction(`${action}Session`, { sessionId: session.id });
  }
}

export async function deleteSession(client: DataClient, sessionId: string): Promise<void> {
  await client.callFunction('deleteSession', { sessionId });
  await client.outbox.discardEntries(mutation => getSessionId(mutation) === sessionId);
  await client.queries.purge('sessions', session => session.id === sessionId);
  await client.queries.purge('samples', sample => sample.sessionId === sessionId);
}
