module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // Each test file loads only the modules that its screens use, instead of the whole app.
      // @exodus/bytes detects its platform while it loads, which the tests' set-up relies on.
      exclude: (fileName) => Boolean(fileName?.includes('@exodus')),
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
    {
      test: (fileName) => Boolean(fileName?.includes('onnxruntime-web')),
      plugins: [require.resolve('./scripts/babel-plugin-onnxruntime')],
    },
  ],
};
