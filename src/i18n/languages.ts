import type { Locale } from 'date-fns/locale';
import { enGB as englishDateLocale } from 'date-fns/locale/en-GB';
import { ru as russianDateLocale } from 'date-fns/locale/ru';
import type { LocaleData } from 'i18n-iso-countries';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import russianCountries from 'i18n-iso-countries/langs/ru.json';

import { en } from './resources/en';
import { ru } from './resources/ru';
import type { Translation } from './translation';

interface LanguageDefinition {
  nativeName: string;
  resources: Translation;
  decimalSeparator: '.' | ',';
  dateLocale: Locale;
  countries: LocaleData;
}

/** Keyed by ISO 639-1 code. An entry here is all that registers a language. */
export const LANGUAGES = {
  en: {
    nativeName: 'English',
    resources: en,
    decimalSeparator: '.',
    dateLocale: englishDateLocale,
    countries: englishCountries,
  },
  ru: {
    nativeName: 'Русский',
    resources: ru,
    decimalSeparator: ',',
    dateLocale: russianDateLocale,
    countries: russianCountries,
  },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const FALLBACK_LANGUAGE: Language = 'en';

export function resolveLanguage(languageCode: string): Language {
  return LANGUAGE_CODES.find(code => code === languageCode) ?? FALLBACK_LANGUAGE;
}
