import { PROJECT_ID } from '../../dev/environments';
import { closePhones } from '../../dev/openPhones';
import { runTeardowns } from '../../dev/teardown';

async function clearFirestore() {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${database}/documents`;
  await fetch(url, { method: 'DELETE' });
}

afterEach(closePhones);
afterAll(async () => {
  await runTeardowns();
  // The emulator scans a whole collection for each query, so stale documents would slow later files.
  if (process.env.CUPMARK_WORKER_ENVIRONMENTS) await clearFirestore();
});
