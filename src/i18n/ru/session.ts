import type { RussianSection } from '../translation';

export const session: RussianSection<'session'> = {
  sampleNumber: 'Образец {{number}}',
  marks: {
    nonUniform: 'Неоднородные',
    unclean: 'Нечистые',
    notSweet: 'Несладкие',
    tainted: 'С лёгким дефектом',
    faulty: 'С сильным дефектом',
    defective: 'Дефектные',
  },
  defectTypes: { moldy: 'Плесень', phenolic: 'Фенол', potato: 'Картофель' },
};
