import { createBeanFilter, createPackOptionFilter } from '../../domain/beanSearch';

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

  test('reads no bean before the first query', () => {
    const getCountryNameSpy = jest.fn(getCountryName);
    expect(createBeanFilter(getCountryNameSpy)(BEANS, ' ')).toEqual(BEANS);
    expect(getCountryNameSpy).not.toHaveBeenCalled();
  });

  test('reads each bean once across queries', () => {
    const getCountryNameSpy = jest.fn(getCountryName);
    const filterBeans = createBeanFilter(getCountryNameSpy);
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
