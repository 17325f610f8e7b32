import { getToday } from '../../domain/calendarDate';
import { createFormatters } from '../../src/i18n/formatters';

const english = createFormatters('en');
const russian = createFormatters('ru');

test.each([
  [79.125, '79.13', '79,13'],
  [64.085, '64.09', '64,09'],
  [1.005, '1.01', '1,01'],
  [64, '64.00', '64,00'],
  [null, '–', '–'],
])('the score %p is shown as %s and %s', (score, expectedEnglish, expectedRussian) => {
  expect(english.formatScore(score)).toBe(expectedEnglish);
  expect(russian.formatScore(score)).toBe(expectedRussian);
});

test('a difference has a sign unless it rounds to zero', () => {
  expect([0.5, -1.25, -0.001].map(english.formatSignedScore)).toEqual(['+0.50', '−1.25', '0.00']);
});

test('a displayed number has grouped digits', () => {
  expect(english.formatGrams(1090)).toBe('1,090\u00A0g');
});

test('a number in an input has no grouped digits', () => {
  expect(russian.formatInputNumber(1000.5)).toBe('1000,5');
});

test('a short date has a year only outside the current year', () => {
  expect(english.formatShortDate(`${new Date().getFullYear()}-01-11`)).toBe('11 Jan');
  expect(english.formatShortDate('2020-01-11')).toBe('11 Jan 2020');
});

test('a long Russian date declines the month', () => {
  expect(russian.formatLongDate('2020-01-11')).toBe('11 января 2020');
});

test('the current date is named in words', () => {
  expect(russian.formatRelativeDate(getToday())).toBe('Сегодня');
});

test('a country has its common name', () => {
  expect(['TZ', 'CN', 'ET'].map(english.getCountryName)).toEqual(['Tanzania', 'China', 'Ethiopia']);
  expect(['RU', 'TW', 'ET'].map(russian.getCountryName)).toEqual(['Россия', 'Тайвань', 'Эфиопия']);
});

test('countries are sorted by their localized name', () => {
  expect(english.listCountries()[0].name).toBe('Afghanistan');
  expect(russian.listCountries()[0].name).toBe('Австралия');
});
