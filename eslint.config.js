const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Top to bottom. A folder imports only from those after it. */
const LAYERS = ['screens', 'components', 'context', 'services', 'documents', 'locales', 'constants', 'core'];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('documents'));

const zones = [
  { target: './src', from: ['./dev', './test'] },
  ...LAYERS.map((layer, depth) => ({
    target: `./src/${layer}`,
    from: ['./src/App.tsx', ...LAYERS.slice(0, depth).map((above) => `./src/${above}`)],
  })),
];

const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', '**/*.generated.*']),
  expo,
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: forbid('^@?(react|expo)', 'From documents/ down, the device comes in as arguments.'),
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'localeCompare', 'toLocaleString', 'toLocaleDateString'].map(
          (property) => ({ property, message: 'Hermes lacks it, or each phone has its own.' }),
        ),
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['src/core/merging/**'],
    rules: forbid('^[^.]', 'The calculation uses no library.'),
  },
]);
