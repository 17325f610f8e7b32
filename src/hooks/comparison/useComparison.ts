import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildComparison, listCuppers, type Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { canViewComparison, canViewOtherScores, isCreator } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import {
  queryMembers,
  queryOwnSessionScores,
  queryParticipants,
  querySessionSamples,
  querySubmittedScores,
} from '../../data/queries';
import { combineCompleteStatuses, type QueryStatus } from '../../data/store/queryResult';
import { useQuery } from '../useQuery';

type ComparisonResult =
  | { status: 'ready'; comparison: Comparison }
  | { status: Exclude<QueryStatus, 'ready'>; comparison?: undefined };

/**
 * The scores that the server has accepted and the member may see: everyone's, or only their own
 * for a barista who created `session`. The status is `ready` only once all of them are known.
 * In their own open personal session, unsent scores count too, so it can be compared offline.
 */
export function useComparison(session: Session): ComparisonResult {
  const { t } = useTranslation();
  const member = useMember();
  const { userId } = member;
  const isOwnOpenPersonalSession =
    !session.shared && session.status === 'open' && isCreator(member, session);
  const includesOthers = !isOwnOpenPersonalSession && canViewOtherScores(member, session);
  const members = useQuery(queryMembers(member));
  const participants = useQuery(queryParticipants(member, session.id));
  const samples = useQuery(querySessionSamples(member, session));
  const ownScoresSpec = queryOwnSessionScores(member, session.id);
  const acceptedScoresSpec = includesOthers
    ? querySubmittedScores(member, session.id)
    : { ...ownScoresSpec, excludesPending: true };
  const scores = useQuery(isOwnOpenPersonalSession ? ownScoresSpec : acceptedScoresSpec);
  const status = canViewComparison(member, session)
    ? combineCompleteStatuses([
        scores,
        members,
        ...(isOwnOpenPersonalSession ? [] : [participants]),
        ...(session.concealed ? [] : [samples]),
      ])
    : 'denied';

  return useMemo(() => {
    if (status !== 'ready') {
      return { status };
    }
    const cuppers = listCuppers(includesOthers ? session.participantIds : [userId], {
      members: members.documents,
      participants: participants.documents,
      scores: scores.documents,
      fallbackName: t('comparison.formerMember'),
    });
    return {
      status,
      comparison: buildComparison(session, cuppers, samples.documents, scores.documents),
    };
  }, [
    status,
    session,
    includesOthers,
    userId,
    members.documents,
    participants.documents,
    samples.documents,
    scores.documents,
    t,
  ]);
}
