const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = 'assets/notification-icon.png';
const RESOURCE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Notifee has no config plugin, and finds its `smallIcon` among the Android drawables. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, SOURCE_PATH),
        path.join(platformProjectRoot, RESOURCE_PATH),
      );
      return modConfig;
    },
  ]);
};
