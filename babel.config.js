module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod is published with `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
