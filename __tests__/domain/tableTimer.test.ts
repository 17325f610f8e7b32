import { getElapsedSeconds, getLatestCue } from '../../domain/tableTimer';

test.each([
  [239, undefined],
  [240, 'crust'],
  [599, 'crust'],
  [600, 'taste'],
])('the latest cue at %d s is %s', (seconds, expectedId) => {
  expect(getLatestCue(seconds)?.id).toBe(expectedId);
});

test('a clock that is set back reads 0 seconds', () => {
  expect(getElapsedSeconds(5000, 1000)).toBe(0);
});

test('the timer stops after 99:59', () => {
  expect([5_999_000, 6_000_000].map(now => getElapsedSeconds(0, now))).toEqual([5999, null]);
});
