const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // For the folder of languages.
  transformer: { unstable_allowRequireContext: true },
});
