import type { Session } from '../../domain/documents';
import type { Actor } from '../../domain/permissions';
import {
  queryCreatorSamples,
  queryOwnSessionScores,
  queryParticipants,
  querySessionSamples,
} from './queries';

/** The three queries that the Session screen needs in the cache to work offline. */
export function getSessionPrefetchSpecs(actor: Actor, session: Session) {
  return [
    querySessionSamples(actor, session) ?? queryCreatorSamples(actor, session),
    queryOwnSessionScores(actor, session.id),
    queryParticipants(actor, session.id),
  ];
}
