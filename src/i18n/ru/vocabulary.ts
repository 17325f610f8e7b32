import type { RussianSection } from '../translation';

export const roles: RussianSection<'roles'> = {
  owner: 'Владелец',
  chief: 'Шеф',
  barista: 'Бариста',
};

export const statuses: RussianSection<'statuses'> = {
  draft: 'Черновик',
  open: 'Открыт',
  revealed: 'Результаты',
  closed: 'Закрыт',
};

export const processes: RussianSection<'processes'> = {
  washed: 'Мытая',
  natural: 'Натуральная',
  honey: 'Хани',
  anaerobic: 'Анаэробная',
  other: 'Другая',
};

export const roasts: RussianSection<'roasts'> = {
  light: 'Светлая',
  'medium-light': 'Средне-светлая',
  medium: 'Средняя',
  'medium-dark': 'Средне-тёмная',
  dark: 'Тёмная',
};

export const attributes: RussianSection<'attributes'> = {
  fragrance: 'Сухой аромат',
  aroma: 'Аромат',
  flavor: 'Вкус',
  aftertaste: 'Послевкусие',
  acidity: 'Кислотность',
  body: 'Тело',
  balance: 'Баланс',
  sweetness: 'Сладость',
  mouthfeel: 'Тактильность',
  overall: 'Общее впечатление',
  uniformity: 'Однородность',
  cleanCup: 'Чистота чашки',
};

export const forms: RussianSection<'forms'> = {
  standard: 'Стандартная',
  sca2004: 'SCA 2004',
  cva: 'SCA CVA',
  outOf: 'из {{max}}',
};

export const packAge: RussianSection<'packAge'> = {
  resting: 'отдыхает',
  aged: 'давняя обжарка',
};

export const counts: RussianSection<'counts'> = {
  days_one: '{{count}} день',
  days_few: '{{count}} дня',
  days_many: '{{count}} дней',
  days_other: '{{count}} дня',
  beans_one: '{{count}} сорт',
  beans_few: '{{count}} сорта',
  beans_many: '{{count}} сортов',
  beans_other: '{{count}} сорта',
  packs_one: '{{count}} пачка',
  packs_few: '{{count}} пачки',
  packs_many: '{{count}} пачек',
  packs_other: '{{count}} пачки',
  samples_one: '{{count}} образец',
  samples_few: '{{count}} образца',
  samples_many: '{{count}} образцов',
  samples_other: '{{count}} образца',
  cuppers_one: '{{count}} каппер',
  cuppers_few: '{{count}} каппера',
  cuppers_many: '{{count}} капперов',
  cuppers_other: '{{count}} каппера',
  cuppings_one: '{{count}} каппинг',
  cuppings_few: '{{count}} каппинга',
  cuppings_many: '{{count}} каппингов',
  cuppings_other: '{{count}} каппинга',
  cups_one: '{{count}} чашка',
  cups_few: '{{count}} чашки',
  cups_many: '{{count}} чашек',
  cups_other: '{{count}} чашки',
  members_one: '{{count}} участник',
  members_few: '{{count}} участника',
  members_many: '{{count}} участников',
  members_other: '{{count}} участника',
};
