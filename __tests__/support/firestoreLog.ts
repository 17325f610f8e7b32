import { setLogLevel } from 'firebase/firestore';
import { createEmitter } from './emitter';

/** How gRPC reports a frame that the emulator interleaved with another. */
const CORRUPT_FRAME_MESSAGE = 'Received message larger than max';

/** Emits when a listen stream of any phone was corrupt; the SDK does not log which. */
export const streamCorruptions = createEmitter<void>();

/** Keeps Firestore's errors, one for each connection that a test cuts, out of the console. */
export function captureFirestoreLog() {
  const logError = console.error;
  setLogLevel('error');
  console.error = (...args) => {
    if (!String(args[0]).includes('@firebase/firestore')) {
      logError(...args);
    } else if (args.join().includes(CORRUPT_FRAME_MESSAGE)) {
      streamCorruptions.emit();
    }
  };
}
