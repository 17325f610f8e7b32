const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// The emulators write to these directories continuously.
const generatedDirectoryPatterns = ['build', '.dev'].map(name => {
  const escapedPath = path.join(__dirname, name, '/').replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
});

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, generatedDirectoryPatterns].flat() },
});
