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
const ENTITLEMENTS = 'ios/Ironcue/Ironcue.entitlements';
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
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE',
  'health.WRITE_EXERCISE',
  'health.WRITE_HEART_RATE'
];

const BLOCKED = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE'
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

/** A blocked one is taken out of the libraries' manifests too. */
function permissionsIn(manifest: string, kind: 'asked' | 'blocked'): string[] {
  const tags = manifest.matchAll(
    /<uses-permission\S* android:name="(?:android\.permission\.)?(.+?)".*/g
  );

  return [...tags]
    .filter(([tag]) => tag.includes('node="remove"') === (kind === 'blocked'))
    .map(([, name]) => name!)
    .sort();
}

function checkAndroid({ read, linked }: NativeProjects, watch: boolean): void {
  const manifest = read(MANIFEST);
  const libraries = linked('android');

  deepEqual(permissionsIn(manifest, 'asked'), PERMISSIONS);
  deepEqual(permissionsIn(manifest, 'blocked'), BLOCKED);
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
    read(ENTITLEMENTS),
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

function checkInviteLinks({ read }: NativeProjects, claimed: boolean): void {
  holds(read(ENTITLEMENTS), ['<string>applinks:gym.example</string>'], claimed);
  holds(
    read(MANIFEST),
    [
      'android:autoVerify="true"',
      'android:scheme="https" android:host="gym.example" android:pathPrefix="/app/join/"'
    ],
    claimed
  );
}

for (const { watch, scheme } of [
  { watch: false, scheme: 'http' },
  { watch: true, scheme: 'https' }
]) {
  const settings = {
    IRONCUE_WATCH: watch ? '1' : '',
    EXPO_PUBLIC_API_URL: `${scheme}://gym.example`
  };

  withNativeProjects('apps/mobile', settings, projects => {
    checkAndroid(projects, watch);
    checkIos(projects, watch);
    checkInviteLinks(projects, scheme === 'https');
    console.log(`iOS and Android, ${watch ? 'with' : 'without'} the watch: ok`);
  });
}

withNativeProjects('apps/watch', {}, ({ read }) => {
  holds(read(MANIFEST), ['android.hardware.type.watch']);
  deepEqual(permissionsIn(read(MANIFEST), 'blocked'), BLOCKED);
  holds(read(LAUNCHER_ICON), ['<foreground']);
  // Wear OS links only apps that have the same id.
  holds(read('android/app/build.gradle'), ["applicationId 'app.ironcue'"]);
  console.log('Wear OS: ok');
});
