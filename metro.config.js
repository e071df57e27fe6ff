const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // Equal to the browser's rem, so the preview has the phone's dimensions.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
