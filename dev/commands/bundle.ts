import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { resolvePackageBinary, resolveProjectPath } from '../backend/paths';
import { runCommand, runProcess } from '../backend/processes';

const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function formatSize(filePath: string) {
  return `${path.basename(filePath)} ${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function assertNoDevSources(sourceMapPath: string) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devSources = sources.filter(source => source.startsWith(resolveProjectPath('dev/')));
  if (devSources.length > 0) {
    throw new Error(`The release bundle includes files from dev/: ${devSources.join(', ')}`);
  }
}

/** Uses the options of the Gradle and Xcode release builds, which leave minifying to Hermes. */
async function buildBundle(platform: string, extraArgs: string[] = []) {
  const bundlePath = resolveProjectPath('build', `${platform}.bundle`);
  const bytecodePath = resolveProjectPath('build', `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;
  await runProcess({
    command: resolvePackageBinary('react-native'),
    args: [
      ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--minify', 'false', ...extraArgs],
    ],
  });
  assertNoDevSources(sourceMapPath);
  await runProcess({
    command: HERMESC_PATH,
    args: ['-O', '-output-source-map', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  });
  return `${formatSize(bundlePath)}, ${formatSize(bytecodePath)}`;
}

runCommand(async () => {
  mkdirSync(resolveProjectPath('build'), { recursive: true });
  // Metro's cache is not invalidated by a change to babel.config.js.
  const sizes = [await buildBundle('android', ['--reset-cache']), await buildBundle('ios')];
  console.log(sizes.join('\n'));
});
