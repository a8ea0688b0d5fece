const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ['screens'],
  ['pdf'],
  ['fields'],
  ['components', 'hooks'],
  ['sync'],
  ['store'],
  ['api', 'storage'],
  ['domain'],
];

const toSourcePaths = names => names.map(name => `./src/${name}`);

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'screenshots/',
      'test-results/',
      '.cache/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-undef': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**'],
              message: 'The release must work without dev/.',
            },
            {
              group: ['**/device/native', '**/device/native/*'],
              message: 'Only index.js imports native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['dev/**', 'e2e/**', '**/*.test.js', '*.config.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  { files: ['dev/testing/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
