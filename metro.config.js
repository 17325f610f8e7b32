const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// The emulators write to these directories continuously.
const generatedDirectoryPatterns = ['build', '.dev'].map(name => {
  const escapedPath = path.join(__dirname, name, '/').replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
});

/** The CommonJS build of @hookform/resolvers would add a second copy of react-hook-form. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, generatedDirectoryPatterns].flat(),
    resolveRequest,
  },
});
