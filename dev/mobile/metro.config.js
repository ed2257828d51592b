const app = require('@ironcue/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const { projectRoot, server } = getDefaultConfig(__dirname);

// Metro's cache names files from the project's root, and Tailwind reads those
// names from the working folder. So the `build` script runs in the app's folder,
// where it compiles nothing that the app's own build has.
const inAppFolder = {
  ...app,
  resolver: {
    ...app.resolver,
    // What this folder's tsconfig.json adds to the app's paths.
    extraNodeModules: {
      '@dev/mobile': __dirname,
      '@test/fakes': join(__dirname, '../../test/fakes')
    }
  }
};

module.exports =
  process.cwd() === app.projectRoot
    ? inAppFolder
    : { ...app, projectRoot, server, cacheVersion: 'dev' };
