/** Packages that ship ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@dr.pogodin',
  '@exodus',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
  'unbash',
  'lowlight',
  'devlop',
  'd3-[^/]*',
  'internmap',
  'p-limit',
  'yocto-queue',
  'strip-ansi',
  'ansi-regex',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
};

module.exports = {
  globalSetup: '<rootDir>/test/support/setUpRunDirectory.js',
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'services',
      testMatch: ['<rootDir>/(src|dev|editor-webview|test/unit)/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/', '\\.pixel\\.test\\.ts$'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver.js',
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '@shopify/react-native-skia/jestSetup.js',
        '<rootDir>/test/support/setUpScreenTests.ts',
      ],
      testMatch: ['<rootDir>/(src|test/unit)/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    },
    { ...nodeOptions, displayName: 'pixels', testMatch: ['<rootDir>/src/**/*.pixel.test.ts'] },
    {
      ...nodeOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
    { ...nodeOptions, displayName: 'ios', testMatch: ['<rootDir>/test/ios/**/*.test.ts'] },
  ],
};
