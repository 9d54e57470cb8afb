const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

function forbidImports(...directories) {
  const group = directories.map((directory) => `**/${directory}/*`);
  return { 'no-restricted-imports': ['error', { patterns: [{ group }] }] };
}

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', 'android/', 'ios/', '**/.expo/', 'network/schema.d.ts']),
  expoConfig,
  {
    rules: {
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
  { ignores: ['dev/**', 'test/**'], rules: forbidImports('dev') },
  {
    files: ['screens/**', 'components/**', 'navigation/**'],
    rules: forbidImports('dev', 'network', 'services')
  },
  {
    files: ['network/**', 'services/**', 'libs/**'],
    rules: forbidImports('dev', 'hooks', 'components', 'screens')
  },
  {
    files: ['*.config.js', '.ci/**', 'plugins/**', 'dev/*.config.js', 'dev/scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  }
]);
