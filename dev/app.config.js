const { expo: appConfig } = require('frontend/app.json');

// Icons, the splash screen and config plugins apply to native builds only, which are made from frontend/.
const { name, slug, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
