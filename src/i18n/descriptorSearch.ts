import {
  DESCRIPTORS_BY_GROUP,
  type Descriptor,
  type DescriptorGroup,
  type DescriptorId,
} from '../../domain/descriptors';
import { createSearchMatcher, normalizeSearchText } from '../../domain/searchText';
import { LANGUAGES } from './languages';

const GROUPS = Object.keys(DESCRIPTORS_BY_GROUP) as DescriptorGroup[];
const TRANSLATIONS = Object.values(LANGUAGES).map(({ resources }) => resources.descriptors);

function listNormalizedNames(id: DescriptorId): string[] {
  return TRANSLATIONS.map(({ names }) => normalizeSearchText(names[id]));
}

/** The non-empty groups of descriptors whose name or group matches `query` in any language. */
export function searchDescriptors(query: string) {
  const isMatch = createSearchMatcher(query);
  return GROUPS.map(group => {
    const isGroupMatch = TRANSLATIONS.some(({ groups }) =>
      isMatch(normalizeSearchText(groups[group])),
    );
    const descriptors = DESCRIPTORS_BY_GROUP[group]
      .filter(id => isGroupMatch || listNormalizedNames(id).some(isMatch))
      .map((id): Descriptor => ({ kind: 'listed', id }));
    return { group, descriptors };
  }).filter(({ descriptors }) => descriptors.length > 0);
}

/** Text that names a listed descriptor in any language gives that one, so that they count together. */
export function parseDescriptor(input: string): Descriptor | null {
  const text = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (text === '') {
    return null;
  }
  const normalizedText = normalizeSearchText(text);
  const id = Object.values(DESCRIPTORS_BY_GROUP)
    .flat()
    .find(candidate => listNormalizedNames(candidate).includes(normalizedText));
  return id ? { kind: 'listed', id } : { kind: 'custom', text };
}
