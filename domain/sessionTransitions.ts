import type { Session, SessionStatus } from './documents';
import { isChiefOrOwner, isCreator, type Actor } from './permissions';

export type SessionAction = 'start' | 'reveal' | 'close' | 'reopen';

export const SESSION_TRANSITIONS: Record<
  SessionAction,
  { from: SessionStatus; to: SessionStatus }
> = {
  start: { from: 'draft', to: 'open' },
  reveal: { from: 'open', to: 'revealed' },
  close: { from: 'revealed', to: 'closed' },
  reopen: { from: 'closed', to: 'open' },
};

/** Whether `actor` may perform `action`, whatever the session's status. */
export function isActionPermitted(actor: Actor, session: Session, action: SessionAction): boolean {
  switch (action) {
    case 'start':
      return isCreator(actor, session);
    case 'reveal':
      return isChiefOrOwner(actor) || (isCreator(actor, session) && !session.shared);
    case 'close':
    case 'reopen':
      return isChiefOrOwner(actor);
  }
}

const NEXT_ACTIONS: Record<SessionStatus, SessionAction> = {
  draft: 'start',
  open: 'reveal',
  revealed: 'close',
  closed: 'reopen',
};

/** The one transition out of the session's status, if `actor` may perform it. */
export function getAvailableAction(actor: Actor, session: Session): SessionAction | null {
  const action = NEXT_ACTIONS[session.status];
  return isActionPermitted(actor, session, action) ? action : null;
}
