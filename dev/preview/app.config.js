const { name, slug, version, userInterfaceStyle, experiments } =
  require('@parciometro/mobile/app.json').expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../apps/mobile/assets/splash-icon.png' },
};
