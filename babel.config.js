module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Each test file loads only the modules that its screens use, instead of the whole app.
    test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  },
  overrides: [
    {
      test: (fileName) => Boolean(fileName?.includes('onnxruntime-web')),
      plugins: [require.resolve('./scripts/babel-plugin-onnxruntime')],
    },
  ],
};
