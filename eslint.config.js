const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each directory may import, besides itself and packages. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'libs', 'constants'],
  screens: [
    'navigation/routes.js',
    'navigation/projectSteps.js',
    'components',
    'hooks',
    'libs',
    'constants'
  ],
  components: ['hooks', 'libs', 'locales', 'constants'],
  hooks: ['network', 'libs', 'locales', 'constants'],
  network: ['libs', 'constants'],
  services: ['libs', 'constants'],
  libs: ['locales', 'constants'],
  locales: [],
  constants: ['assets']
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: directory,
    from: '.',
    except: [directory, 'node_modules', ...allowedPaths]
  })),
  { target: ['App.js', 'index.js'], from: ['dev', 'test'] }
];

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', 'android/', 'ios/', '**/.expo/', 'network/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ]
    }
  },
  {
    files: ['*.config.js', '.ci/**', 'plugins/**', 'dev/*.config.js', 'dev/scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  }
]);
