import { build, context } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

/** Bundles everything except `manifest.dependencies`, which a deployment installs. */
const options = {
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: `node${manifest.engines.node}`,
  external: Object.keys(manifest.dependencies),
};

if (process.argv.includes('--watch')) {
  await (await context(options)).watch();
} else {
  await build(options);
}
