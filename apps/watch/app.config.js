const { withAndroidManifest } = require('expo/config-plugins');
const phone = require('../mobile/app.config');

function withWearOs(config) {
  return withAndroidManifest(config, android => {
    const { manifest } = android.modResults;
    const [application] = manifest.application;
    const standalone = 'com.google.android.wearable.standalone';

    manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } }
    ];
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(
        ({ $ }) => $['android:name'] !== standalone
      ),
      { $: { 'android:name': standalone, 'android:value': 'false' } }
    ];

    return android;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: phone.name,
  slug: 'ironcue-watch',
  version: phone.version,
  icon: phone.icon,
  platforms: ['android'],
  android: {
    // The data layer joins only apps with the same package and signing key.
    package: phone.android.package,
    // Google Play takes each code once for a package.
    versionCode: 1_000_000 + phone.android.versionCode,
    adaptiveIcon: phone.android.adaptiveIcon,
    blockedPermissions: phone.android.blockedPermissions
  },
  plugins: [withWearOs],
  experiments: { reactCompiler: true }
};
