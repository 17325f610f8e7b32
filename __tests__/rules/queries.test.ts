import { queryParticipants, querySessionSamples } from '../../src/data/queries';
import {
  COMPANY_FILTER,
  COMPANY_ID,
  createBean,
  createPack,
  createParticipant,
  createScore,
  createSharedTable,
  createTable,
  getPackWrites,
  getTableWrites,
  MEMBERS,
  toSet,
} from './support/documents';
import { setUpRules } from './support/environment';
import { createQueryCases } from './support/queryCases';

const rules = setUpRules('queries');

describe.each(['owner', 'chief', 'participant'])('as %s', userId => {
  const table = createTable(userId, {
    status: 'revealed',
    shared: true,
    participantIds: ['author'],
  });
  const { session, samples } = table;
  const bean = { ...createBean('author'), id: samples[0].beanId };
  const cases = Object.entries(createQueryCases(MEMBERS[userId], session, bean.id));

  beforeAll(() =>
    rules.seed(
      toSet('invites', { id: 'invite', companyId: COMPANY_ID, status: 'pending' }),
      toSet('inviteCodes', { id: 'ABCD2345', companyId: COMPANY_ID }),
      toSet('beans', bean),
      getPackWrites(createPack('author', bean)),
      getTableWrites(table),
      getTableWrites(createTable(userId, { status: 'open' })),
      ...session.participantIds.map(participantId => [
        toSet('participants', createParticipant(participantId, session)),
        toSet('scores', createScore(participantId, session)),
      ]),
    ),
  );

  test.each(cases.filter(([, specs]) => specs.length > 0))(
    '%s returns documents',
    async (_, specs) => {
      const results = await Promise.all(specs.map(spec => rules.runQuery(userId, spec)));
      expect(results.flat()).not.toEqual([]);
    },
  );

  test("every query is denied to another company's owner", async () => {
    const specs = cases.flatMap(([, builderSpecs]) => builderSpecs);
    const results = await Promise.all(
      specs.map(({ collection, filters }) => rules.canList('otherOwner', collection, ...filters)),
    );
    expect(specs.filter((_, index) => results[index])).toEqual([]);
  });
});

describe('in an open session of another user', () => {
  const table = createSharedTable();
  const { session } = table;

  beforeAll(() => rules.seedTable(table));

  test.each([
    [2, 'participant'],
    [0, 'nonParticipant'],
  ])('%i samples are returned to %s', async (expectedCount, userId) => {
    const spec = querySessionSamples(MEMBERS[userId], session);
    expect(await rules.runQuery(userId, spec)).toHaveLength(expectedCount);
  });

  test.each([
    [true, 'participant'],
    [false, 'nonParticipant'],
  ])('progress is readable: %s, by %s', async (expected, userId) => {
    const { filters } = queryParticipants(MEMBERS[userId], session.id);
    expect(await rules.canList(userId, 'participants', ...filters)).toBe(expected);
  });
});

test('progress can be queried before its session reaches the server', async () => {
  const spec = queryParticipants(MEMBERS.participant, 'unsent');
  expect(await rules.runQuery('participant', spec)).toEqual([]);
});

test.each([
  [true, 'owner'],
  [true, 'chief'],
  [false, 'participant'],
])("the company's unconcealed samples are exportable: %s, by %s", async (expected, userId) => {
  const canList = rules.canList(userId, 'samples', COMPANY_FILTER, ['concealed', '==', false]);
  expect(await canList).toBe(expected);
});
