import type { RussianSection } from '../translation';

export const insights: RussianSection<'insights'> = {
  panelAligned: 'Команда оценивает согласованно',
  panelRange: 'Отклонения не больше {{points}} балла',
  method: 'Полоса показывает, насколько оценки каппера в среднем выше или ниже, чем у остальных.',
  otherCuppers: 'Среднее остальных',
  difference: {
    above: 'Оценивает на {{points}} балла выше остальных.',
    below: 'Оценивает на {{points}} балла ниже остальных.',
    aligned: 'Оценивает так же, как остальные.',
  },
  noSharedSamples: 'Нет общих образцов с другими капперами.',
  largestDifference: 'Главное расхождение — {{attribute}} ({{difference}}).',
  repeatSpread: 'Оценки одной и той же пачки разошлись на {{points}} балла.',
  identicalRepeats: 'Оценки одной и той же пачки совпали.',
  fewSamples: {
    title: 'Для выводов мало образцов',
    message: 'Нужно хотя бы {{minimum}} — из тех, что оценил кто-то ещё.',
  },
  openHint: 'Открывает калибровку',
  noData: 'Пока мало оценок',
  noSessionData: 'Калибровка появится, когда два каппера оценят один и тот же образец.',
  noMemberData:
    'Калибровка появится, когда откроют результаты общего каппинга, где те же образцы оценил кто-то ещё.',
  period: 'до {{limit}} последних каппингов с результатами',
  tiles: {
    difference: 'Отклонение',
    samples_one: 'Образец',
    samples_few: 'Образца',
    samples_many: 'Образцов',
    samples_other: 'Образца',
    repeatSpread: 'Разброс повторов',
  },
  private: {
    title: 'Калибровка скрыта',
    message: 'Её видят только сам участник, шефы и владельцы.',
  },
  memberLeft: {
    title: 'Больше не в команде',
    message: 'Этот участник вышел из компании или был удалён.',
  },
};
