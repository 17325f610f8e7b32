import type { Auth } from 'firebase/auth';

import type { ErrorCode } from '../../domain/errors';
import { refreshSignIn } from './account';
import type { Connection } from './connection';

/** Renews the ID token or the streams when a request's error `code` suggests that they are stale. */
export function recoverFromFailure(code: ErrorCode, auth: Auth, connection: Connection): void {
  if (code === 'unauthenticated') {
    void refreshSignIn(auth);
  } else if (code === 'timeout' || code === 'unreachable') {
    connection.reconnect();
  }
}
