import type { TFunction } from 'i18next';

import type { TotalScale } from '../../../domain/beanHistory';
import type { Process } from '../../../domain/documents';

export function getScaleLabel(t: TFunction, { form, maximumTotal }: TotalScale): string {
  return form === 'standard' ? t('forms.outOf', { max: maximumTotal }) : t(`forms.${form}`);
}

export function getFormAndScaleLabel(t: TFunction, scale: TotalScale): string {
  const scaleLabel = getScaleLabel(t, scale);
  return scale.form === 'standard' ? `${t('forms.standard')}, ${scaleLabel}` : scaleLabel;
}

/** For use outside the form, where "Other" alone would not say what it refers to. */
export function getProcessLabel(t: TFunction, process: Process): string {
  return process === 'other' ? t('beans.detail.otherProcess') : t(`processes.${process}`);
}
