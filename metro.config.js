const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default config, with the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
