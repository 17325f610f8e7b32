import type { ScoreFields } from './documents';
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
export function listDescriptors(fields: DescriptorFields): Descriptor[] {
  return [
    ...fields.descriptors.map((id): Descriptor =>
      isDescriptorId(id) ? { kind: 'listed', id } : { kind: 'custom', text: id },
    ),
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
