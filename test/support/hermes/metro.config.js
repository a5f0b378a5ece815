const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../../metro.config');

/** The app's config, without React Native's startup code, which needs native modules. */
module.exports = mergeConfig(appConfig, {
  resolver: { extraNodeModules: { 'hermes-entry': process.env.HERMES_ENTRY_PATH } },
  transformer: { unstable_allowRequireContext: true },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
});
