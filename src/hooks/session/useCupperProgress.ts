import type { Session } from '../../../domain/documents';
import { getCupperProgress, type CupperProgress } from '../../../domain/sessionProgress';
import { useMember } from '../../context/MemberContext';
import { queryMembers, queryParticipants } from '../../data/queries';
import { useQuery } from '../useQuery';

/** Returns null until the company's members are known. */
export function useCupperProgress(session: Session): CupperProgress[] | null {
  const member = useMember();
  const members = useQuery(queryMembers(member));
  const participants = useQuery(queryParticipants(member, session.id));
  return members.completeStatus === 'ready'
    ? getCupperProgress(session, members.documents, participants.documents)
    : null;
}
