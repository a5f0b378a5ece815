const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const UI_PACKAGES = {
  regex: '^(react$|react-native|@react-native|@react-navigation|@shopify|rackside-native)',
  message: 'This layer loads in plain Node. Receive native access through PlatformServices.',
};

/** Returns a config that forbids `files` to import from `forbiddenLayers`, dev/, test/ or platform/. */
function restrictImports(files, forbiddenLayers, extraPatterns = []) {
  const directories = ['dev', 'test', 'bench', 'platform', ...forbiddenLayers];
  const layerPattern = {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
    message: 'Imports run one way: screens, components and hooks, stores, services, types.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...extraPatterns] }] },
  };
}

module.exports = [
  { ignores: ['ios/', 'modules/*/nitrogen/', 'test-results/', 'coverage/', '**/*.generated.*'] },
  ...reactNativeConfig,
  {
    rules: {
      // Protocol code needs bit masks and control characters.
      'no-bitwise': 'off',
      'no-control-regex': 'off',
      'no-void': ['error', { allowAsStatement: true }],
      curly: 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'structuredClone'],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**', 'src/theme/**'], ['screens']),
  restrictImports(['src/stores/**'], UI_LAYERS),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'stores'], [UI_PACKAGES]),
  restrictImports(['src/types/**', 'src/utils/**'], [...UI_LAYERS, 'stores', 'services']),
];
