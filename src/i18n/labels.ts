import type { TFunction } from 'i18next';

import type { Descriptor } from '../../domain/descriptors';
import type { Process } from '../../domain/documents';
import type { TableSample } from '../../domain/tableSamples';
import type { TotalScale } from '../../domain/totalScale';

export function getDescriptorLabel(t: TFunction, descriptor: Descriptor): string {
  return descriptor.kind === 'listed' ? t(`descriptors.names.${descriptor.id}`) : descriptor.text;
}

/** The bean's name, else the blind code, else the sample's number. */
export function getSampleName(t: TFunction, { sample, code, index }: TableSample): string {
  return sample?.beanName ?? code ?? t('session.sampleNumber', { number: index + 1 });
}

/** Joins the non-empty `parts` into one line of details. */
export function joinDetails(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getScaleLabel(t: TFunction, { form, maximumTotal }: TotalScale): string {
  return form === 'standard' ? t('forms.outOf', { max: maximumTotal }) : t(`forms.${form}`);
}

export function getFormAndScaleLabel(t: TFunction, scale: TotalScale): string {
  const scaleLabel = getScaleLabel(t, scale);
  return scale.form === 'standard' ? `${t('forms.standard')}, ${scaleLabel}` : scaleLabel;
}

export function describeScale(t: TFunction, { form, maximumTotal }: TotalScale): string {
  return t('comparison.scale', { form: t(`forms.${form}`), max: maximumTotal });
}

/** For use outside the form, where "Other" alone would not say what it refers to. */
export function getProcessLabel(t: TFunction, process: Process): string {
  return process === 'other' ? t('beans.detail.otherProcess') : t(`processes.${process}`);
}
