import type { RussianSection } from '../translation';

export const session: RussianSection<'session'> = {};
