import type { CollectionName, Member } from '../../domain/documents';
import {
  canManageTeam,
  canViewOtherScores,
  canViewSample,
  canViewSession,
  isChiefOrOwner,
} from '../../domain/permissions';
import type { Unsubscribe } from '../platform/services';
import type { DocumentCache } from './store/documentCache';
import type { QueryStore } from './store/queryStore';

const COMPANY_COLLECTIONS = [
  'members',
  'invites',
  'inviteCodes',
  'beans',
  'packs',
  'sessions',
  'samples',
  'participants',
  'scores',
] as const satisfies CollectionName[];

function purgeCompany(queries: QueryStore, companyId: string): void {
  void queries.purge('companies', company => company.id === companyId);
  for (const collection of COMPANY_COLLECTIONS) {
    void queries.purge(collection, document => document.companyId === companyId);
  }
}

async function purgeHiddenScores(
  cache: DocumentCache,
  queries: QueryStore,
  member: Member,
): Promise<void> {
  await cache.loadCollection('sessions');
  await queries.purge('scores', score => {
    const session = cache.getDocument('sessions', score.sessionId);
    return score.userId !== member.userId && !(session && canViewOtherScores(member, session));
  });
}

async function purgeAfterRoleChange(
  cache: DocumentCache,
  queries: QueryStore,
  member: Member,
): Promise<void> {
  await queries.purge('inviteCodes', () => !canManageTeam(member));
  await queries.purge('samples', sample => !canViewSample(member, sample));
  await queries.purge('sessions', session => !canViewSession(member, session));
  if (!isChiefOrOwner(member)) {
    await queries.purge(
      'participants',
      ({ sessionId }) => !cache.getDocument('sessions', sessionId),
    );
    await purgeHiddenScores(cache, queries, member);
  }
}

/**
 * Removes what the user may no longer read after a removal, a role change or a Reopen. Firestore
 * reports none of these to a running listener.
 */
export function startAccessPurge(
  cache: DocumentCache,
  queries: QueryStore,
  userId: string,
): Unsubscribe {
  const sessions = cache.getCollection('sessions');
  let previousMember = cache.getDocument('members', userId);
  let previousSessionsVersion = sessions.version;

  return cache.state.subscribe(() => {
    const member = cache.getDocument('members', userId);
    const previous = previousMember;
    const haveSessionsChanged = sessions.version !== previousSessionsVersion;
    previousMember = member;
    previousSessionsVersion = sessions.version;

    if (previous && previous.companyId !== member?.companyId) {
      purgeCompany(queries, previous.companyId);
    } else if (previous && member && previous.role !== member.role) {
      void purgeAfterRoleChange(cache, queries, member);
    } else if (member && !isChiefOrOwner(member) && haveSessionsChanged) {
      void purgeHiddenScores(cache, queries, member);
    }
  });
}
