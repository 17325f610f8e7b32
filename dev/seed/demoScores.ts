import type { DescriptorId } from '../../domain/descriptors';
import { FORM_DEFINITIONS, type ScoreForm } from '../../domain/scoring';
import type { ScoreOptions } from '../fixtures/sessions';
import type { DemoBeanKey } from './demoInventory';

interface CupProfile {
  /** The mean attribute value on the ten-point scale. */
  quality: number;
  descriptors: DescriptorId[];
  notes: string;
}

const CUP_PROFILES: Record<DemoBeanKey, CupProfile> = {
  guji: { quality: 8.25, descriptors: ['blueberry', 'jasmine'], notes: 'Sweeter as it cools.' },
  nyeri: { quality: 8.25, descriptors: ['blackcurrant', 'grapefruit'], notes: 'Juicy and bright.' },
  huila: { quality: 8, descriptors: ['peach', 'caramel'], notes: 'Round, with a long finish.' },
  tarrazu: { quality: 7.75, descriptors: ['honey', 'apple'], notes: 'Soft acidity, silky body.' },
  cerrado: { quality: 7.25, descriptors: ['hazelnut', 'cocoa'], notes: 'Heavy; suits milk.' },
  huehuetenango: { quality: 7.5, descriptors: ['orange', 'almond'], notes: 'Clean, a little dry.' },
  boquete: { quality: 8.75, descriptors: ['jasmine', 'bergamot'], notes: 'Best cup on the table.' },
  huye: { quality: 7.75, descriptors: ['cherry', 'honey'], notes: 'Delicate; fades when cold.' },
  gayo: { quality: 7, descriptors: ['cedar', 'tobacco'], notes: 'Past its best.' },
  cajamarca: { quality: 7, descriptors: ['caramel'], notes: 'Sweet for a decaf, short finish.' },
};

/** Differences from a profile's `quality`, which vary the attributes and the cuppers. */
const VALUE_OFFSETS = [0.25, 0, -0.25, 0.5, -0.5, 0, 0.25, -0.25, 0, -0.75, 0.5];

/** Returns a plausible score. The same arguments always give the same score. */
export function createDemoScore(
  beanKey: DemoBeanKey,
  form: ScoreForm,
  variation: number,
): ScoreOptions {
  const { quality, descriptors, notes } = CUP_PROFILES[beanKey];
  const values = FORM_DEFINITIONS[form].attributes.map((attribute, index) => {
    const value = quality + VALUE_OFFSETS[(index + variation * 3) % VALUE_OFFSETS.length]!;
    return [attribute, form === 'cva' ? Math.round(value - 1) : value];
  });
  return { values: Object.fromEntries(values), descriptors, notes };
}
