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

/**
 * Returns a filter for the first `limit` items whose text contains every word of `query`. It
 * normalizes an item's text on its first comparison and reuses it afterwards.
 */
export function createSearchFilter<Item extends object>(getText: (item: Item) => string) {
  const normalizedTexts = new WeakMap<Item, string>();

  function getNormalizedText(item: Item): string {
    const text = normalizedTexts.get(item) ?? normalizeSearchText(getText(item));
    normalizedTexts.set(item, text);
    return text;
  }

  return (items: readonly Item[], query: string, limit = Infinity): Item[] => {
    if (query.trim() === '') {
      return items.slice(0, limit);
    }
    const isMatch = createSearchMatcher(query);
    const matches: Item[] = [];
    for (const item of items) {
      if (matches.length < limit && isMatch(getNormalizedText(item))) {
        matches.push(item);
      }
    }
    return matches;
  };
}
