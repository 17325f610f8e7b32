import type { RussianSection } from '../translation';

export const exportsSection: RussianSection<'exports'> = {};
