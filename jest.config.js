const reactNativePreset = require('@react-native/jest-preset');

/** Packages that are published as ES modules, JSX or Flow, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

/** Each project transforms every module anew, so there is one per environment and no more. */
function createProject(name, directories, config) {
  return {
    displayName: name,
    testMatch: directories.map(directory => `<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`),
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.dev/'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    ...config,
  };
}

const nodeConfig = {
  testEnvironment: 'node',
  transform: { '\\.(js|ts|tsx)$': 'babel-jest' },
  setupFiles: ['<rootDir>/__tests__/support/setupEnvironment.ts'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupTeardown.ts'],
};

const reactNativeConfig = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/__tests__/support/reactNativeEnvironment.js',
  resolver: '<rootDir>/__tests__/support/resolver.js',
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  setupFiles: [...nodeConfig.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    ...nodeConfig.setupFilesAfterEnv,
    '<rootDir>/__tests__/support/setupReactNative.ts',
  ],
};

module.exports = {
  testTimeout: 120_000,
  // Workers cannot share a backend. `npm test` starts two, and raises this.
  maxWorkers: 1,
  // A worker's heap grows with each file. At 2 to 3 GB, its exit exceeds Jest's timeout of 500 ms.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('node', ['domain', 'rules', 'functions', 'e2e'], nodeConfig),
    createProject('app', ['client', 'acceptance'], reactNativeConfig),
  ],
};
