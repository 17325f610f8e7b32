import * as z from 'zod/mini';

import { defineCallable } from './shared/callable';

export const getServerTime = defineCallable('getServerTime', z.null(), async () => ({
  now: Date.now(),
}));
