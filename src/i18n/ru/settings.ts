import type { RussianSection } from '../translation';

export const settings: RussianSection<'settings'> = {};
