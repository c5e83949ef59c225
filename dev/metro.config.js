const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = appConfig.resolver.blockList;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// expo-sqlite and the barcode reader run as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
