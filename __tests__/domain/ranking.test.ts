import { rankRows } from '../../domain/ranking';

function rankMeans(means) {
  return rankRows(means.map((mean, index) => ({ mean, index }))).map(row => [row.index, row.rank]);
}

test('equal means get standard competition ranks', () => {
  expect(rankMeans([80, 84, 79, 84])).toEqual([
    [1, 1],
    [3, 1],
    [0, 3],
    [2, 4],
  ]);
});

test('an unscored row is last, without a rank', () => {
  expect(rankMeans([null, 80, 0])).toEqual([
    [1, 1],
    [2, 2],
    [0, null],
  ]);
});
