const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size limit on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== PROPERTY_KEY);
    gradleConfig.modResults = [
      ...otherProperties,
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ];
    return gradleConfig;
  });
};
