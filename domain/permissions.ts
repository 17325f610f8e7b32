import type { Member, OwnedDocument, Sample, Session } from './documents';

export type Actor = Pick<Member, 'userId' | 'companyId' | 'role'>;

export function isChiefOrOwner(actor: Actor): boolean {
  return actor.role !== 'barista';
}

export function isCreator(actor: Actor, document: Pick<OwnedDocument, 'createdBy'>): boolean {
  return document.createdBy === actor.userId;
}

export function isParticipant(actor: Actor, session: Session): boolean {
  return session.participantIds.includes(actor.userId);
}

export function canManageTeam(actor: Actor): boolean {
  return actor.role === 'owner';
}

export function canExportCompany(actor: Actor): boolean {
  return actor.role === 'owner';
}

/** Covers editing, archiving and deleting a bean or a pack. */
export function canEditInventory(actor: Actor, document: OwnedDocument): boolean {
  return isCreator(actor, document) || isChiefOrOwner(actor);
}

export function canViewSession(actor: Actor, session: Session): boolean {
  return isParticipant(actor, session) || isChiefOrOwner(actor);
}

export function canViewSample(actor: Actor, sample: Sample): boolean {
  return sample.viewerIds.includes(actor.userId) || (isChiefOrOwner(actor) && !sample.concealed);
}

export function areScoresRevealed(session: Session): boolean {
  return session.status === 'revealed' || session.status === 'closed';
}

export function canViewOtherScores(actor: Actor, session: Session): boolean {
  return isChiefOrOwner(actor) || (isParticipant(actor, session) && areScoresRevealed(session));
}

/** A creator who cannot view other scores still gets a comparison of their own. */
export function canViewComparison(actor: Actor, session: Session): boolean {
  return isCreator(actor, session) || canViewOtherScores(actor, session);
}

/** Covers the calibration of `userId` across sessions. */
export function canViewCalibration(actor: Actor, userId: string): boolean {
  return actor.userId === userId || isChiefOrOwner(actor);
}

export function canEditDraft(actor: Actor, session: Session): boolean {
  return session.status === 'draft' && isCreator(actor, session);
}

export function canScore(actor: Actor, session: Session): boolean {
  return session.status === 'open' && isParticipant(actor, session);
}

export function canAddParticipants(actor: Actor, session: Session): boolean {
  return session.status === 'open' && isChiefOrOwner(actor);
}

export function canDeleteSession(actor: Actor, session: Session): boolean {
  return isCreator(actor, session) || actor.role === 'owner';
}

export function isLastOwner(userId: string, members: readonly Member[]): boolean {
  const owners = members.filter(member => member.role === 'owner');
  return owners.length === 1 && owners[0]?.userId === userId;
}
