const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const DECOMPOSED_SHORT_I_PATTERN = /и\u0306/g;

/** Folds case, accents and ё/е. Cyrillic й is a letter of its own and is kept. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DECOMPOSED_SHORT_I_PATTERN, 'й')
    .replace(ACCENT_PATTERN, '');
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
