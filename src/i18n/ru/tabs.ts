import type { RussianSection } from '../translation';

export const tabs: RussianSection<'tabs'> = {
  cuppings: 'Каппинги',
  beans: 'Зерно',
  team: 'Команда',
  settings: 'Настройки',
};
