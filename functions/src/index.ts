export { deleteAccount } from './accounts';
export { createCompany, deleteCompany } from './companies';
export { deleteBean, deletePack, updateBean, updatePack } from './inventory';
export { acceptInvite } from './invites/acceptInvite';
export { openInvite } from './invites/invitePage';
export { createInvite, resendInvite, revokeInvite } from './invites/manageInvites';
export { changeRole, removeMember } from './members';
export { getServerTime } from './serverTime';
export {
  addParticipants,
  closeSession,
  deleteSession,
  reopenSession,
  revealSession,
} from './sessions';
