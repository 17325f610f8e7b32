import { buildComparison, hasRepeatedPack, listCuppers } from '../../domain/comparison';
import { buildScoredSession, buildTotals } from '../support/scoredSession';

function createComparison(options) {
  const { session, samples, scores } = buildScoredSession(options);
  const cuppers = session.participantIds.map(userId => ({ userId, name: userId }));
  return buildComparison(session, cuppers, samples, scores);
}

describe('buildComparison', () => {
  test.each([
    [[81.75, 80], 80.875, 1.75, true],
    [[81.5, 80], 80.75, 1.5, true],
    [[81.25, 80], 80.625, 1.25, false],
    [[80, null], 80, null, false],
    [[null, null], null, null, false],
  ])('totals %j have mean %p and spread %p', (totals, mean, spread, isHighlighted) => {
    const { rows } = createComparison({ scores: buildTotals({ a: [totals[0]], b: [totals[1]] }) });
    expect(rows).toMatchObject([{ totals, mean, spread, isHighlighted }]);
  });

  test('an unsubmitted score is excluded from every aggregate', () => {
    const [row] = createComparison({
      scores: {
        a: [{ values: { aroma: 8 }, descriptors: ['plum'] }],
        b: [{ values: { aroma: 7.5 }, descriptors: ['plum'] }],
        c: [{ values: { aroma: 1 }, descriptors: ['plum'], submitted: false }],
      },
    }).rows;
    expect(row.totals).toEqual([74, 73.5, null]);
    expect(row.attributeMeans).toMatchObject({ aroma: 7.75, body: 6 });
    expect(row.descriptorCounts).toMatchObject([{ count: 2 }]);
  });

  test('a repeated pack is not reported while the session is concealed', () => {
    const options = { packIds: ['x', 'x'], blind: true, scores: { a: [] } };
    expect(hasRepeatedPack(createComparison({ ...options, status: 'open' }))).toBe(false);
    expect(hasRepeatedPack(createComparison(options))).toBe(true);
  });
});

describe('listCuppers', () => {
  const documents = {
    members: [{ userId: 'current', displayName: 'New name' }],
    participants: [
      { userId: 'current', displayName: 'Old name' },
      { userId: 'removed', displayName: 'Stored name' },
    ],
    scores: [{ userId: 'removed' }, { userId: 'unnamed' }],
    fallbackName: 'Fallback',
  };
  const listNames = userIds => listCuppers(userIds, documents).map(cupper => cupper.name);

  test('takes a name from the member, then the participant, then fallbackName', () => {
    expect(listNames(['current', 'removed', 'unnamed'])).toEqual([
      'New name',
      'Stored name',
      'Fallback',
    ]);
  });

  test('omits a removed member who never scored', () => {
    expect(listNames(['current', 'absent'])).toEqual(['New name']);
  });
});
