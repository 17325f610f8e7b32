import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall, type CallableOptions } from 'firebase-functions/https';
import * as v from 'valibot';

import type { CallableName, CallableRequests, CallableResult } from '../../../domain/callables';
import { createError } from './errors';

/** Excludes `/`, `.` and a leading `_`, which have a meaning in document and field paths. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/));

type HandlerResult<Name extends CallableName> =
  CallableResult<Name> extends null ? void : CallableResult<Name>;

/** Defines a callable whose `handler` runs only for a signed-in caller and valid data. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  schema: v.GenericSchema<unknown, CallableRequests[Name]>,
  handler: (data: CallableRequests[Name], caller: DecodedIdToken) => Promise<HandlerResult<Name>>,
  options: CallableOptions = {},
) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw createError('unauthenticated', `${name} requires an ID token.`);
    }
    const result = v.safeParse(schema, data, { abortPipeEarly: true });
    if (!result.success) {
      const paths = result.issues.map(({ path = [] }) =>
        ['data', ...path.map(({ key }) => key)].join('.'),
      );
      throw createError('invalid-data', `${name} received invalid ${paths.join(', ')}.`);
    }
    return (await handler(result.output, auth.token)) ?? null;
  });
}
