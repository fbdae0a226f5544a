const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config'),
  inlineRem: 16,
  // Otherwise, loading this file rewrites the tsconfig.json of the working directory.
  disableTypeScriptGeneration: true,
});
