import type { CalendarDate } from '../../../domain/calendarDate';
import type { Score } from '../../../domain/documents';
import type { QueryStore } from '../store/queryStore';

/** Names a queued score even after its session was deleted or purged from the cache. */
export interface ScoreLabel {
  sessionTitle: string;
  sessionDate: CalendarDate;
  /** Zero-based. */
  sampleIndex: number;
  /** The bean's name or the blind code; null when neither is known. */
  sampleName: string | null;
}

export function findScoreLabel(queries: QueryStore, score: Score): ScoreLabel | null {
  const session = queries.getDocument('sessions', score.sessionId);
  if (!session) {
    return null;
  }
  const sampleIndex = session.sampleIds.indexOf(score.sampleId);
  const sampleName = session.concealed
    ? session.sampleCodes[sampleIndex]
    : queries.getDocument('samples', score.sampleId)?.beanName;
  return {
    sessionTitle: session.title,
    sessionDate: session.date,
    sampleIndex,
    sampleName: sampleName ?? null,
  };
}
