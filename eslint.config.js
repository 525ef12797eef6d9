const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const PLATFORM = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*', 'node:*'];

/** Imports point one way: app, features, state, data, core. ui and lib use only core. */
function forbid(layer, group) {
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group, message: `Not from ${layer}: see docs/ARCHITECTURE.md.` }] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['dist', 'coverage', '.expo', '.cache', 'android', 'ios', 'test-results'] },
  ...expo,
  prettier,
  forbid('core', [...PLATFORM, '@data/*', '@state/*', '@features/*', '@ui/*', '@lib/*']),
  forbid('data', ['@state/*', '@features/*', '@ui/*']),
  forbid('state', ['@features/*', '@ui/*']),
  forbid('ui', ['@data/*', '@state/*', '@features/*']),
  forbid('lib', ['@data/*', '@state/*', '@features/*', '@ui/*']),
  {
    // Jest's mock factories and module resets load modules with require.
    files: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
];
