import { calculateMean, calculateMeanTotal } from '../../domain/statistics';

test('calculateMean does not round', () => {
  expect(calculateMean([80, 78.25])).toBe(79.125);
});

test.each([
  [true, 80],
  [false, null],
])('calculateMeanTotal skips unsubmitted scores (other submitted: %s)', (submitted, expected) => {
  const scores = [
    { submitted, total: 80 },
    { submitted: false, total: 48 },
  ];
  expect(calculateMeanTotal(scores)).toBe(expected);
});
