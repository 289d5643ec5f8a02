const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(appRoot, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
