const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');

// Compiles the real stylesheet for a phone, so that a class that breaks only
// there fails a test. Jest's transforms are synchronous and Tailwind is not,
// hence the child process.

async function printNativeStyles(from) {
  const tailwind = require('@tailwindcss/postcss')({ optimize: true });
  const { css } = await require('postcss')(tailwind).process(
    readFileSync(from),
    { from }
  );
  const { compile } = require('react-native-css/compiler');

  process.stdout.write(JSON.stringify(compile(css).stylesheet()));
}

if (require.main === module) {
  printNativeStyles(process.argv[2]);
}

module.exports = {
  // The result depends on the classes in every source file.
  getCacheKey: () => randomUUID(),
  process(_source, path) {
    const styles = execFileSync(process.execPath, [module.filename, path]);

    return {
      code: `require('react-native-css/native-internal').StyleCollection.inject(${styles});`
    };
  }
};
