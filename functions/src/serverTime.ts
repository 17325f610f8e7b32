import * as v from 'valibot';

import { defineCallable } from './shared/callable';

export const getServerTime = defineCallable('getServerTime', v.null(), async () => ({
  now: Date.now(),
}));
