const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

const APP_SOURCE = /apps.mobile.src/;

/** Gives the app the components that read `className`, as NativeWind does in Metro. */
module.exports = (request, options) => {
  const styled = request === 'react-native' && APP_SOURCE.test(options.basedir);

  return workletsResolver(styled ? 'react-native-css/components' : request, {
    ...options,
    // Its worklets are only recognised in the source, which is what Metro bundles.
    ...(request.startsWith('react-native-gesture-handler') && {
      packageFilter: pkg => ({ ...pkg, main: pkg['react-native'] })
    }),
    defaultResolver: (path, adjusted) =>
      reactNativeResolver(path, {
        ...adjusted,
        defaultResolver: options.defaultResolver
      })
  });
};
