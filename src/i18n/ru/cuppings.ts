import type { RussianSection } from '../translation';

export const cuppings: RussianSection<'cuppings'> = {
  list: { myTotal: 'мой итог' },
  memberPicker: { search: 'Поиск по имени', noResults: 'Никого не нашли' },
};
