// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { FALLBACK_LANGUAGE, LANGUAGE_CODES, LANGUAGES, type Language } from './languages';

/** Returns an instance that is ready to translate, since every resource is bundled. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(
      LANGUAGE_CODES.map(code => [code, { translation: LANGUAGES[code].resources }]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
