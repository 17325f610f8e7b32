export const roles = {
  owner: 'Owner',
  chief: 'Chief',
  barista: 'Barista',
};

export const statuses = {
  draft: 'Draft',
  open: 'Open',
  revealed: 'Revealed',
  closed: 'Closed',
};

export const processes = {
  washed: 'Washed',
  natural: 'Natural',
  honey: 'Honey',
  anaerobic: 'Anaerobic',
  other: 'Other',
};

export const roasts = {
  light: 'Light',
  'medium-light': 'Medium-light',
  medium: 'Medium',
  'medium-dark': 'Medium-dark',
  dark: 'Dark',
};

export const attributes = {
  fragrance: 'Fragrance',
  aroma: 'Aroma',
  flavor: 'Flavor',
  aftertaste: 'Aftertaste',
  acidity: 'Acidity',
  body: 'Body',
  balance: 'Balance',
  sweetness: 'Sweetness',
  mouthfeel: 'Mouthfeel',
  overall: 'Overall',
  uniformity: 'Uniformity',
  cleanCup: 'Clean cup',
};

export const forms = {
  standard: 'Standard',
  sca2004: 'SCA 2004',
  cva: 'SCA CVA',
  outOf: 'of {{max}}',
};

export const packAge = {
  resting: 'resting',
  aged: 'aged',
};

export const counts = {
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  beans_one: '{{count}} bean',
  beans_other: '{{count}} beans',
  packs_one: '{{count}} pack',
  packs_other: '{{count}} packs',
  samples_one: '{{count}} sample',
  samples_other: '{{count}} samples',
  cuppers_one: '{{count}} cupper',
  cuppers_other: '{{count}} cuppers',
  cuppings_one: '{{count}} cupping',
  cuppings_other: '{{count}} cuppings',
  cups_one: '{{count}} cup',
  cups_other: '{{count}} cups',
  members_one: '{{count}} member',
  members_other: '{{count}} members',
};
