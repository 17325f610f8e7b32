import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { ServerErrorCode } from '../../../domain/errors';

const STATUS_BY_CODE: Record<ServerErrorCode, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  'invalid-data': 'invalid-argument',
  'not-member': 'permission-denied',
  'not-permitted': 'permission-denied',
  'not-found': 'not-found',
  'already-in-company': 'already-exists',
  'company-has-members': 'failed-precondition',
  'last-owner': 'failed-precondition',
  'recent-sign-in-required': 'failed-precondition',
  'invite-invalid': 'failed-precondition',
  'invite-email-mismatch': 'permission-denied',
  'already-invited': 'already-exists',
  'already-member': 'already-exists',
  'invite-limit': 'resource-exhausted',
  'resend-too-soon': 'resource-exhausted',
  'too-many-code-attempts': 'resource-exhausted',
  'bean-in-use': 'failed-precondition',
  'bean-has-others-packs': 'failed-precondition',
  'pack-in-use': 'failed-precondition',
  'pack-code-taken': 'already-exists',
  'session-state-changed': 'failed-precondition',
  'participant-limit': 'failed-precondition',
};

/** The app translates `details.code`. `message` is for logs only. */
export function createError(code: ServerErrorCode, message: string): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code], message, { code });
}
