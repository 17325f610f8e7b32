import { registerTeardown } from '../../../dev/teardown';
import * as functions from '../../../functions/src';
import { firestore } from '../../../functions/src/shared/firebase';

registerTeardown(() => firestore.terminate());

/**
 * Runs a callable in the test's process against the emulators, for conditions that the shared
 * Functions emulator cannot have: other settings, an old sign-in or a failing commit.
 */
export function runInProcess(user, name, data = null, claims = {}) {
  const token = { uid: user.uid, email: user.email, auth_time: Date.now() / 1000, ...claims };
  return functions[name].run({ data, auth: { uid: user.uid, token } });
}
