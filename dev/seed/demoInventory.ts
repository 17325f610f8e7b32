import type { BeanFields } from '../../domain/documents';

export interface DemoBean extends Partial<BeanFields> {
  archived?: boolean;
  /** The first pack is the one that the demo cuppings use. */
  packs: [packCode: string, ageDays: number, weightG: number, remainingG: number][];
}

export const DEMO_BEANS = {
  guji: {
    name: 'Guji Hambela',
    originCountry: 'ET',
    region: 'Guji, Oromia',
    lot: 'GH-114',
    process: 'natural',
    roastProfile: 'light',
    grindProfile: 'EK43 8.5',
    notes: 'Heirloom varieties from 2,100 m. Best from day 10.',
    packs: [
      ['GH-41', 16, 1000, 420],
      ['GH-42', 2, 1000, 1000],
      ['GH-36', 58, 250, 0],
    ],
  },
  nyeri: {
    name: 'Nyeri Gatomboya AA',
    originCountry: 'KE',
    region: 'Nyeri',
    lot: 'KN-07',
    process: 'washed',
    roastProfile: 'light',
    notes: 'SL28 and SL34.',
    packs: [['NY-18', 24, 500, 180]],
  },
  huila: {
    name: 'Huila Pink Bourbon',
    originCountry: 'CO',
    region: 'Huila',
    lot: 'CH-231',
    process: 'washed',
    roastProfile: 'medium-light',
    grindProfile: 'EK43 9',
    packs: [
      ['HU-27', 30, 1000, 310],
      ['HU-28', 6, 1000, 940],
    ],
  },
  tarrazu: {
    name: 'Tarrazú Red Honey',
    originCountry: 'CR',
    region: 'Tarrazú',
    process: 'honey',
    roastProfile: 'medium-light',
    packs: [['TZ-09', 12, 250, 140]],
  },
  cerrado: {
    name: 'Cerrado Mineiro',
    originCountry: 'BR',
    region: 'Minas Gerais',
    lot: 'BC-560',
    process: 'natural',
    roastProfile: 'medium-dark',
    notes: 'Base of the house espresso.',
    packs: [
      ['CM-77', 35, 5000, 1250],
      ['CM-78', 3, 5000, 5000],
    ],
  },
  huehuetenango: {
    name: 'Huehuetenango SHB',
    originCountry: 'GT',
    region: 'Huehuetenango',
    process: 'washed',
    roastProfile: 'medium',
    packs: [['HH-12', 26, 1000, 620]],
  },
  boquete: {
    name: 'Boquete Gesha',
    originCountry: 'PA',
    region: 'Chiriquí',
    lot: 'Offer sample 3',
    process: 'anaerobic',
    roastProfile: 'light',
    notes: 'Importer’s offer. Two boxes available.',
    packs: [['BG-01', 5, 100, 64]],
  },
  huye: {
    name: 'Huye Mountain',
    originCountry: 'RW',
    region: 'Southern Province',
    process: 'washed',
    roastProfile: 'light',
    packs: [['HM-05', 9, 250, 195]],
  },
  gayo: {
    name: 'Aceh Gayo',
    originCountry: 'ID',
    region: 'Sumatra',
    process: 'other',
    roastProfile: 'dark',
    notes: 'Wet-hulled.',
    packs: [['AG-21', 74, 1000, 90]],
  },
  cajamarca: {
    name: 'Cajamarca Decaf',
    originCountry: 'PE',
    region: 'Cajamarca',
    process: 'washed',
    roastProfile: 'medium',
    archived: true,
    packs: [['CD-03', 120, 500, 0]],
  },
} satisfies Record<string, DemoBean>;

export type DemoBeanKey = keyof typeof DEMO_BEANS;
