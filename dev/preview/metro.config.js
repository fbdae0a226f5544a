const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// By default Metro sees only the npm workspaces.
config.watchFolders.push(path.join(__dirname, '../stand-ins'));

module.exports = withNativeWind(config, {
  input: require.resolve('@parciometro/mobile/global.css'),
  configPath: require.resolve('./tailwind.config'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
