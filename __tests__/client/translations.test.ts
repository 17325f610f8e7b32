import { createI18n } from '../../src/i18n/createI18n';
import { LANGUAGE_CODES, LANGUAGES, resolveLanguage } from '../../src/i18n/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a plural form may spell the number as a word. */
function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))].filter(name => name !== '{{count}}').sort();
}

const englishTexts = new Map(flattenResources(LANGUAGES.en.resources));

describe.each(LANGUAGE_CODES)('the %s resources', language => {
  const entries = flattenResources(LANGUAGES[language].resources);

  test("have every English key, in each of the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );
    expect(entries.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('use the English placeholders', () => {
    for (const [key, text] of entries) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
    }
  });
});

test('Russian counts take the matching plural form', () => {
  const { t } = createI18n('ru');
  expect([1, 2, 5, 21].map(count => t('counts.days', { count }))).toEqual([
    '1\u00A0день',
    '2\u00A0дня',
    '5\u00A0дней',
    '21\u00A0день',
  ]);
});

test('an unregistered language resolves to English', () => {
  expect(resolveLanguage('de')).toBe('en');
});
