const { ios: purposeStrings } = require('./locales/en.json');

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

/**
 * This project's entry point is used only for releases, so an address is never allowed to be http. It may be
 * absent outside a release build, as for `expo prebuild`.
 */
function checkApiUrl({ EXPO_PUBLIC_API_URL: apiUrl = '', NODE_ENV, EAS_BUILD }) {
  const isReleaseBuild = NODE_ENV === 'production' || EAS_BUILD === 'true';
  if ((apiUrl !== '' || isReleaseBuild) && !HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
  }
}

module.exports = function buildConfig({ config }) {
  checkApiUrl(process.env);
  // Without `purposeStrings`, the base Info.plist gets the libraries' generic texts.
  return { ...config, ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...purposeStrings } } };
};
