const { join } = require('node:path');

const rootDir = join(__dirname, '../..');
const UNBUILT_PACKAGES =
  '@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@gorhom|lucide-react-native|victory-native|nativewind|d3-|internmap|@sindresorhus';

function project(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  const [, { caller }] = preset.transform['\\.[jt]sx?$'];
  const script = [
    require.resolve('./support/script-transform.js'),
    {
      configFile: join(rootDir, 'apps/mobile/babel.config.js'),
      caller: { ...caller, supportsReactCompiler: true }
    }
  ];

  return {
    ...preset,
    rootDir,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native']
    },
    resolver: require.resolve('./support/resolver.js'),
    moduleNameMapper: {
      '^@/(.*)': '<rootDir>/apps/mobile/src/$1',
      '^@assets/(.*)': '<rootDir>/apps/mobile/assets/$1',
      '^@test/(.*)': '<rootDir>/test/$1'
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': script,
      '\\.[mc][jt]s$': script,
      '\\.css$': require.resolve('./support/css-transform.js')
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES})`],
    setupFilesAfterEnv: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      require.resolve('./support/native-modules.js'),
      require.resolve('./support/strict-console.js')
    ]
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Each further worker would compile the same files at the same time.
  maxWorkers: 1,
  testTimeout: 180_000
};
