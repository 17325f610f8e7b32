import { createRequiredContext } from './requiredContext';

/** Why the user's member document is gone. */
export type MembershipEndReason = 'removal' | 'voluntary' | 'accountDeletion';

/** Runs a `request` that deletes the user's own member document, so it is not shown as a removal. */
export type EndMembership = (
  reason: MembershipEndReason,
  request: () => Promise<unknown>,
) => Promise<void>;

export const [MembershipEndContext, useEndMembership] =
  createRequiredContext<EndMembership>('MembershipEndContext');
