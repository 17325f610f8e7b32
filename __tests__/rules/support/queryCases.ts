import * as queries from '../../../src/data/queries';

const FILTER_NAMES = Object.keys(queries.NO_SESSION_FILTERS);

const SESSION_FILTER_COMBINATIONS = Array.from({ length: 2 ** FILTER_NAMES.length }, (_, mask) =>
  Object.fromEntries(FILTER_NAMES.map((name, index) => [name, Boolean(mask & (1 << index))])),
);

/**
 * Every spec that each query builder produces for `actor`, by builder name. `session` is a
 * revealed session that `actor` created.
 */
export function createQueryCases(actor, session, beanId) {
  const comparedUserIds = actor.role === 'barista' ? [actor.userId] : session.participantIds;
  const unusedSampleIds = Array.from({ length: 29 }, (_, index) => `unused-${index}`);
  const restrictToOwner = lists => (actor.role === 'owner' ? lists : []);
  const argumentLists = {
    queryMembers: [[]],
    queryPendingInvites: [[]],
    queryInviteCodes: restrictToOwner([[]]),
    queryBeans: [[false], [true]],
    queryPacksInStock: [[]],
    queryNewestPacks: [[20]],
    queryBeanPacks: [[beanId]],
    querySessions: SESSION_FILTER_COMBINATIONS.map(filters => [filters, queries.SESSION_PAGE_SIZE]),
    queryOwnOpenSessions: [[20]],
    queryRevealedSharedSessions: comparedUserIds.map(userId => [userId, 20]),
    querySessionSamples: [[session]],
    queryCreatorSamples: [[session]],
    queryBeanSamples: [[beanId, 20]],
    queryParticipants: [[session.id]],
    queryOwnSessionScores: [[session.id]],
    queryOwnSampleScores: [[[session.sampleIds[0], ...unusedSampleIds]]],
    querySubmittedScores: [[session.id]],
    queryCompanyDocuments: restrictToOwner([['beans'], ['packs'], ['scores']]),
    queryPacksOfBeans: restrictToOwner([[[beanId]]]),
    querySamplesOfSessions: restrictToOwner([[[session.id]]]),
    queryDocumentsOfSessions: restrictToOwner([
      ['participants', [session.id]],
      ['scores', [session.id]],
    ]),
  };
  return Object.fromEntries(
    Object.entries(argumentLists).map(([name, lists]) => [
      name,
      lists.map(argumentList => queries[name](actor, ...argumentList)),
    ]),
  );
}
