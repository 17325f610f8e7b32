import { randomUUID } from 'node:crypto';
import { generateCredentials } from '../../../dev/fixtures/accounts';
import { callAs } from '../../support/callableClient';

/** Resolves with 'ok', or with the `ServerErrorCode` that `call` rejects with. */
export async function getOutcome(call) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (!error.details?.code) throw error;
    return error.details.code;
  }
}

export function getCallOutcome(user, name, data) {
  return getOutcome(callAs(user, name, data));
}

export function buildInviteRequest(overrides = {}) {
  const { email } = generateCredentials();
  return { inviteId: randomUUID(), email, role: 'barista', language: 'en', ...overrides };
}

/** Resolves with the request's fields and the callable's result. */
export async function createInvite(owner, overrides) {
  const request = buildInviteRequest(overrides);
  return { ...request, ...(await callAs(owner, 'createInvite', request)) };
}
