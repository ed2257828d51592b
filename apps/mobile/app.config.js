const { join } = require('node:path');
const colors = require('./src/theme/colors.json');

// Absolute, so that the dev project can take this config as it is.
function asset(name) {
  return join(__dirname, 'assets', name);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Ironcue',
  slug: 'ironcue',
  version: '0.1.0',
  scheme: 'ironcue',
  icon: asset('icon.png'),
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.ironcue', supportsTablet: true },
  android: {
    package: 'app.ironcue',
    // Without it, Android 12 and later may delay the end-of-rest notification.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM']
  },
  web: { output: 'single', favicon: asset('icon.png') },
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
    'expo-font',
    'expo-localization',
    ['expo-notifications', { sounds: [asset('rest_over.wav')] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: asset('icon.png'),
        imageWidth: 96,
        backgroundColor: colors.light.page,
        dark: { backgroundColor: colors.dark.page }
      }
    ]
  ],
  experiments: { reactCompiler: true }
};
