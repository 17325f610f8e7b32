import type { CallableRequest } from 'firebase-functions/https';
import type { Account } from '../fixtures/accounts';

/** The argument of a callable's `run`, from a user who has just signed in unless `claims` differ. */
export function buildCallableRequest({ uid, email }: Account, data: unknown, claims = {}) {
  const token = { uid, email, auth_time: Date.now() / 1000, ...claims };
  return { data, auth: { uid, token } } as CallableRequest;
}
