import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall, type CallableOptions } from 'firebase-functions/https';
import * as z from 'zod/mini';

import type { CallableName, CallableRequests, CallableResult } from '../../../domain/callables';
import { createError } from './errors';

/** Excludes `/`, `.` and a leading `_`, which have a meaning in document and field paths. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

type HandlerResult<Name extends CallableName> =
  CallableResult<Name> extends null ? void : CallableResult<Name>;

/** Defines a callable whose `handler` runs only for a signed-in caller and valid data. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  schema: z.ZodMiniType<CallableRequests[Name]>,
  handler: (data: CallableRequests[Name], caller: DecodedIdToken) => Promise<HandlerResult<Name>>,
  options: CallableOptions = {},
) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw createError('unauthenticated', `${name} requires an ID token.`);
    }
    const result = schema.safeParse(data);
    if (!result.success) {
      const paths = result.error.issues.map(issue => ['data', ...issue.path].join('.'));
      throw createError('invalid-data', `${name} received invalid ${paths.join(', ')}.`);
    }
    return (await handler(result.data, auth.token)) ?? null;
  });
}
