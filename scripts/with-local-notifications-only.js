const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const MAVEN_PERMISSIONS = require('./permissions/maven-permissions.json');

// expo-notifications bundles Firebase Cloud Messaging and ShortcutBadger. The app uses neither.
const UNUSED_PERMISSIONS = [
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  ...MAVEN_PERMISSIONS['me.leolin:ShortcutBadger'],
];

/** A config plugin. List it before expo-notifications, because mods run in reverse order. */
module.exports = function withLocalNotificationsOnly(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(configWithoutPush, UNUSED_PERMISSIONS);
};
