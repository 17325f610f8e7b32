import type { RussianSection } from '../translation';

export const auth: RussianSection<'auth'> = {};
