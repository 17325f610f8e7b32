import type { RussianSection } from '../translation';

export const descriptors: RussianSection<'descriptors'> = {};
