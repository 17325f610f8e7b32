import type { CollectionName, Session, SessionStatus } from '../../domain/documents';
import { isChiefOrOwner, isCreator, type Actor } from '../../domain/permissions';
import { defineQuery, type Filter, type QuerySpec } from './store/querySpec';

// Security rules are not filters, so each query carries the filters that its rule tests.

export const SESSION_PAGE_SIZE = 20;
export const BEAN_PAGE_SIZE = 50;
export const BEAN_SAMPLE_PAGE_SIZE = 20;

export interface SessionFilters {
  mine: boolean;
  shared: boolean;
  open: boolean;
  closed: boolean;
}

export const NO_SESSION_FILTERS: SessionFilters = {
  mine: false,
  shared: false,
  open: false,
  closed: false,
};

function filterByCompany(actor: Actor): Filter<'companyId'> {
  return ['companyId', '==', actor.companyId];
}

function filterByViewer(actor: Actor): Filter<'viewerIds'> {
  return ['viewerIds', 'array-contains', actor.userId];
}

function filterByUser(actor: Actor): Filter<'userId'> {
  return ['userId', '==', actor.userId];
}

function filterUnconcealedSamples(actor: Actor): Filter<'companyId' | 'concealed' | 'viewerIds'>[] {
  return [
    filterByCompany(actor),
    ['concealed', '==', false],
    ...(isChiefOrOwner(actor) ? [] : [filterByViewer(actor)]),
  ];
}

export function queryDocument<Name extends CollectionName>(
  collection: Name,
  documentId: string,
): QuerySpec<Name> {
  return { collection, documentId };
}

export function queryMembers(actor: Actor) {
  return defineQuery({ collection: 'members', filters: [filterByCompany(actor)] });
}

/** Includes invites whose `expiresAt` has passed. */
export function queryPendingInvites(actor: Actor) {
  return defineQuery({
    collection: 'invites',
    filters: [filterByCompany(actor), ['status', '==', 'pending']],
  });
}

/** For owners only. */
export function queryInviteCodes(actor: Actor) {
  return defineQuery({ collection: 'inviteCodes', filters: [filterByCompany(actor)] });
}

export function queryBeans(actor: Actor, archived: boolean) {
  return defineQuery({
    collection: 'beans',
    filters: [filterByCompany(actor), ['archived', '==', archived]],
    orderBy: ['createdAt'],
  });
}

export function queryPacksInStock(actor: Actor) {
  return defineQuery({
    collection: 'packs',
    filters: [filterByCompany(actor), ['remainingG', '>', 0]],
  });
}

/** Includes empty packs. */
export function queryNewestPacks(actor: Actor, limit: number) {
  return defineQuery({
    collection: 'packs',
    filters: [filterByCompany(actor)],
    orderBy: ['createdAt'],
    limit,
  });
}

export function queryBeanPacks(actor: Actor, beanId: string) {
  return defineQuery({
    collection: 'packs',
    filters: [filterByCompany(actor), ['beanId', '==', beanId]],
    orderBy: ['roastDate', 'createdAt'],
  });
}

export function querySessions(actor: Actor, selected: SessionFilters, limit: number) {
  const filters: Filter<keyof Session>[] = [filterByCompany(actor)];
  if (!isChiefOrOwner(actor)) {
    filters.push(['participantIds', 'array-contains', actor.userId]);
  }
  if (selected.mine) {
    filters.push(['createdBy', '==', actor.userId]);
  }
  if (selected.shared) {
    filters.push(['shared', '==', true]);
  }
  const statuses = (['open', 'closed'] satisfies SessionStatus[]).filter(
    status => selected[status],
  );
  if (statuses.length > 0) {
    filters.push(['status', 'in', statuses]);
  }
  return defineQuery({ collection: 'sessions', filters, orderBy: ['date', 'createdAt'], limit });
}

/** The open sessions in which `actor` is a participant, whatever their role. */
export function queryOwnOpenSessions(actor: Actor, limit: number) {
  return defineQuery({
    collection: 'sessions',
    filters: [
      filterByCompany(actor),
      ['participantIds', 'array-contains', actor.userId],
      ['status', 'in', ['open']],
    ],
    orderBy: ['date', 'createdAt'],
    limit,
  });
}

/** The shared sessions of `userId` whose scores are revealed. A barista can ask only for their own. */
export function queryRevealedSharedSessions(actor: Actor, userId: string, limit: number) {
  return defineQuery({
    collection: 'sessions',
    filters: [
      filterByCompany(actor),
      ['participantIds', 'array-contains', userId],
      ['shared', '==', true],
      ['status', 'in', ['revealed', 'closed']],
    ],
    orderBy: ['date', 'createdAt'],
    limit,
  });
}

/** Returns null while `session` is concealed. */
export function querySessionSamples(actor: Actor, session: Session) {
  if (session.concealed) {
    return null;
  }
  return defineQuery({
    collection: 'samples',
    filters: [...filterUnconcealedSamples(actor), ['sessionId', '==', session.id]],
  });
}

/** The samples of `session`, concealed or not. Returns null unless `actor` created it. */
export function queryCreatorSamples(actor: Actor, session: Session) {
  if (!isCreator(actor, session)) {
    return null;
  }
  return defineQuery({
    collection: 'samples',
    filters: [filterByCompany(actor), filterByViewer(actor), ['sessionId', '==', session.id]],
  });
}

/**
 * Returns one sample more than `sampleCount` when a next page exists. Never includes a concealed
 * sample, not even for its creator.
 */
export function queryBeanSamples(actor: Actor, beanId: string, sampleCount: number) {
  return defineQuery({
    collection: 'samples',
    filters: [...filterUnconcealedSamples(actor), ['beanId', '==', beanId]],
    orderBy: ['sessionDate'],
    limit: sampleCount + 1,
  });
}

export function queryParticipants(actor: Actor, sessionId: string) {
  return defineQuery({
    collection: 'participants',
    filters: [filterByCompany(actor), ['sessionId', '==', sessionId]],
  });
}

export function queryOwnSessionScores(actor: Actor, sessionId: string) {
  return defineQuery({
    collection: 'scores',
    filters: [filterByCompany(actor), filterByUser(actor), ['sessionId', '==', sessionId]],
  });
}

/** `sampleIds` holds 1 to 30 ids. */
export function queryOwnSampleScores(actor: Actor, sampleIds: readonly string[]) {
  return defineQuery({
    collection: 'scores',
    filters: [filterByCompany(actor), filterByUser(actor), ['sampleId', 'in', sampleIds]],
    excludesPending: true,
  });
}

/** Every cupper's counted scores. Requires `canViewOtherScores`. */
export function querySubmittedScores(actor: Actor, sessionId: string) {
  return defineQuery({
    collection: 'scores',
    filters: [filterByCompany(actor), ['sessionId', '==', sessionId], ['submitted', '==', true]],
    excludesPending: true,
  });
}

// The queries below are for an owner's export. Each list holds 1 to 30 ids.

export function queryCompanyDocuments<Name extends 'beans' | 'packs' | 'scores'>(
  actor: Actor,
  collection: Name,
): QuerySpec<Name> {
  return { collection, filters: [filterByCompany(actor)] };
}

export function queryPacksOfBeans(actor: Actor, beanIds: readonly string[]) {
  return defineQuery({
    collection: 'packs',
    filters: [filterByCompany(actor), ['beanId', 'in', beanIds]],
    orderBy: ['roastDate', 'createdAt'],
  });
}

/** Never includes a concealed sample, not even for its creator. */
export function querySamplesOfSessions(actor: Actor, sessionIds: readonly string[]) {
  return defineQuery({
    collection: 'samples',
    filters: [...filterUnconcealedSamples(actor), ['sessionId', 'in', sessionIds]],
  });
}

export function queryDocumentsOfSessions<Name extends 'participants' | 'scores'>(
  actor: Actor,
  collection: Name,
  sessionIds: readonly string[],
): QuerySpec<Name> {
  return { collection, filters: [filterByCompany(actor), ['sessionId', 'in', sessionIds]] };
}
