import { FirebaseAuthError } from 'firebase-admin/auth';
import * as v from 'valibot';

import { emailSchema } from '../../../domain/fieldSchemas';
import { createError } from './errors';
import { auth } from './firebase';

function ignoreMissingUser(error: unknown): undefined {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
    throw error;
  }
}

/** Reads the address from Auth, because an ID token stays valid after its account is deleted. */
export async function requireUserEmail(userId: string): Promise<string> {
  const user = await auth.getUser(userId).catch(ignoreMissingUser);
  const result = v.safeParse(emailSchema, user?.email);
  if (!result.success) {
    throw createError('unauthenticated', `User ${userId} is deleted or has no e-mail address.`);
  }
  return result.output;
}

export async function deleteAuthUser(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}
