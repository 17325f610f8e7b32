import { httpsCallable } from 'firebase/functions';

import type { CallableName, CallableRequests, CallableResult } from '../../domain/callables';
import { AppError } from '../../domain/errors';
import type { FirebaseServices } from '../platform/services';
import type { Connection } from './connection';
import { recoverFromFailure } from './failureRecovery';
import { toAppError } from './firebaseErrors';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timeout';

/** Rejects with an `AppError`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequests[Name],
) => Promise<CallableResult<Name>>;

export function createFunctionCaller(
  firebase: FirebaseServices,
  connection: Connection,
): CallFunction {
  return async <Name extends CallableName>(name: Name, request: CallableRequests[Name]) => {
    if (!connection.state.getState().isNetworkConnected) {
      throw new AppError('unreachable', `${name} was called without a network`);
    }
    const callable = httpsCallable<CallableRequests[Name], CallableResult<Name>>(
      firebase.functions,
      name,
      { timeout: REQUEST_TIMEOUT_MS },
    );
    try {
      // The SDK's own timeout starts only after it has an ID token.
      return (await withTimeout(callable(request))).data;
    } catch (cause) {
      const error = toAppError(cause);
      recoverFromFailure(error.code, firebase.auth, connection);
      throw error;
    }
  };
}
