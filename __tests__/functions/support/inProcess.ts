import { buildCallableRequest } from '../../../dev/backend/callableRequest';
import { registerTeardown } from '../../../dev/teardown';
import * as functions from '../../../functions/src';
import { firestore } from '../../../functions/src/shared/firebase';

registerTeardown(() => firestore.terminate());

/**
 * Runs a callable in the test's process against the emulators, for conditions that the shared
 * Functions emulator cannot have: other settings, an old sign-in or a failing commit.
 */
export function runInProcess(user, name, data = null, claims = {}) {
  return functions[name].run(buildCallableRequest(user, data, claims));
}
