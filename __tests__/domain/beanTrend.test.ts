import { buildBeanHistory, findLastTotal } from '../../domain/beanHistory';
import { buildBeanTrends } from '../../domain/beanTrend';
import { FORM_DEFINITIONS } from '../../domain/scoring';

const ROAST_DATES = { A: '2026-03-01', B: '2026-03-11' };

/** Each row is one sample, cupped on that `day` of March. Rows with one `day` share a session. */
function buildHistory(rows, packs = []) {
  const samples = rows.map(({ day, pack = 'A' }, index) => ({
    id: `sample-${index}`,
    sessionId: `session-${day}`,
    sessionDate: `2026-03-${String(day).padStart(2, '0')}`,
    packId: pack,
    packCode: pack,
    roastDate: ROAST_DATES[pack],
  }));
  const scores = rows.map(({ total, form = 'standard', attributes, submitted = true }, index) => ({
    sampleId: `sample-${index}`,
    form,
    values: Object.fromEntries(
      (attributes ?? FORM_DEFINITIONS[form].attributes).map(name => [name, 6]),
    ),
    total,
    submitted,
    updatedAt: index,
  }));
  return buildBeanHistory(samples, scores, packs);
}

const buildTrends = (rows, packs = []) => buildBeanTrends(buildHistory(rows, packs));
const toPairs = points => points.map(({ ageDays, total }) => [ageDays, total]);

describe('buildBeanTrends', () => {
  const TWO_PACKS = [
    { day: 4, total: 60 },
    { day: 8, total: 66 },
    { day: 15, total: 64 },
    { day: 18, total: 61, pack: 'B' },
  ];

  test('plots totals against days since roast, by pack', () => {
    const [{ series }] = buildTrends(TWO_PACKS);
    expect(series.map(({ packCode, points }) => [packCode, toPairs(points)])).toEqual([
      ['B', [[7, 61]]],
      [
        'A',
        [
          [3, 60],
          [7, 66],
          [14, 64],
        ],
      ],
    ]);
  });

  test('the best age has the highest mean, not the highest single total', () => {
    // Day 7 has (66 + 61) / 2 = 63.5.
    expect(buildTrends(TWO_PACKS)[0].bestAge).toEqual({ ageDays: 14, meanTotal: 64 });
  });

  test('the best age is the lower of two with equal means', () => {
    const [trend] = buildTrends([
      { day: 4, total: 60 },
      { day: 9, total: 60 },
    ]);
    expect(trend.bestAge.ageDays).toBe(3);
  });

  test('has one trend for each form and maximum total', () => {
    const trends = buildTrends([
      { day: 2, total: 62 },
      { day: 3, total: 24, attributes: ['aroma', 'acidity', 'body'] },
      { day: 4, total: 86, form: 'sca2004' },
      { day: 5, total: 84.25, form: 'cva' },
      { day: 6, total: 63 },
    ]);
    expect(
      trends.map(({ scale, points }) => [scale.form, scale.maximumTotal, toPairs(points)]),
    ).toEqual([
      [
        'standard',
        80,
        [
          [1, 62],
          [5, 63],
        ],
      ],
      ['cva', 100, [[4, 84.25]]],
      ['sca2004', 100, [[3, 86]]],
      ['standard', 30, [[2, 24]]],
    ]);
  });

  test('a pack that was on the table twice is one point at its mean', () => {
    const [trend] = buildTrends([
      { day: 4, total: 60 },
      { day: 4, total: 63 },
    ]);
    expect(toPairs(trend.points)).toEqual([[3, 61.5]]);
  });

  test('points at one age have no best age', () => {
    const [trend] = buildTrends([
      { day: 4, total: 60 },
      { day: 14, total: 63, pack: 'B' },
    ]);
    expect(trend.bestAge).toBeNull();
  });

  test('an unsubmitted score is not a point', () => {
    expect(buildTrends([{ day: 4, total: 60, submitted: false }])).toEqual([]);
  });

  test('a cupping dated two days before the roast is not a point', () => {
    expect(buildTrends([{ day: 9, total: 60, pack: 'B' }])).toEqual([]);
  });

  test('a cupping dated one day before the roast, as across time zones, has age 0', () => {
    const [trend] = buildTrends([{ day: 10, total: 60, pack: 'B' }]);
    expect(toPairs(trend.points)).toEqual([[0, 60]]);
  });

  test("a corrected roast date replaces the sample's copy", () => {
    const packs = [{ id: 'A', packCode: 'A', roastDate: '2026-02-25' }];
    expect(toPairs(buildTrends([{ day: 4, total: 60 }], packs)[0].points)).toEqual([[7, 60]]);
  });
});

test('findLastTotal skips a newer cupping with no submitted score', () => {
  const history = buildHistory([
    { day: 2, total: 60 },
    { day: 4, total: 86, form: 'sca2004' },
    { day: 6, total: 70, submitted: false },
  ]);
  expect(findLastTotal(history)).toEqual({
    total: 86,
    scale: { form: 'sca2004', maximumTotal: 100 },
  });
});
