import type { RussianSection } from '../translation';

export const common: RussianSection<'common'> = {
  appName: 'Cupmark',
  add: 'Добавить',
  back: 'Назад',
  cancel: 'Отмена',
  clearSearch: 'Очистить поиск',
  close: 'Закрыть',
  create: 'Создать',
  delete: 'Удалить',
  done: 'Готово',
  edit: 'Изменить',
  save: 'Сохранить',
  retry: 'Повторить',
  loading: 'Загрузка',
  moreActions: 'Другие действия',
  needsConnection: 'Нужно подключение',
  showPassword: 'Показать пароль',
  hidePassword: 'Скрыть пароль',
  today: 'Сегодня',
  gramUnit: 'г',
  discard: {
    title: 'Выйти без сохранения?',
    message: 'Введённые данные будут потеряны.',
    confirm: 'Не сохранять',
    cancel: 'Остаться',
  },
  fallback: {
    unavailable: {
      title: 'Нет подключения',
      message: 'Этих данных ещё нет на телефоне. Они загрузятся, когда появится связь.',
    },
    denied: {
      title: 'Нет доступа',
      message: 'Эти данные удалены или закрыты для вас. Обратитесь к шефу или владельцу.',
    },
    error: {
      title: 'Не удалось загрузить',
      message: 'При загрузке произошла ошибка. Попробуйте ещё раз.',
    },
  },
  crash: {
    title: 'Что-то пошло не так',
    message: 'Всё, что вы сохранили, осталось на месте.',
    action: 'На главный экран',
  },
};
