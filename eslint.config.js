const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory of src/ may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'runtime',
  'background',
  'notifications',
  'store',
  'weather',
  'files',
  'storage',
  'adapters',
  'core',
  'i18n',
  'theme',
  'domain',
];

const getLayerPath = (layer) => `./src/${layer}`;

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: getLayerPath(layer),
    from: ['./src/App.tsx', ...LAYERS.slice(0, index).map(getLayerPath)],
    message: `src/${layer} may import only the layers after it in eslint.config.js.`,
  })),
  {
    target: [
      './src/App.tsx',
      './dev',
      ...LAYERS.filter((layer) => layer !== 'adapters').map(getLayerPath),
    ],
    from: './src/adapters',
    message: 'Only index.ts imports adapters. Use the Services object.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts', './bench'],
    message: 'Production code must not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const HERMES_MISSING_PROPERTIES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
];

const HERMES_MISSING_GLOBALS = ['crypto', 'Buffer', 'DOMParser', 'DecompressionStream', 'Iterator'];

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])' +
  '[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // TypeScript checks these, and they misreport libraries that export both forms.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand'] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
