import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import type { FirebaseServices } from '../../src/platform/services';

export async function closeFirebase({ auth, firestore }: FirebaseServices) {
  await terminate(firestore);
  await deleteApp(auth.app);
}
