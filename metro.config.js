const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its browser build as a WebAssembly asset.
config.resolver.assetExts.push('wasm');
// The browser's digit recognizer: its model and the model's dictionary.
config.resolver.assetExts.push('onnx', 'txt');

module.exports = config;
