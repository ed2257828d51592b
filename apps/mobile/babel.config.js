// A browser has no UI runtime to send a worklet's source to, and Reanimated's
// own files are written to run there without the plugin.
const WEB = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  overrides: [
    {
      exclude: /node_modules.react-native-reanimated/,
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
    }
  ]
};

module.exports = api =>
  api.caller(caller => caller?.platform === 'web')
    ? WEB
    : { presets: ['babel-preset-expo'] };
