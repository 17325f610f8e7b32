import type { AddressInfo } from 'node:net';
import { resolveProjectPath } from '../backend/paths';
import { formatUrl } from '../environments';
import { registerTeardown } from '../teardown';

/** Serves a production build of the preview that supports a font scale, and returns its URL. */
export async function serveScreenshotBuild(): Promise<string> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: resolveProjectPath('dev/preview/vite.config.mts'),
    mode: 'test-backend',
    logLevel: 'error' as const,
    resolve: { alias: { 'react-native': resolveProjectPath('dev/screenshots/scaledText.jsx') } },
    build: { outDir: resolveProjectPath('build/preview/screenshots'), sourcemap: false },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  registerTeardown(() => server.close());
  return formatUrl((server.httpServer.address() as AddressInfo).port);
}
