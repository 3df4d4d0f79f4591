const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its browser build as a WebAssembly asset.
config.resolver.assetExts.push('wasm');
// The browser's digit recognizer: its model and the model's dictionary.
config.resolver.assetExts.push('onnx', 'txt');

// Babel inlines EXPO_PUBLIC_ values, but Metro's cache key omits them, so a build could keep old ones.
const buildSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = [config.cacheVersion, ...buildSettings.sort()].join();

module.exports = config;
