import { createBeanFilter, createPackOptionFilter } from '../../domain/beanSearch';
import { calculateStockByBean } from '../../domain/beanStock';

describe('createBeanFilter', () => {
  const BEANS = [
    { name: 'Tarrazú Honey', originCountry: 'CR', region: '', lot: 'La Pastora' },
    { name: 'Тёмная ночь', originCountry: 'KE', region: 'Nyeri', lot: '' },
  ];
  const getCountryName = code => ({ CR: 'Коста-Рика', KE: 'Кения' })[code];

  test.each([
    ['TARRAZU', 0],
    ['pastora', 0],
    ['темная', 1],
    [' nyeri  кения', 1],
  ])('%j finds the bean at index %i', (query, expectedIndex) => {
    expect(createBeanFilter(getCountryName)(BEANS, query)).toEqual([BEANS[expectedIndex]]);
  });

  test.each(['', 'a'])('%j returns at most `limit` beans', query => {
    const beans = [BEANS[0], { ...BEANS[0] }, { ...BEANS[0] }];
    expect(createBeanFilter(getCountryName)(beans, query, 2)).toHaveLength(2);
  });

  test('reads no bean before the first query, and each bean once afterwards', () => {
    const getCountryNameSpy = jest.fn(getCountryName);
    const filterBeans = createBeanFilter(getCountryNameSpy);
    expect(filterBeans(BEANS, ' ')).toEqual(BEANS);
    expect(getCountryNameSpy).not.toHaveBeenCalled();

    ['t', 'ta', 'tar'].forEach(query => filterBeans(BEANS, query));
    expect(getCountryNameSpy).toHaveBeenCalledTimes(BEANS.length);
  });
});

test('createPackOptionFilter finds a pack by its bean and its ID together', () => {
  const bean = { name: 'Guji', originCountry: 'ET', region: '', lot: '' };
  const options = ['LOT-101', 'LOT-102'].map(packCode => ({ bean, pack: { packCode } }));
  const filterOptions = createPackOptionFilter(() => 'Ethiopia');
  expect(filterOptions(options, 'guji lot-101')).toEqual([options[0]]);
});

test('calculateStockByBean sums the grams and picks the freshest pack that has coffee', () => {
  const packs = [
    { beanId: 'guji', roastDate: '2026-03-01', remainingG: 30 },
    { beanId: 'guji', roastDate: '2026-03-10', remainingG: 120 },
    { beanId: 'guji', roastDate: '2026-03-20', remainingG: 0 },
    { beanId: 'nyeri', roastDate: '2026-03-20', remainingG: 0 },
  ];
  expect([...calculateStockByBean(packs)]).toEqual([
    ['guji', { remainingG: 150, freshestPack: packs[1] }],
  ]);
});
