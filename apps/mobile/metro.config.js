const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
config.transformer.minifierPath = require.resolve('./minifier.config');
// The minifier shortens `require` and its kin too, in less time and fewer bytes.
config.transformer.unstable_disableNormalizePseudoGlobals = true;
// Running each module only when it is first used cuts a browser's work at start-up.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web'
  }
});

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
