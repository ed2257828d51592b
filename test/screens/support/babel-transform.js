const { createTransformer } = require('babel-jest');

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
  const babelFor = path =>
    path.includes('node_modules') ? forLibraries : forSource;

  return {
    getCacheKey: (source, path, jest) =>
      babelFor(path).getCacheKey(source, path, jest),
    process(source, path, jest) {
      const platform = source.includes('EXPO_OS') && options.caller.platform;
      const key = [platform, path, source].join();

      return (compiled[key] ??= babelFor(path).process(source, path, jest));
    }
  };
};
