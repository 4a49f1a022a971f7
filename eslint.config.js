const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

/** Lists the layers that code in `directories` must not import. */
function forbidImports(directories, forbiddenLayers) {
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '@/testing/*'], message: 'Production code imports no dev or test code.' },
            ...forbiddenLayers.map((layer) => ({
              group: [`@/${layer}/*`],
              message: 'Imports point one way.',
            })),
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'test-results',
      'screenshots',
      'server',
      '.dev',
      '**/.expo',
      'android',
      'ios',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // tsc checks imports, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's `use` callback is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  forbidImports(['navigation'], []),
  forbidImports(['features'], ['navigation']),
  forbidImports(['components', 'session', 'i18n', 'theme'], ['navigation', 'features']),
  forbidImports(['sync'], ['navigation', 'features', 'components', 'session']),
  forbidImports(
    ['api', 'database', 'device', 'lib'],
    ['navigation', 'features', 'components', 'session', 'sync'],
  ),
]);
