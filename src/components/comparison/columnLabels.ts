import type { Cupper } from '../../../domain/comparison';
import { getInitials } from '../../i18n/labels';

/** The initials of each of `cuppers`, numbered where several have the same ones. */
export function listColumnLabels(cuppers: readonly Cupper[]): string[] {
  const initials = cuppers.map(({ name }) => getInitials(name));
  return initials.map((text, index) => {
    const isShared = initials.indexOf(text) !== initials.lastIndexOf(text);
    const ordinal = initials.slice(0, index + 1).filter(other => other === text).length;
    return isShared ? `${text}·${ordinal}` : text;
  });
}
