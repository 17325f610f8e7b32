import type { ScoreFields } from './documents';
import { MAX_DESCRIPTOR_COUNT } from './limits';
import { normalizeSearchText } from './searchText';

/** Scores store these ids, so an id is never renamed. */
export const DESCRIPTORS_BY_GROUP = {
  floral: ['jasmine', 'rose', 'lavender', 'hibiscus', 'elderflower'],
  berry: ['blueberry', 'blackcurrant', 'raspberry', 'strawberry', 'cranberry', 'grape'],
  citrus: ['lemon', 'lime', 'orange', 'mandarin', 'grapefruit', 'bergamot'],
  orchard: ['apple', 'pear', 'peach', 'apricot', 'plum', 'cherry'],
  tropical: ['mango', 'pineapple', 'passionFruit', 'lychee', 'melon'],
  driedFruit: ['raisin', 'fig', 'date', 'redWine', 'rum'],
  dessert: ['honey', 'caramel', 'brownSugar', 'vanilla', 'biscuit', 'cream'],
  chocolate: ['cocoa', 'milkChocolate', 'darkChocolate', 'hazelnut', 'almond', 'walnut'],
  herbal: ['blackTea', 'greenTea', 'mint', 'lemongrass', 'cinnamon', 'cardamom', 'blackPepper'],
  savory: ['tomato', 'toast', 'cedar', 'tobacco', 'smoke'],
  texture: ['juicy', 'silky', 'syrupy', 'watery', 'astringent'],
  unpleasant: ['grass', 'cardboard', 'earth', 'ash', 'rubber', 'vinegar', 'medicine'],
} as const;

export type DescriptorGroup = keyof typeof DESCRIPTORS_BY_GROUP;
export type DescriptorId = (typeof DESCRIPTORS_BY_GROUP)[DescriptorGroup][number];

export type Descriptor = { kind: 'listed'; id: DescriptorId } | { kind: 'custom'; text: string };
export type DescriptorFields = Pick<ScoreFields, 'descriptors' | 'customDescriptors'>;

export interface DescriptorCount {
  key: string;
  descriptor: Descriptor;
  count: number;
}

const MAX_RECENT_COUNT = 8;
const DESCRIPTOR_IDS = new Set<string>(Object.values(DESCRIPTORS_BY_GROUP).flat());

function isDescriptorId(id: string): id is DescriptorId {
  return DESCRIPTOR_IDS.has(id);
}

/** Custom descriptors that differ only in case, accents or ё/е have the same key. */
export function getDescriptorKey(descriptor: Descriptor): string {
  return descriptor.kind === 'listed'
    ? `listed:${descriptor.id}`
    : `custom:${normalizeSearchText(descriptor.text)}`;
}

/** An id that a later version of the app added is returned as custom text. */
function parseDescriptorId(id: string): Descriptor {
  return isDescriptorId(id) ? { kind: 'listed', id } : { kind: 'custom', text: id };
}

export function listDescriptors(fields: DescriptorFields): Descriptor[] {
  return [
    ...fields.descriptors.map(parseDescriptorId),
    ...fields.customDescriptors.map((text): Descriptor => ({ kind: 'custom', text })),
  ];
}

/** Counts the `scores` that hold each descriptor, most frequent first. One score is one cupper. */
export function countDescriptors(scores: readonly DescriptorFields[]): DescriptorCount[] {
  const counts = new Map<string, DescriptorCount>();
  for (const score of scores) {
    const distinct = new Map(listDescriptors(score).map(item => [getDescriptorKey(item), item]));
    distinct.forEach((descriptor, key) => {
      const previous = counts.get(key) ?? { key, descriptor, count: 0 };
      counts.set(key, { ...previous, count: previous.count + 1 });
    });
  }
  return [...counts.values()].sort((first, second) => second.count - first.count);
}

export function hasDescriptor(fields: DescriptorFields, descriptor: Descriptor): boolean {
  const key = getDescriptorKey(descriptor);
  return listDescriptors(fields).some(other => getDescriptorKey(other) === key);
}

export function removeDescriptor(
  fields: DescriptorFields,
  descriptor: Descriptor,
): DescriptorFields {
  const key = getDescriptorKey(descriptor);
  return {
    descriptors: fields.descriptors.filter(id => getDescriptorKey(parseDescriptorId(id)) !== key),
    customDescriptors: fields.customDescriptors.filter(
      text => getDescriptorKey({ kind: 'custom', text }) !== key,
    ),
  };
}

/** Returns null when `fields` already holds `MAX_DESCRIPTOR_COUNT` descriptors of that kind. */
export function addDescriptor(
  fields: DescriptorFields,
  descriptor: Descriptor,
): DescriptorFields | null {
  const others = removeDescriptor(fields, descriptor);
  const [field, value] =
    descriptor.kind === 'listed'
      ? (['descriptors', descriptor.id] as const)
      : (['customDescriptors', descriptor.text] as const);
  return others[field].length < MAX_DESCRIPTOR_COUNT
    ? { ...others, [field]: [...others[field], value] }
    : null;
}

/** Moves `descriptor` to the front of `recent`. */
export function addRecentDescriptor(
  recent: readonly Descriptor[],
  descriptor: Descriptor,
): Descriptor[] {
  const key = getDescriptorKey(descriptor);
  const others = recent.filter(other => getDescriptorKey(other) !== key);
  return [descriptor, ...others].slice(0, MAX_RECENT_COUNT);
}
