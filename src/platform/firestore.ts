import type { FirebaseApp } from 'firebase/app';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

/**
 * The app has its own cache, so the SDK releases a document once no query holds it. The default
 * LRU collector would keep every page of an export in memory.
 */
export function createFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}
