import {
  calculateCalibration,
  calculateScaleCalibrations,
  getDifferenceAxisLimit,
  getDifferenceDirection,
} from '../../domain/calibration';
import { buildScoredSession, buildTotals } from '../support/scoredSession';

function calibrateCuppers(options) {
  const sessionScores = buildScoredSession(options);
  return Object.keys(options.scores).map(userId => calculateCalibration(userId, [sessionScores]));
}

describe('mean difference', () => {
  test('totals of 80, 82 and 84 give −3, 0 and +3', () => {
    const results = calibrateCuppers({ scores: buildTotals({ a: [80], b: [82], c: [84] }) });
    expect(results.map(result => result.meanDifference)).toEqual([-3, 0, 3]);
  });

  test('a skipped sample counts neither for the cupper nor in the mean of the others', () => {
    const scores = buildTotals({ a: [80, 86], b: [82, 85], c: [84, null] });
    expect(calibrateCuppers({ scores, packIds: ['x', 'y'] })).toMatchObject([
      { sampleCount: 2, meanDifference: (-3 + 1) / 2 },
      { sampleCount: 2, meanDifference: (0 - 1) / 2 },
      { sampleCount: 1, meanDifference: 3 },
    ]);
  });

  test('there is none without a submitted score from another cupper', () => {
    const expected = { sampleCount: 0, meanDifference: null, largestDifference: null };
    const results = calibrateCuppers({ scores: { a: [{}], b: [{ submitted: false }] } });
    expect(results).toMatchObject([expected, expected]);
  });
});

describe('largest attribute difference', () => {
  test('is the signed difference with the largest absolute value', () => {
    const [result] = calibrateCuppers({
      scores: {
        a: [{ values: { aroma: 7, acidity: 6 } }],
        b: [{ values: { acidity: 7 } }],
        c: [{ values: { acidity: 8 } }],
      },
    });
    expect(result.largestDifference).toEqual({ attribute: 'acidity', difference: -1.5 });
  });

  test('is null for identical scores', () => {
    expect(calibrateCuppers({ scores: { a: [{}], b: [{}] } })[0].largestDifference).toBeNull();
  });
});

describe('repeatability', () => {
  test('is the mean spread over the packs that the cupper scored twice', () => {
    const results = calibrateCuppers({
      packIds: ['x', 'y', 'x', 'y', 'z'],
      scores: buildTotals({ a: [80, 84, 81, 86, 89], b: [80, 84, 80, null], c: [80, 84] }),
    });
    expect(results.map(result => result.repeatSpread)).toEqual([1.5, 0, null]);
  });

  test('is null while the session is concealed', () => {
    const options = { packIds: ['x', 'x'], scores: buildTotals({ a: [80, 81] }), blind: true };
    expect(calibrateCuppers({ ...options, status: 'open' })[0].repeatSpread).toBeNull();
    expect(calibrateCuppers(options)[0].repeatSpread).toBe(1);
  });

  test('ignores the same pack in another session', () => {
    const sessions = [80, 84].map(total =>
      buildScoredSession({ scores: buildTotals({ a: [total] }) }),
    );
    expect(calculateCalibration('a', sessions).repeatSpread).toBeNull();
  });
});

describe('calculateScaleCalibrations', () => {
  test('aggregates samples by scale', () => {
    const scores = { a: [{ values: { aroma: 8 } }], b: [{}] };
    const results = calculateScaleCalibrations('a', [
      buildScoredSession({
        scores: buildTotals({ a: [84, 82], b: [80, 81] }),
        packIds: ['x', 'y'],
      }),
      buildScoredSession({ scores, form: 'cva' }),
      buildScoredSession({ scores, form: 'standard' }),
      buildScoredSession({ scores, form: 'standard', attributes: ['aroma', 'acidity', 'body'] }),
      buildScoredSession({ scores: buildTotals({ a: [80], b: [82] }) }),
    ]);
    expect(results).toMatchObject([
      {
        form: 'sca2004',
        calibration: { sampleCount: 3, meanDifference: (4 + 1 - 2) / 3 },
        sessions: [{ meanDifference: 2.5 }, { meanDifference: -2 }],
      },
      { form: 'cva', calibration: { sampleCount: 1, meanDifference: 81 - 79 } },
      { form: 'standard', maximumTotal: 80, calibration: { meanDifference: 2 } },
      { form: 'standard', maximumTotal: 30, calibration: { meanDifference: 2 } },
    ]);
  });

  test('omits a scale without comparable scores', () => {
    const sessions = [buildScoredSession({ scores: { a: [null], b: [{}] } })];
    expect(calculateScaleCalibrations('a', sessions)).toEqual([]);
  });
});

test('a difference under a quarter point counts as agreement', () => {
  const directions = [-0.25, -0.2, 0.2, 0.25].map(getDifferenceDirection);
  expect(directions).toEqual(['below', 'aligned', 'aligned', 'above']);
});

test('the axis limit is at least 2 points', () => {
  expect(getDifferenceAxisLimit([0.25, null])).toBe(2);
});

test('the axis limit covers the largest absolute difference', () => {
  expect(getDifferenceAxisLimit([1, -3.25])).toBe(4);
});
