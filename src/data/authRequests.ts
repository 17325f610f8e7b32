import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';

import { AppError, getErrorCode } from '../../domain/errors';
import { toAppError } from './firebaseErrors';
import { withTimeout } from './timeout';

interface Credentials {
  email: string;
  password: string;
}

/** Applies the request timeout, and rejects with an `AppError`. */
async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await withTimeout(request);
  } catch (error) {
    throw toAppError(error);
  }
}

export function signIn(auth: Auth, { email, password }: Credentials): Promise<void> {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
}

export function registerAccount(auth: Auth, { email, password }: Credentials): Promise<void> {
  return awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password));
}

/** Also resolves for an unknown `email`, so the result does not reveal who has an account. */
export async function sendPasswordReset(auth: Auth, email: string, language: string) {
  auth.languageCode = language;
  try {
    await awaitAuthRequest(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'wrong-credentials') {
      throw error;
    }
  }
}

export async function reauthenticate(auth: Auth, password: string): Promise<void> {
  const user = auth.currentUser;
  if (!user?.email) {
    throw new AppError('unauthenticated', 'auth.currentUser is null or has no email');
  }
  const credential = EmailAuthProvider.credential(user.email, password);
  try {
    await awaitAuthRequest(reauthenticateWithCredential(user, credential));
  } catch (error) {
    throw getErrorCode(error) === 'wrong-credentials' ? new AppError('wrong-password') : error;
  }
}
