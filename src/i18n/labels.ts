import type { TFunction } from 'i18next';

import type { Descriptor } from '../../domain/descriptors';
import type { TableSample } from '../../domain/tableSamples';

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
