const remap = require('@jridgewell/remapping');
const { minifySync } = require('@swc/core');

// SWC takes Terser's options, and a fraction of its time.
module.exports = ({ code, map, reserved, config }) => {
  const minified = minifySync(code, {
    ...config,
    module: false,
    // Metro minifies each module alone. With one order of short names for all,
    // modules look alike and compress better.
    mangle: { ...config.mangle, reserved, disableCharFreq: true },
    // SWC would join the two maps only roughly, which Expo refuses.
    sourceMap: true
  });

  return { code: minified.code, map: remap([minified.map, map], () => null) };
};
