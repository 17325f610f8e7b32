import type { BeanFields, InviteRole, PackFields, Role } from './documents';

interface InviteDelivery {
  inviteId: string;
  code: string;
  /** False when SMTP failed. The invite stays, and the owner can share the code. */
  isEmailSent: boolean;
}

/** The client generates each new id once, so that a retried call finds its own earlier result. */
export interface CallableRequests {
  createCompany: { companyId: string; name: string; displayName: string };
  deleteCompany: { companyId: string };
  deleteAccount: null;
  createInvite: { inviteId: string; email: string; role: InviteRole; language: string };
  resendInvite: { inviteId: string; language: string };
  revokeInvite: { inviteId: string };
  acceptInvite: { code: string; displayName: string };
  changeRole: { userId: string; role: Role };
  /** With the caller's own `userId`, this leaves the company. */
  removeMember: { userId: string };
  updateBean: { beanId: string; fields: BeanFields; archived: boolean };
  deleteBean: { beanId: string };
  updatePack: { packId: string; fields: PackFields };
  deletePack: { packId: string };
  revealSession: { sessionId: string };
  closeSession: { sessionId: string };
  reopenSession: { sessionId: string };
  addParticipants: { sessionId: string; userIds: string[] };
  deleteSession: { sessionId: string };
  getServerTime: null;
}

export type CallableName = keyof CallableRequests;

interface CallableResults {
  createInvite: InviteDelivery;
  resendInvite: InviteDelivery;
  getServerTime: { now: number };
}

export type CallableResult<Name extends CallableName> = Name extends keyof CallableResults
  ? CallableResults[Name]
  : null;
