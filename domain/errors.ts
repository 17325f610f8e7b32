/** Codes that a callable returns in `HttpsError.details.code`. */
export const SERVER_ERROR_CODES = [
  'unauthenticated',
  'invalid-data',
  'not-member',
  'not-permitted',
  'not-found',
  'already-in-company',
  'company-has-members',
  'last-owner',
  'recent-sign-in-required',
  'invite-invalid',
  'invite-email-mismatch',
  'already-invited',
  'already-member',
  'invite-limit',
  'resend-too-soon',
  'too-many-code-attempts',
  'bean-in-use',
  'bean-has-others-packs',
  'pack-in-use',
  'pack-code-taken',
  'session-state-changed',
  'participant-limit',
] as const;

export type ServerErrorCode = (typeof SERVER_ERROR_CODES)[number];

export type ErrorCode =
  | ServerErrorCode
  | 'unreachable'
  | 'timeout'
  | 'storage-failed'
  | 'session-deleted'
  | 'session-not-open'
  | 'wrong-credentials'
  | 'wrong-password'
  | 'email-in-use'
  | 'invalid-email'
  | 'weak-password'
  | 'account-disabled'
  | 'too-many-requests'
  | 'unknown';

/** A failure with a `code` that the app translates. `message` is for logs only. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
