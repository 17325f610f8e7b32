import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { AppError, SERVER_ERROR_CODES, type ErrorCode } from '../../domain/errors';

/** Firestore's codes have no prefix; a callable's `functions/` prefix is removed before the lookup. */
const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-mismatch': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-email': 'invalid-email',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/too-many-requests': 'too-many-requests',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'timeout',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'not-permitted',
  'invalid-argument': 'invalid-data',
  'resource-exhausted': 'too-many-requests',
  'deadline-exceeded': 'timeout',
  unavailable: 'unreachable',
  // A callable reports a lost connection as `internal`.
  internal: 'unreachable',
};

function getServerErrorCode(error: FirebaseError): ErrorCode | undefined {
  const details =
    error instanceof FunctionsError ? (error.details as { code?: string } | undefined) : undefined;
  return SERVER_ERROR_CODES.find(code => code === details?.code);
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (error instanceof FirebaseError) {
    const code = getServerErrorCode(error) ?? ERROR_CODES[error.code.replace('functions/', '')];
    return new AppError(code ?? 'unknown', `${error.code}: ${error.message}`);
  }
  return new AppError('unknown', String(error));
}

/** Whether the server answered and declined, as opposed to a request whose outcome is unknown. */
export function isRefusal(code: ErrorCode): boolean {
  return code !== 'unreachable' && code !== 'timeout' && code !== 'unknown';
}
