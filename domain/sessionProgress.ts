import type { Member, Participant, Session } from './documents';

export interface CupperProgress {
  member: Member;
  submittedCount: number;
  isDone: boolean;
}

/** One element for each of the session's participants who is still in `members`. */
export function getCupperProgress(
  session: Session,
  members: readonly Member[],
  participants: readonly Participant[],
): CupperProgress[] {
  return session.participantIds.flatMap(userId => {
    const member = members.find(candidate => candidate.userId === userId);
    const submittedCount =
      participants.find(participant => participant.userId === userId)?.submittedCount ?? 0;
    const isDone = submittedCount >= session.sampleIds.length;
    return member ? [{ member, submittedCount, isDone }] : [];
  });
}

/** The first unsubmitted sample after `currentId`, wrapping around the table. */
export function findNextSampleId(
  sampleIds: readonly string[],
  submittedIds: readonly string[],
  currentId: string,
): string | undefined {
  const index = sampleIds.indexOf(currentId);
  return [...sampleIds.slice(index + 1), ...sampleIds.slice(0, index)].find(
    sampleId => !submittedIds.includes(sampleId),
  );
}
