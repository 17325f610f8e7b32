import type { TFunction } from 'i18next';

import { listDescriptors, type Descriptor, type DescriptorFields } from '../../domain/descriptors';
import type { Process, Score } from '../../domain/documents';
import { FORM_DEFINITIONS } from '../../domain/scoring';
import type { TableSample } from '../../domain/tableSamples';
import type { TotalScale } from '../../domain/totalScale';

export const HIGH_SPREAD_MARK = '▲';

export function getDescriptorLabel(t: TFunction, descriptor: Descriptor): string {
  return descriptor.kind === 'listed' ? t(`descriptors.names.${descriptor.id}`) : descriptor.text;
}

export function listDescriptorLabels(t: TFunction, fields: DescriptorFields): string[] {
  return listDescriptors(fields).map(descriptor => getDescriptorLabel(t, descriptor));
}

export function listDefectLabels(t: TFunction, { defectTypes }: Score): string[] {
  return defectTypes.map(type => t(`session.defectTypes.${type}`));
}

/** Each mark that `score` has, with its cup count. */
export function listCupMarkLabels(t: TFunction, { form, cups }: Score): string[] {
  return FORM_DEFINITIONS[form].marks.flatMap(mark => {
    const count = cups[mark]?.length;
    return count ? `${t(`session.marks.${mark}`)}: ${t('counts.cups', { count })}` : [];
  });
}

export function getInitials(name: string): string {
  return name
    .split(/[\s._-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function getMemberLabel(t: TFunction, name: string, isSelf: boolean): string {
  return isSelf ? t('team.ownName', { name }) : name;
}

/** The bean's name, else the blind code, else the sample's number. */
export function getSampleName(t: TFunction, { sample, code, index }: TableSample): string {
  return sample?.beanName ?? code ?? t('session.sampleNumber', { number: index + 1 });
}

/** Joins the non-empty `parts` into one line of details, which never wraps before a separator. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

export function getScaleLabel(t: TFunction, { form, maximumTotal }: TotalScale): string {
  return form === 'standard' ? t('forms.outOf', { max: maximumTotal }) : t(`forms.${form}`);
}

export function getFormAndScaleLabel(t: TFunction, scale: TotalScale): string {
  return scale.form === 'standard'
    ? t('forms.standardOutOf', { max: scale.maximumTotal })
    : getScaleLabel(t, scale);
}

export function describeScale(t: TFunction, { form, maximumTotal }: TotalScale): string {
  return t('comparison.scale', { form: t(`forms.${form}`), max: maximumTotal });
}

/** For use outside the form, where "Other" alone would not say what it refers to. */
export function getProcessLabel(t: TFunction, process: Process): string {
  return process === 'other' ? t('beans.detail.otherProcess') : t(`processes.${process}`);
}
