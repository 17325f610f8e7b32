import { getMaximumTotal, type Attribute, type ScoreForm, type Sheet } from './scoring';

/** Totals are comparable only when both fields are equal. */
export interface TotalScale {
  form: ScoreForm;
  maximumTotal: number;
}

export function getTotalScale(setup: { form: ScoreForm; attributes: Attribute[] }): TotalScale {
  return { form: setup.form, maximumTotal: getMaximumTotal(setup) };
}

export function getSheetScale({ form, values }: Sheet): TotalScale {
  return getTotalScale({ form, attributes: Object.keys(values) as Attribute[] });
}

export function getScaleKey({ form, maximumTotal }: TotalScale): string {
  return `${form}_${maximumTotal}`;
}
