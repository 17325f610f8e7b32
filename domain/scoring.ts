export const SCORE_FORMS = ['standard', 'sca2004', 'cva'] as const;
export type ScoreForm = (typeof SCORE_FORMS)[number];

export const STANDARD_ATTRIBUTES = [
  'aroma',
  'flavor',
  'aftertaste',
  'acidity',
  'body',
  'balance',
  'sweetness',
  'overall',
] as const;
export type StandardAttribute = (typeof STANDARD_ATTRIBUTES)[number];
export type Attribute = StandardAttribute | 'fragrance' | 'mouthfeel';

/** Every cupping on the standard form includes these. */
export const REQUIRED_ATTRIBUTES: readonly StandardAttribute[] = ['aroma', 'acidity', 'body'];

export type CupMark = 'nonUniform' | 'unclean' | 'notSweet' | 'tainted' | 'faulty' | 'defective';

export const DEFECT_TYPES = ['moldy', 'phenolic', 'potato'] as const;
export type DefectType = (typeof DEFECT_TYPES)[number];

/** Both SCA forms are defined for this many cups. */
export const SCA_CUP_COUNT = 5;

export type AttributeValues = Partial<Record<Attribute, number>>;
/** Maps a mark to the indexes (0–4) of the cups that have it. */
export type CupMarks = Partial<Record<CupMark, number[]>>;

export interface Sheet {
  form: ScoreForm;
  values: AttributeValues;
  cups: CupMarks;
}

export interface Scale {
  min: number;
  max: number;
  step: number;
  initial: number;
}

interface FormDefinition {
  attributes: readonly Attribute[];
  scale: Scale;
  marks: readonly CupMark[];
}

const TEN_POINT_SCALE: Scale = { min: 0, max: 10, step: 0.25, initial: 6 };

export const FORM_DEFINITIONS: Record<ScoreForm, FormDefinition> = {
  standard: { attributes: STANDARD_ATTRIBUTES, scale: TEN_POINT_SCALE, marks: [] },
  sca2004: {
    attributes: ['aroma', 'flavor', 'aftertaste', 'acidity', 'body', 'balance', 'overall'],
    scale: TEN_POINT_SCALE,
    marks: ['nonUniform', 'unclean', 'notSweet', 'tainted', 'faulty'],
  },
  cva: {
    attributes: [
      'fragrance',
      'aroma',
      'flavor',
      'aftertaste',
      'acidity',
      'sweetness',
      'mouthfeel',
      'overall',
    ],
    scale: { min: 1, max: 9, step: 1, initial: 5 },
    marks: ['nonUniform', 'defective'],
  },
};

/** Points deducted for each cup that has the mark. */
export const MARK_PENALTIES: Record<CupMark, number> = {
  nonUniform: 2,
  unclean: 2,
  notSweet: 2,
  tainted: 2,
  faulty: 4,
  defective: 4,
};

/** Uniformity, clean cup and sweetness: 10 points each before deductions. */
const SCA_2004_CUP_POINTS = 30;
const CVA_FACTOR = 0.65625;
const CVA_OFFSET = 52.75;

export function calculateDeduction({ form, cups }: Sheet): number {
  return FORM_DEFINITIONS[form].marks.reduce(
    (deduction, mark) => deduction + MARK_PENALTIES[mark] * (cups[mark]?.length ?? 0),
    0,
  );
}

export function calculateTotal(sheet: Sheet): number {
  const valueSum = Object.values(sheet.values).reduce((sum, value) => sum + value, 0);
  switch (sheet.form) {
    case 'standard':
      return valueSum;
    case 'sca2004':
      return Math.max(0, valueSum + SCA_2004_CUP_POINTS - calculateDeduction(sheet));
    case 'cva':
      return Math.round((CVA_FACTOR * valueSum + CVA_OFFSET - calculateDeduction(sheet)) * 4) / 4;
  }
}

export function getMaximumTotal(setup: { form: ScoreForm; attributes: Attribute[] }): number {
  return setup.form === 'standard' ? TEN_POINT_SCALE.max * setup.attributes.length : 100;
}

export function createInitialSheet(form: ScoreForm, attributes: readonly Attribute[]): Sheet {
  const { scale, marks } = FORM_DEFINITIONS[form];
  return {
    form,
    values: Object.fromEntries(attributes.map(attribute => [attribute, scale.initial])),
    cups: Object.fromEntries(marks.map(mark => [mark, []])),
  };
}

/** An SCA form fixes the count, whatever `cupsPerSample` was set to. */
export function getCupCount(setup: { form: ScoreForm; cupsPerSample: number }): number {
  return setup.form === 'standard' ? setup.cupsPerSample : SCA_CUP_COUNT;
}
