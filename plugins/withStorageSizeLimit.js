const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const SIZE_LIMIT_MB = 2048;

/** Raises Android's AsyncStorage limit from 6 MB, which a few long trips would fill. */
module.exports = function withStorageSizeLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(SIZE_LIMIT_MB) },
    ];
    return gradleConfig;
  });
};
