import { execFileSync } from 'node:child_process';
import { getPackAge } from '../../domain/packAge';

/** Evaluates `expression` in a new process, since a Jest worker cannot change its time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { parseCalendarDate, toCalendarDate } = require('./calendarDate');
    const { getPackAge } = require('./packAge');
    const countDays = (date, instant) => getPackAge(date, toCalendarDate(new Date(instant))).dayCount;
    console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: `${__dirname}/../../domain`,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

test.each([
  ['2024-01-01', 0, 'resting'],
  ['2024-01-04', 3, 'resting'],
  ['2024-01-05', 4, null],
  ['2024-03-01', 60, null],
  ['2024-03-02', 61, 'aged'],
  ['2023-12-31', 0, 'resting'],
])('on %s, a pack roasted on 2024-01-01 is %i days old and %s', (today, dayCount, label) => {
  expect(getPackAge('2024-01-01', today)).toEqual({ dayCount, label });
});

test.each([
  ['Europe/Moscow', '+03:00'],
  ['America/Guatemala', '-06:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s, a pack has one age at 00:05 and at 23:55', (timeZone, offset) => {
  const expression = `['00:05', '23:55'].map(time =>
    countDays('2024-06-10', '2024-06-12T' + time + '${offset}'))`;
  expect(evaluateInTimeZone(timeZone, expression)).toEqual([2, 2]);
});

test('a date picked in UTC+3 is the same day in UTC−6', () => {
  const date = evaluateInTimeZone('Europe/Moscow', "toCalendarDate(new Date('2024-06-09T21:05Z'))");
  expect(date).toBe('2024-06-10');
  expect(evaluateInTimeZone('America/Guatemala', `parseCalendarDate('${date}')`)).toBe(
    '2024-06-10T06:00:00.000Z',
  );
});

test.each([
  ['America/Chicago', '2024-03-08', '2024-03-12T00:05-05:00'],
  ['America/Chicago', '2024-11-01', '2024-11-05T23:55-06:00'],
  // This day starts at 01:00.
  ['America/Santiago', '2024-09-08', '2024-09-12T00:05-03:00'],
])('in %s, the date %s and its age survive a daylight-saving change', (timeZone, date, instant) => {
  const expression = `[toCalendarDate(parseCalendarDate('${date}')), countDays('${date}', '${instant}')]`;
  expect(evaluateInTimeZone(timeZone, expression)).toEqual([date, 4]);
});
