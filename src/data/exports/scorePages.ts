import { listCuppers } from '../../../domain/comparison';
import { getScoreId } from '../../../domain/documentIds';
import type { Member, Score, Session } from '../../../domain/documents';
import { getTableSamples, type TableSample } from '../../../domain/tableSamples';
import {
  NO_SESSION_FILTERS,
  queryDocumentsOfSessions,
  queryMembers,
  querySamplesOfSessions,
  querySessions,
} from '../queries';
import {
  MAX_FILTER_VALUE_COUNT,
  readServerDocuments,
  readServerPages,
  SERVER_PAGE_SIZE,
  type CompanySource,
} from './serverReads';

export interface ScoreRow extends Omit<TableSample, 'id'> {
  session: Session;
  cupperName: string;
  score: Score;
}

/** Groups `sessions` so that a batch's scores fit one page. A larger session is its own batch. */
function splitIntoBatches(sessions: readonly Session[]): Session[][] {
  const batches: Session[][] = [];
  let scoreCount = Infinity;
  for (const session of sessions) {
    const maxScoreCount = session.sampleIds.length * session.participantIds.length;
    if (scoreCount + maxScoreCount >= SERVER_PAGE_SIZE) {
      batches.push([]);
      scoreCount = 0;
    }
    batches.at(-1)?.push(session);
    scoreCount += maxScoreCount;
  }
  return batches;
}

async function readScoreRows(
  source: CompanySource,
  members: readonly Member[],
  sessions: readonly Session[],
): Promise<ScoreRow[]> {
  const { actor, fallbackName } = source;
  const sessionIds = sessions.map(session => session.id);
  const [samples, scores] = await Promise.all([
    readServerDocuments(source, querySamplesOfSessions(actor, sessionIds)),
    readServerDocuments(source, queryDocumentsOfSessions(actor, 'scores', sessionIds)),
  ]);
  // Only a participant document still holds the name of a removed member.
  const memberIds = new Set(members.map(member => member.userId));
  const participants = scores.every(score => memberIds.has(score.userId))
    ? []
    : await readServerDocuments(
        source,
        queryDocumentsOfSessions(actor, 'participants', sessionIds),
      );
  const scoresById = new Map(scores.map(score => [score.id, score]));

  return sessions.flatMap(session => {
    const cuppers = listCuppers(session.participantIds, {
      members,
      participants,
      scores,
      fallbackName,
    });
    return getTableSamples(session, samples).flatMap(({ id, ...tableSample }) =>
      cuppers.flatMap(cupper => {
        const score = scoresById.get(getScoreId(id, cupper.userId));
        return score ? [{ ...tableSample, session, cupperName: cupper.name, score }] : [];
      }),
    );
  });
}

/** Every score, submitted or not: latest session first, then in table order. */
export async function* readScorePages(source: CompanySource): AsyncGenerator<ScoreRow[]> {
  const members = await readServerDocuments(source, queryMembers(source.actor));
  const sessionsSpec = querySessions(source.actor, NO_SESSION_FILTERS, MAX_FILTER_VALUE_COUNT);
  for await (const sessions of readServerPages(source, sessionsSpec)) {
    for (const batch of splitIntoBatches(sessions)) {
      yield await readScoreRows(source, members, batch);
    }
  }
}
