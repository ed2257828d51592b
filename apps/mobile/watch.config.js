// Every piece of the watch's native code enters the phone build here, and only
// with IRONCUE_WATCH=1.
const { withSettingsGradle } = require('expo/config-plugins');

const WATCH_BUILD = process.env.IRONCUE_WATCH === '1';
// The same from apps/mobile and from dev/mobile.
const WATCH_FOLDER = '../../apps/watch';
const LINK_MODULES = 'expoAutolinking.useExpoModules()';
const FIND_WEAR_LINK = `expoAutolinking.searchPaths = [new File(rootDir, '../${WATCH_FOLDER}/modules').canonicalPath]`;

function withWearLink(config) {
  return withSettingsGradle(config, gradle => {
    const { contents } = gradle.modResults;

    if (!contents.includes(FIND_WEAR_LINK)) {
      gradle.modResults.contents = contents.replace(
        LINK_MODULES,
        `${FIND_WEAR_LINK}\n${LINK_MODULES}`
      );
    }

    return gradle;
  });
}

/** @type {(config: import('expo/config').ExpoConfig) => import('expo/config').ExpoConfig} */
function withWatch(config) {
  if (!WATCH_BUILD) {
    return config;
  }

  return {
    ...config,
    ios: { appleTeamId: process.env.APPLE_TEAM_ID, ...config.ios },
    plugins: [
      ...config.plugins,
      withWearLink,
      ['@bacons/apple-targets', { root: WATCH_FOLDER, match: 'apple' }]
    ]
  };
}

/** For react-native.config.js. The library's Android side does not compile. */
const watchLinking = {
  'react-native-watch-connectivity': {
    platforms: { android: null, ...(!WATCH_BUILD && { ios: null }) }
  }
};

module.exports = { watchLinking, withWatch };
