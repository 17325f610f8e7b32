import type { RussianSection } from '../translation';

export const cuppings: RussianSection<'cuppings'> = {};
