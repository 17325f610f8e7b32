import type { RussianSection } from '../translation';

export const beans: RussianSection<'beans'> = {};
