import { buildScoreWithTotal } from '../../dev/fixtures/panels';
import { buildSessionDocuments } from '../../dev/fixtures/sessions';

/** Maps each user id's SCA 2004 totals to score options; null leaves a sample unscored. */
export function buildTotals(totalsByUserId) {
  return Object.fromEntries(
    Object.entries(totalsByUserId).map(([userId, totals]) => [
      userId,
      totals.map(total => total && buildScoreWithTotal(total)),
    ]),
  );
}

/** A revealed SCA 2004 session, in memory, whose cuppers are the keys of `scores`. */
export function buildScoredSession({ scores, packIds = ['pack'], ...options }) {
  const [creator, ...participants] = Object.keys(scores).map(userId => ({
    userId,
    companyId: 'company',
    displayName: userId,
  }));
  return buildSessionDocuments(creator, {
    status: 'revealed',
    form: 'sca2004',
    sources: packIds.map(id => ({ bean: { id: 'bean' }, pack: { id } })),
    participants,
    scores,
    ...options,
  });
}
