const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only the layers before it.
const APP_LAYERS = [
  'lib',
  'ui',
  'api',
  'stores',
  'operations',
  'context.js',
  'queries',
  'components',
  'screens',
  'services',
];
const layerPaths = APP_LAYERS.map((layer) => `./mobile/src/${layer}`);
const importZones = [
  ...layerPaths
    .slice(0, -1)
    .map((target, index) => ({ target, from: layerPaths.slice(index + 1) })),
  { target: ['./mobile/src', './mobile/app', './mobile/index.js'], from: './dev' },
];

module.exports = defineConfig([
  globalIgnores(['artifacts', 'server', 'dev/public', '**/.expo', 'mobile/src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon from lucide-react-native/icons.',
        },
      ],
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['mobile/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      '**/*.config.js',
      'mobile/baseConfig.js',
      'mobile/benchmarks/**',
      'scripts/**',
      'e2e/**',
    ],
    languageOptions: { globals: globals.node },
  },
]);
