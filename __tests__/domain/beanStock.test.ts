import { calculateStockByBean } from '../../domain/beanStock';

const PACKS = [
  { beanId: 'guji', roastDate: '2026-03-01', remainingG: 30 },
  { beanId: 'guji', roastDate: '2026-03-10', remainingG: 120 },
  { beanId: 'guji', roastDate: '2026-03-20', remainingG: 0 },
  { beanId: 'nyeri', roastDate: '2026-03-20', remainingG: 0 },
];

test("the stock is the sum of the remaining grams of a bean's packs", () => {
  expect(calculateStockByBean(PACKS).get('guji').remainingG).toBe(150);
});

test('the freshest pack is the latest roast that is not empty', () => {
  expect(calculateStockByBean(PACKS).get('guji').freshestPack).toEqual(PACKS[1]);
});

test('a bean with only empty packs has no entry', () => {
  expect([...calculateStockByBean(PACKS).keys()]).toEqual(['guji']);
});
