import type { RussianSection } from '../translation';

export const sync: RussianSection<'sync'> = {};
