// Generates the native projects without and with the watch, and fails if they
// lack what a phone would need. It compiles nothing.
import {
  withNativeProjects,
  type NativeProjects
} from '@dev/prebuild/projects';
import { deepEqual, equal, match } from 'node:assert/strict';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ACTIVITY = 'android/app/src/main/java/app/ironcue/MainActivity.kt';
const LAUNCHER_ICON =
  'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml';
const INFO = 'ios/Ironcue/Info.plist';
const XCODE_PROJECT = 'ios/Ironcue.xcodeproj/project.pbxproj';
const HEALTH_KIT = '../../node_modules/react-native-health';
const WATCH_LIBRARY = 'react-native-watch-connectivity';

/** The whole list, so that a plugin cannot add one unnoticed. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE'
];

const USAGES = ['BluetoothAlways', 'HealthShare', 'HealthUpdate'];

function holds(whole: string | string[], parts: string[], wanted = true): void {
  for (const part of parts) {
    equal(
      whole.includes(part),
      wanted,
      `${part} should ${wanted ? '' : 'not '}be there.`
    );
  }
}

function checkAndroid({ read, linked }: NativeProjects, watch: boolean): void {
  const manifest = read(MANIFEST);
  const asked = manifest.matchAll(
    /<uses-permission\S* android:name="(?:android\.permission\.)?(.+?)"/g
  );
  const libraries = linked('android');

  deepEqual([...asked].map(([, name]) => name).sort(), PERMISSIONS);
  holds(manifest, [
    'BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"',
    'ACCESS_COARSE_LOCATION" android:maxSdkVersion="30"',
    'ACCESS_FINE_LOCATION" android:maxSdkVersion="30"',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'android:scheme="ironcue"',
    '@drawable/notification_icon'
  ]);
  holds(read(LAUNCHER_ICON), ['<foreground', '<monochrome']);
  holds(read(ACTIVITY), ['ironcue://app/privacy']);
  holds(read('android/gradle.properties'), ['android.minSdkVersion=26']);
  holds(libraries, ['react-native-ble-plx', 'react-native-health-connect']);
  holds(libraries, [WATCH_LIBRARY], false);
  holds(read('android/settings.gradle'), ['watch/modules'], watch);
}

function checkIos({ read, linked }: NativeProjects, watch: boolean): void {
  const libraries = linked('ios');

  for (const usage of USAGES) {
    // The plugins' own sentences begin with "Allow" and give no reason.
    match(
      read(INFO),
      new RegExp(`<key>NS${usage}UsageDescription</key>\\s*<string>Ironcue `)
    );
  }

  holds(read(INFO), [
    '<string>bluetooth-central</string>',
    '<string>ironcue</string>'
  ]);
  match(
    read('ios/Ironcue/Ironcue.entitlements'),
    /<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/
  );
  holds(libraries, ['react-native-ble-plx', 'react-native-health']);
  holds(
    read(`${HEALTH_KIT}/RCTAppleHealthKit/RCTAppleHealthKit.m`),
    ['setBridge:'],
    false
  );
  holds(libraries, [WATCH_LIBRARY], watch);
  holds(read(XCODE_PROJECT), ['IroncueWatch', 'Embed Watch Content'], watch);
}

for (const watch of [false, true]) {
  const settings = { IRONCUE_WATCH: watch ? '1' : '' };

  withNativeProjects('apps/mobile', settings, projects => {
    checkAndroid(projects, watch);
    checkIos(projects, watch);
    console.log(`iOS and Android, ${watch ? 'with' : 'without'} the watch: ok`);
  });
}

withNativeProjects('apps/watch', {}, ({ read }) => {
  holds(read(MANIFEST), ['android.hardware.type.watch']);
  holds(read(LAUNCHER_ICON), ['<foreground']);
  // Wear OS links only apps that have the same id.
  holds(read('android/app/build.gradle'), ["applicationId 'app.ironcue'"]);
  console.log('Wear OS: ok');
});
