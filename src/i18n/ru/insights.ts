import type { RussianSection } from '../translation';

export const insights: RussianSection<'insights'> = {};
