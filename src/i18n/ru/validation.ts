import type { RussianSection } from '../translation';

export const validation: RussianSection<'validation'> = {
  required: 'Заполните это поле',
  tooShort: 'Минимум символов: {{min}}',
  tooLong: 'Максимум символов: {{max}}',
  outOfRange: 'Введите число от {{min}} до {{max}}',
  notNumber: 'Введите число',
  notInteger: 'Введите целое число без запятой и точки',
  invalidEmail: 'Введите адрес вида name@example.com',
  invalidDate: 'Выберите дату',
  futureDate: 'Дата не может быть в будущем',
  exceedsWeight: 'Не может быть больше веса пачки',
  packCodeTaken: 'У этого зерна уже есть пачка с таким номером',
  invalidInviteCode: 'Введите код из 8 символов или вставьте ссылку',
  missingRequiredAttributes: 'Аромат, кислотность и тело оцениваются всегда',
  noSamples: 'Добавьте хотя бы одну пачку',
  tooManySamples: 'Максимум образцов в каппинге: {{max}}',
  tooManyParticipants: 'Максимум капперов в каппинге: {{max}}',
};
