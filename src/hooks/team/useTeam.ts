import { ROLES, type Invite, type Member } from '../../../domain/documents';
import { canManageTeam } from '../../../domain/permissions';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { queryInviteCodes, queryMembers, queryPendingInvites } from '../../data/queries';
import { useQuery } from '../useQuery';

export type TeamItem =
  | { type: 'member'; id: string; member: Member; isFirst: boolean; isLast: boolean }
  | { type: 'inviteHeading'; id: string }
  | { type: 'invite'; id: string; invite: Invite; code: string | undefined };

/** Lists the members by role and name, then the pending invites, newest first. */
export function useTeam() {
  const actor = useMember();
  const { compareNames } = useFormatters();
  const { documents: members, completeStatus: status } = useQuery(queryMembers(actor));
  const { documents: invites } = useQuery(queryPendingInvites(actor));
  const { documents: codes } = useQuery(canManageTeam(actor) ? queryInviteCodes(actor) : null);

  const memberItems = [...members]
    .sort(
      (first, second) =>
        ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
        compareNames(first.displayName, second.displayName),
    )
    .map<TeamItem>((member, index) => ({
      type: 'member',
      id: member.id,
      member,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
  const inviteItems = [...invites]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map<TeamItem>(invite => ({
      type: 'invite',
      id: invite.id,
      invite,
      code: codes.find(code => code.inviteId === invite.id)?.id,
    }));
  const items: TeamItem[] =
    inviteItems.length > 0
      ? [...memberItems, { type: 'inviteHeading', id: 'inviteHeading' }, ...inviteItems]
      : memberItems;

  return { status, members, items };
}
