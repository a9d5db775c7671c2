// expo-task-manager always declares iOS's background fetch mode. The app's only task is location, and an app should not
// declare a mode that it never uses.
const { withInfoPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withInfoPlist(config, (info) => {
    info.modResults.UIBackgroundModes = info.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return info;
  });
