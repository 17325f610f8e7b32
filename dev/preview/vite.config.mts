import { defineConfig, type Plugin } from 'vite';
import { type Environment, getPorts, HOST } from '../environments.ts';

// Libraries ship their browser implementations as `.web.*` files.
const BASE_EXTENSIONS = ['.mjs', '.js', '.tsx', '.ts', '.jsx', '.json'];
const extensions = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];

/** Bundled at start-up, because a dependency that Vite discovers later reloads every page. */
const PREBUNDLED_DEPENDENCIES = [
  '@hookform/resolvers/valibot',
  '@react-native-community/slider',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  'papaparse',
  'react-native-svg',
  'valibot',
];

/** A phone reads its bundle from storage, so a launch must not wait for the server to compress it. */
const uncompressedPreview: Plugin = {
  name: 'uncompressed-preview',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

// `mode` names the environment whose emulators the preview connects to.
export default defineConfig(({ command, mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') };
  const address = { host: HOST, port: getPorts(mode as Environment).preview, strictPort: true };
  return {
    root: import.meta.dirname,
    cacheDir: `../../node_modules/.cache/vite/${mode}`,
    clearScreen: false,
    plugins: [uncompressedPreview],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // These have a module per icon or function, and each new import would rebundle the rest.
      exclude: ['lucide-react-native', 'date-fns'],
      include: PREBUNDLED_DEPENDENCIES,
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    // A test must not be reloaded halfway by an edit to the source.
    server: { ...address, hmr: mode === 'dev' },
    preview: address,
    build: { outDir: `../../build/preview/${mode}`, emptyOutDir: true, sourcemap: true },
  };
});
