import { resolvePackageBinary } from '../backend/paths';
import { runCommand, runProcess } from '../backend/processes';
import { startEnvironment } from '../backend/servers';
import { findChromium } from '../chromium/browser';
import { TEST_WORKER_ENVIRONMENTS } from '../environments';

runCommand(async () => {
  findChromium();
  await Promise.all(TEST_WORKER_ENVIRONMENTS.map(startEnvironment));
  await runProcess({
    command: resolvePackageBinary('jest'),
    args: [`--maxWorkers=${TEST_WORKER_ENVIRONMENTS.length}`, ...process.argv.slice(2)],
    env: { CUPMARK_WORKER_ENVIRONMENTS: TEST_WORKER_ENVIRONMENTS.join() },
  });
});
