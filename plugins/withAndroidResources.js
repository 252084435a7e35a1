// Adds the notification icon, and backup rules that keep the recipe database.
const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withResourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      await cp(path.join(__dirname, 'android-res'), resourceDirectory, { recursive: true });
      await cp(
        path.join(__dirname, '../assets/notification-icon.png'),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAndroidResources(config) {
  return withBackupRules(withResourceFiles(config));
};
