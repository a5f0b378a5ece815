const { mergeConfig } = require('@react-native/metro-config');
const deviceConfig = require('../../metro.config');

/** The preview's only substitution: React Native's browser implementation. */
const WEB_MODULE_NAMES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/cjs/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  const webContext = {
    ...context,
    preferNativePlatform: false,
    // Not 'module': in @xterm/headless, that field names a file that does not exist.
    mainFields: ['browser', 'main'],
  };
  return context.resolveRequest(webContext, WEB_MODULE_NAMES[moduleName] ?? moduleName, platform);
}

function reportBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

module.exports = mergeConfig(deviceConfig, {
  resolver: { platforms: ['web'], unstable_conditionNames: [], resolveRequest },
  reporter: { update: reportBundlingError },
});
