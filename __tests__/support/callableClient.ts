import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { getCurrentPorts } from '../../dev/backend/currentEnvironment';
import { connectEmulators, EMULATOR_OPTIONS } from '../../dev/emulatorConnection';
import type { Credentials } from '../../dev/fixtures/accounts';
import { registerTeardown } from '../../dev/teardown';
import { closeFirebase } from './firebaseClient';

const clientsByUser = new Map();

/** Returns client SDK instances, signed in when `credentials` are given. */
export async function createClient(credentials?: Credentials) {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const firebase = connectEmulators(
    {
      auth: initializeAuth(app, { persistence: inMemoryPersistence }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    },
    getCurrentPorts(),
  );
  registerTeardown(() => closeFirebase(firebase));
  if (credentials) {
    await signInWithEmailAndPassword(firebase.auth, credentials.email, credentials.password);
  }
  return {
    ...firebase,
    /** Resolves with the callable's result, or rejects with a `FunctionsError`. */
    callFunction: async (name: string, request: unknown = {}) =>
      (await httpsCallable(firebase.functions, name)(request)).data,
  };
}

/** Calls through the emulator's HTTP interface. Without `user`, the call is signed out. */
export async function callAs(user, name, data = null) {
  if (!clientsByUser.has(user)) clientsByUser.set(user, createClient(user));
  return (await clientsByUser.get(user)).callFunction(name, data);
}
