import { resolvePackageBinary } from '../backend/paths';
import { runCommand, runProcess } from '../backend/processes';
import { startEnvironment } from '../backend/servers';
import { findChromium } from '../chromium/browser';

runCommand(async () => {
  findChromium();
  await startEnvironment('test-run');
  await runProcess({
    command: resolvePackageBinary('jest'),
    args: process.argv.slice(2),
    env: { CUPMARK_ENVIRONMENT: 'test-run' },
  });
});
