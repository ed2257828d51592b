const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
config.transformer.minifierPath = require.resolve('./minifier.config');

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
