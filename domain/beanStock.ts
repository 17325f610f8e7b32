import type { Pack } from './documents';

export interface BeanStock {
  remainingG: number;
  /** The most recently roasted pack that still has coffee. */
  freshestPack: Pack;
}

/** By bean id. A bean whose packs are all empty has no entry. */
export function calculateStockByBean(packs: readonly Pack[]): ReadonlyMap<string, BeanStock> {
  const stockByBean = new Map<string, BeanStock>();
  for (const pack of packs.filter(({ remainingG }) => remainingG > 0)) {
    const stock = stockByBean.get(pack.beanId) ?? { remainingG: 0, freshestPack: pack };
    stockByBean.set(pack.beanId, {
      remainingG: stock.remainingG + pack.remainingG,
      freshestPack: pack.roastDate > stock.freshestPack.roastDate ? pack : stock.freshestPack,
    });
  }
  return stockByBean;
}

/** Moves empty packs to the end and keeps the order otherwise. */
export function sortPacksByStock(packs: readonly Pack[]): Pack[] {
  return [
    ...packs.filter(pack => pack.remainingG > 0),
    ...packs.filter(pack => pack.remainingG === 0),
  ];
}
