const path = require('node:path');

const { ios: permissionTexts } = require('./assets/locales/en.json');
const { version } = require('./package.json');
const withoutMlKitMetrics = require('./scripts/without-ml-kit-metrics');

const APP_ID = 'app.meterreadingtracker';
const ICON_BACKGROUND = '#20252c';

/** The dev entry point shares this config, so asset paths are relative to `projectRoot`. */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  const cameraOptions = {
    cameraPermission: permissionTexts.NSCameraUsageDescription,
    microphonePermission: false,
  };
  const faceIdOptions = { faceIDPermission: permissionTexts.NSFaceIDUsageDescription };
  return {
    name: 'Meter Reading Tracker',
    slug: 'meter-reading-tracker',
    scheme: 'meterreadingtracker',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: { de: resolveAsset('locales/de.json'), en: resolveAsset('locales/en.json') },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
      package: APP_ID,
      // The app makes its own encrypted backups. A system backup would copy readings in the clear.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('icon-foreground.png'),
        backgroundColor: ICON_BACKGROUND,
      },
      // Libraries request these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    web: { output: 'single', favicon: resolveAsset('icon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('icon-foreground.png'),
          imageWidth: 240,
          backgroundColor: ICON_BACKGROUND,
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        { ...cameraOptions, photosPermission: permissionTexts.NSPhotoLibraryUsageDescription },
      ],
      ['expo-local-authentication', faceIdOptions],
      require.resolve('./scripts/with-local-notifications-only'),
      ['expo-notifications', { icon: resolveAsset('icon-notification.png') }],
      ['expo-secure-store', { ...faceIdOptions, configureAndroidBackup: false }],
      'expo-sqlite',
      withoutMlKitMetrics,
      '@react-native-community/datetimepicker',
    ],
  };
};
