import { buildComparison, hasRepeatedPack, listCuppers } from '../../domain/comparison';
import { getRadarAxes, getRadarPolygon, getRadarRange, getRadarRings } from '../../domain/radar';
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

  test('an unsubmitted score counts nowhere', () => {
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

test('listCuppers prefers the current name and omits a removed member who never scored', () => {
  const cuppers = listCuppers(['current', 'removed', 'unnamed', 'absent'], {
    members: [{ userId: 'current', displayName: 'New name' }],
    participants: [
      { userId: 'current', displayName: 'Old name' },
      { userId: 'removed', displayName: 'Stored name' },
    ],
    scores: [{ userId: 'removed' }, { userId: 'unnamed' }],
    fallbackName: 'Fallback',
  });
  expect(cuppers.map(cupper => cupper.name)).toEqual(['New name', 'Stored name', 'Fallback']);
});

describe('radar', () => {
  const layout = {
    attributes: ['aroma', 'flavor', 'acidity', 'body'],
    range: { min: 6, max: 10 },
    radius: 100,
  };

  test.each([
    ['standard', 7.25, { min: 6, max: 10 }],
    ['standard', 9.75, { min: 6, max: 10 }],
    ['sca2004', 4, { min: 3, max: 10 }],
    ['standard', 0, { min: 0, max: 10 }],
    ['cva', 1, { min: 1, max: 9 }],
  ])('the %s range for a lowest value of %p is %j', (form, aroma, expected) => {
    expect(getRadarRange(form, [{ body: 9 }, { aroma }, {}])).toEqual(expected);
  });

  test('a value is placed in proportion to the range', () => {
    const values = { aroma: 10, flavor: 8, acidity: 7, body: 6 };
    expect(getRadarPolygon(layout, values)).toBe('0,-100 50,0 0,25 0,0');
  });

  test('there is a ring for each whole point', () => {
    expect(getRadarRings(layout)).toHaveLength(4);
    expect(getRadarRings(layout).at(-1)).toBe('0,-100 100,0 0,100 -100,0');
  });

  test('labels are anchored away from the chart', () => {
    const anchors = getRadarAxes(layout).map(axis => axis.textAnchor);
    expect(anchors).toEqual(['middle', 'start', 'middle', 'end']);
  });
});
