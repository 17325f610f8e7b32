import { compareDates } from './calendarDate';
import type { Bean, Pack } from './documents';

/** A row of the pack picker. `pack` is null for a bean that has none in stock. */
export interface PackOption {
  bean: Bean;
  pack: Pack | null;
}

function compareByRoastDate(first: Pack, second: Pack): number {
  return compareDates(second.roastDate, first.roastDate) || second.createdAt - first.createdAt;
}

/** The packs of `beans`, latest roast first, then the beans without a pack. */
export function listPackOptions(beans: readonly Bean[], packs: readonly Pack[]): PackOption[] {
  const beansById = new Map(beans.map(bean => [bean.id, bean]));
  const stockedBeanIds = new Set(packs.map(pack => pack.beanId));
  const stockedOptions = [...packs].sort(compareByRoastDate).flatMap(pack => {
    const bean = beansById.get(pack.beanId);
    return bean ? [{ bean, pack }] : [];
  });
  const unstockedOptions = beans
    .filter(bean => !stockedBeanIds.has(bean.id))
    .map(bean => ({ bean, pack: null }));
  return [...stockedOptions, ...unstockedOptions];
}
