import reactNativeConfig from '@react-native/eslint-config/flat';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'app/__tests__/**'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Only tests and benchmarks may import dev.' };
const APP_IMPORTS = { group: ['@mesura/app/**', '**/app/src/**', 'react', 'react-*'], message: 'This is app code.' };
const SERVER_IMPORTS = { group: ['@mesura/server/**', '**/server/src/**', 'node:*'], message: 'This is server code.' };

const UNSUPPORTED_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({ object: 'Intl', property })),
];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  { ignores: ['**/dist', '**/generated', 'app/android', 'app/ios', 'app/build', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  restrictImports(['domain/src/**'], [DEV_IMPORTS, APP_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['server/src/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['app/{App.tsx,index.js}', 'app/src/**', 'app/web/*.ts'], [DEV_IMPORTS, SERVER_IMPORTS]),
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES] },
  },
];
