// Android caps AsyncStorage at 6 MB, which days of unsent work and GPS points can outgrow.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return gradle;
  });
