const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${serverDirectory}`)].flat();
// A module is evaluated at its first use, so a screen's code and libraries load when it opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
