const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares background fetch, which the app never uses and App Review questions. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
