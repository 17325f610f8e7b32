import { listPackOptions } from '../../domain/packOptions';

test('the options are sorted by latest roast, with beans that have no pack last', () => {
  const packs = [
    { id: 'old', beanId: 'bean', createdAt: 2, roastDate: '2026-01-10' },
    { id: 'fresh', beanId: 'bean', createdAt: 1, roastDate: '2026-01-11' },
  ];
  const options = listPackOptions([{ id: 'unstocked' }, { id: 'bean' }], packs);
  expect(options.map(({ bean, pack }) => (pack ?? bean).id)).toEqual(['fresh', 'old', 'unstocked']);
});
