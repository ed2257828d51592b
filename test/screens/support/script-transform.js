const { transformSync, version } = require('@swc/core');
const { createTransformer } = require('babel-jest');
const { readFileSync } = require('node:fs');

// Cached output must not outlive a change to SWC or to this file.
const SETUP = version + readFileSync(module.filename);
// What only Babel's plugins understand: worklets, native specs, the platform's name and hoisted mocks.
const NEEDS_BABEL =
  /['"](react-native-(reanimated|worklets)|worklet['"])|codegenNative|EXPO_OS|jest\.mock/;
// Jest has no UI runtime, and only Reanimated's hooks check for worklets.
const PLAIN_WORKLETS = /node_modules.react-native-reanimated.(?!.*hook)/;

/** Many times as fast as Babel. */
function withSwc(source, filename) {
  const parser = /\.[mc]?tsx?$/.test(filename)
    ? { syntax: 'typescript', tsx: filename.endsWith('x') }
    : { syntax: 'flow', jsx: true, components: true, enums: true };

  return transformSync(source, {
    filename,
    swcrc: false,
    isModule: 'unknown',
    module: { type: 'commonjs' },
    jsc: {
      parser,
      target: 'es2021',
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false
      }
    }
  });
}

// Jest would compile every file once for each platform. Outside a release
// build, all that Babel takes from the platform is the value of EXPO_OS.
const compiled = {};

exports.createTransformer = options => {
  const forSource = createTransformer(options);
  // As in Metro, which keeps the React Compiler out of libraries.
  const forLibraries = createTransformer({
    ...options,
    caller: { ...options.caller, isNodeModule: true },
    inputSourceMap: false
  });

  function compilerOf(source, path) {
    if (!path.includes('node_modules')) {
      return forSource.process;
    }

    return NEEDS_BABEL.test(source) && !PLAIN_WORKLETS.test(path)
      ? forLibraries.process
      : withSwc;
  }

  return {
    getCacheKey: (source, path, jest) =>
      forSource.getCacheKey(SETUP + source, path, jest),
    process(source, path, jest) {
      const platform = source.includes('EXPO_OS') && options.caller.platform;
      const key = [platform, path, source].join();

      return (compiled[key] ??= compilerOf(source, path)(source, path, jest));
    }
  };
};
