const { join } = require('node:path');
const withHealthRationale = require('./plugins/with-health-rationale');
const colors = require('./src/theme/colors.json');
const { withWatch } = require('./watch.config');

// Raised for every upload to a store.
const BUILD = 1;

// Both systems verify a link's host over HTTPS on its usual port, and no other way.
const linkHost = process.env.EXPO_PUBLIC_API_URL?.toLowerCase().match(
  /^https:\/\/([^/:]+)\/?$/
)?.[1];

// Absolute, so that the dev project can take this config as it is.
function asset(name) {
  return join(__dirname, 'assets', name);
}

module.exports = withWatch({
  name: 'Ironcue',
  slug: 'ironcue',
  version: '0.1.0',
  scheme: 'ironcue',
  icon: asset('icon.png'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.ironcue',
    buildNumber: String(BUILD),
    supportsTablet: true,
    associatedDomains: linkHost && [`applinks:${linkHost}`]
  },
  android: {
    package: 'app.ironcue',
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon.png'),
      backgroundColor: colors.dark.ember
    },
    permissions: [
      // Without it, Android 12 and later may delay the end-of-rest notification.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE'
    ],
    // Expo's defaults. Files pass through the system's picker and the app's cache.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE'
    ],
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host: linkHost, pathPrefix: '/app/join/' }
      }
    ]
  },
  web: { output: 'single', favicon: asset('favicon.png') },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false
      }
    ],
    'expo-background-task',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'expo-font',
    'expo-localization',
    [
      'expo-notifications',
      {
        icon: asset('notification-icon.png'),
        color: colors.light.ember,
        sounds: [asset('rest_over.wav')]
      }
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: asset('splash.png'),
        imageWidth: 96,
        backgroundColor: colors.light.page,
        dark: { backgroundColor: colors.dark.page }
      }
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // Readings go on while the iPhone is locked between sets.
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Ironcue connects to your heart-rate monitor to show and record your heart rate during a workout.'
      }
    ],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Ironcue reads workouts from your other apps, with their heart rate, to show them in your training history.',
        healthUpdatePermission:
          'Ironcue saves the workouts that you finish, with their heart rate, to Apple Health.'
      }
    ],
    'react-native-health-connect',
    withHealthRationale
  ],
  experiments: { reactCompiler: true }
});
