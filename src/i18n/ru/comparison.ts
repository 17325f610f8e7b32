import type { RussianSection } from '../translation';

export const comparison: RussianSection<'comparison'> = { formerMember: 'Бывший участник' };
