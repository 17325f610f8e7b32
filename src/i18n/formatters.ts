import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { getNames, registerLocale } from 'i18n-iso-countries';

import { parseCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { Scale } from '../../domain/scoring';
import { LANGUAGES, type Language } from './languages';

export interface Country {
  code: string;
  name: string;
}

export type Formatters = ReturnType<typeof createFormatters>;

export const MISSING_VALUE = '–';

/** Their default name is the formal one, such as "United Republic of Tanzania". */
const SHORT_NAME_COUNTRY_CODES = ['CN', 'IR', 'MK', 'RU', 'TW', 'TZ'];

/** `toFixed` first removes the binary error that puts a value such as 80.025 below the half. */
function roundToHundredths(value: number): number {
  return Math.round(Number((Math.abs(value) * 100).toFixed(6))) / 100;
}

function buildCountryNames(language: Language): Record<string, string> {
  registerLocale(LANGUAGES[language].countries);
  const names = getNames(language);
  const allNames = getNames(language, { select: 'all' });
  for (const code of SHORT_NAME_COUNTRY_CODES) {
    const candidates = [...(allNames[code] ?? [])];
    names[code] = candidates.sort((first, second) => first.length - second.length)[0] ?? code;
  }
  return names;
}

export function createFormatters(language: Language) {
  const { resources, decimalSeparator, dateLocale } = LANGUAGES[language];
  const dateOptions = { locale: dateLocale };
  // These are slow to create, and the first screen needs none of them.
  let numberFormat: Intl.NumberFormat | undefined;
  let countryNames: Record<string, string> | undefined;
  let sortedCountries: Country[] | undefined;
  let collator: Intl.Collator | undefined;

  function getNumberFormat(): Intl.NumberFormat {
    numberFormat ??= new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
    return numberFormat;
  }

  function getCountryNames(): Record<string, string> {
    countryNames ??= buildCountryNames(language);
    return countryNames;
  }

  /** Reuses one collator, because Hermes creates a native one for each `localeCompare` call. */
  function compareNames(first: string, second: string): number {
    collator ??= new Intl.Collator(language);
    return collator.compare(first, second);
  }

  function formatMagnitude(value: number): string {
    return roundToHundredths(value).toFixed(2).replace('.', decimalSeparator);
  }

  function formatShortDate(calendarDate: CalendarDate): string {
    const date = parseCalendarDate(calendarDate);
    return format(date, isThisYear(date) ? 'd MMM' : 'd MMM y', dateOptions);
  }

  return {
    language,
    /** Creates what the Beans tab formats with, ahead of its first use. */
    preloadFormats(): void {
      getNumberFormat();
      getCountryNames();
    },
    /** Two decimals, rounded half up; a dash when there is no score. */
    formatScore: (score: number | null | undefined) =>
      typeof score === 'number' ? formatMagnitude(score) : MISSING_VALUE,
    formatSignedScore(difference: number): string {
      const sign = difference < 0 ? '−' : '+';
      return (roundToHundredths(difference) === 0 ? '' : sign) + formatMagnitude(difference);
    },
    /** An attribute's value, with decimals only where `scale` has them. */
    formatScaleValue: (value: number, scale: Scale) =>
      Number.isInteger(scale.step) ? String(value) : formatMagnitude(value),
    formatNumber: (value: number) => getNumberFormat().format(value),
    /** Omits digit grouping, which a number field would refuse. */
    formatInputNumber: (value: number) => String(value).replace('.', decimalSeparator),
    formatGrams: (grams: number) =>
      `${getNumberFormat().format(grams)}\u00A0${resources.common.gramUnit}`,
    formatShortDate,
    formatLongDate: (calendarDate: CalendarDate) =>
      format(parseCalendarDate(calendarDate), 'd MMMM y', dateOptions),
    formatRelativeDate: (calendarDate: CalendarDate) =>
      isToday(parseCalendarDate(calendarDate))
        ? resources.common.today
        : formatShortDate(calendarDate),
    compareNames,
    getCountryName: (countryCode: string) => getCountryNames()[countryCode] ?? countryCode,
    listCountries(): Country[] {
      if (!sortedCountries) {
        sortedCountries = Object.entries(getCountryNames())
          .map(([code, name]) => ({ code, name }))
          .sort((first, second) => compareNames(first.name, second.name));
      }
      return sortedCountries;
    },
  };
}
