import type { RussianSection } from '../translation';

export const team: RussianSection<'team'> = {};
