import type { RussianSection } from '../translation';

export const sync: RussianSection<'sync'> = {
  offline: 'Нет связи',
  syncing: 'Идёт отправка',
  view: 'Открыть',
  waitingCount_one: '{{count}} изменение сохранено на телефоне',
  waitingCount_few: '{{count}} изменения сохранены на телефоне',
  waitingCount_many: '{{count}} изменений сохранено на телефоне',
  waitingCount_other: '{{count}} изменения сохранено на телефоне',
  refusedCount_one: '{{count}} изменение не отправлено',
  refusedCount_few: '{{count}} изменения не отправлены',
  refusedCount_many: '{{count}} изменений не отправлено',
  refusedCount_other: '{{count}} изменения не отправлено',
  writeError: {
    title: 'Не удалось сохранить на телефоне',
    message: 'Освободите место и не закрывайте приложение, пока всё не отправится.',
  },
  readError: {
    title: 'Не удалось прочитать сохранённое изменение',
    message: 'Проверьте свои последние оценки.',
  },
};
