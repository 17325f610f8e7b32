import type { Services } from '../platform/services';
import { createRequiredContext } from './requiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
