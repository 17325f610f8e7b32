import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../backend/paths';
import { isPortListening } from '../backend/prerequisites';
import { runCommand } from '../backend/processes';
import { startEnvironment } from '../backend/servers';
import { findChromium } from '../chromium/browser';
import { getPorts } from '../environments';
import { OUTPUT_DIRECTORY, runScenario, VARIANTS } from '../screenshots/runScenario';
import type { Scenario } from '../screenshots/scenario';
import { serveScreenshotBuild } from '../screenshots/screenshotBuild';
import { runTeardowns } from '../teardown';

const SCENARIO_DIRECTORY = resolveProjectPath('dev/screenshots/scenarios');

/** `selector` is `<file>` or `<file>:<export>`. */
async function loadScenarios(selector: string) {
  const [fileName = '', exportName] = selector.split(':');
  const exports: Record<string, unknown> = await import(
    path.join(SCENARIO_DIRECTORY, `${fileName}.ts`)
  );
  const scenarios = Object.entries(exports)
    .filter(([name, value]) => typeof value === 'function' && (exportName ?? name) === name)
    .map(([name, scenario]) => ({ fileName, name, scenario: scenario as Scenario }));
  if (scenarios.length === 0) throw new Error(`No scenario matches "${selector}".`);
  return scenarios;
}

function listScenarioFiles() {
  return readdirSync(SCENARIO_DIRECTORY).map(fileName => path.basename(fileName, '.ts'));
}

runCommand(async () => {
  findChromium();
  const args = process.argv.slice(2);
  const isWholeRun = args.length === 0;
  const selectors = isWholeRun ? listScenarioFiles() : args;
  const scenarios = (await Promise.all(selectors.map(loadScenarios))).flat();
  if (!(await isPortListening(getPorts('test-backend').firestore))) {
    await startEnvironment('test-backend');
  }

  const previewUrl = await serveScreenshotBuild();
  if (isWholeRun) rmSync(resolveProjectPath(OUTPUT_DIRECTORY), { recursive: true, force: true });

  const failures: string[] = [];
  for (const { fileName, name, scenario } of scenarios) {
    const runs = VARIANTS.map(variant =>
      runScenario(fileName, scenario, variant, previewUrl).catch(error => {
        console.error(error);
        failures.push(`${fileName}:${name} (${variant.language})`);
      }),
    );
    await Promise.all(runs);
  }
  await runTeardowns();
  if (failures.length > 0) throw new Error(`Failed scenarios: ${failures.join(', ')}`);
});
