import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import type { FirebaseServices } from '../../src/platform/services';

export async function closeFirebase({ auth, firestore }: FirebaseServices) {
  // `terminate` may never resolve when it is called while Auth is restoring the user.
  await auth.authStateReady();
  await terminate(firestore);
  await deleteApp(auth.app);
}
