const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (config) => {
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function addColorToTheme(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Sets the color of Android's date and time pickers and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorAction(light)],
    [withAndroidColorsNight, createColorAction(dark)],
    [withAndroidStyles, addColorToTheme],
  ]);
};
