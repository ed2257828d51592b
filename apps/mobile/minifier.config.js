const minify = require('metro-minify-terser');

const LETTERS = 'etnrioasculdfbghjkmpqvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

function nameAt(index) {
  const rounds = Math.floor(index / LETTERS.length);

  return LETTERS[index % LETTERS.length] + (rounds ? nameAt(rounds - 1) : '');
}

// Metro minifies each module alone, and Terser orders its short names anew for
// each. With one order for all, modules look alike and compress better.
module.exports = ({ config, ...input }) =>
  minify({
    ...input,
    config: {
      ...config,
      mangle: { ...config.mangle, nth_identifier: { get: nameAt } }
    }
  });
