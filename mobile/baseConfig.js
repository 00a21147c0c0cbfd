const { version } = require('./package.json');

const APPLICATION_ID = 'ng.pastwise.app';
const BRAND_COLOR = '#2748C8';

// Libraries and the template declare these. Two of theirs must stay: expo-image-picker's camera
// needs WRITE_EXTERNAL_STORAGE before Android 10, and expo-screen-capture uses
// DETECT_SCREEN_CAPTURE at start-up from Android 14.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The Expo configuration that the release app and the dev client share. */
module.exports = {
  name: 'Pastwise',
  slug: 'pastwise',
  scheme: 'pastwise',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: require.resolve('./assets/icon.png'),
  primaryColor: BRAND_COLOR,
  backgroundColor: '#F4F5FA',
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/adaptive-icon.png'),
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pastwise uses the camera to photograph the pages you upload.',
        photosPermission: 'Pastwise uses the photos you choose as the pages of your upload.',
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          // Compresses the native libraries, which makes the direct-install APK smaller.
          useLegacyPackaging: true,
          // React Native and react-native-pdf both ship this library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
  ],
};
