import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const forbid = (files, group, message) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const LAYERS = ['app', 'components', 'stores', 'services'];
const above = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer)).flatMap((name) => [`@/${name}`, `../**/${name}`]);
const BACKEND = ['**/backend', '\\#platform', '\\#routines', '\\#testing'];
const NATIVE = ['react-native', 'react-native-*', '@react-native*', 'expo', 'expo-*'];
const ONE_WAY =
  'Imports run one way: app → components → stores → services → rules, and features → platform → routines → rules.';

const message = 'Hermes, which runs the app on phones, does not have this.';
const NOT_IN_HERMES = [
  ...'crypto toSorted union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'
    .split(' ')
    .map((property) => ({ property, allowObjects: ['z'] })),
  ...'Object.groupBy Map.groupBy Promise.withResolvers Array.fromAsync AbortSignal.timeout AbortSignal.any'
    .split(' ')
    .map((name) => name.split('.'))
    .map(([object, property]) => ({ object, property })),
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
];

export default defineConfig([
  { ignores: ['dist', 'data', 'test-results', 'frontend/{.expo,android,ios,dist}'] },
  js.configs.recommended,
  { ignores: ['frontend/**', 'rules/**', 'backend/pages/**'], languageOptions: { globals: globals.node } },
  { files: ['backend/pages/**', 'acceptance/**', 'bench/browser/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['frontend/**/*.js'],
    extends: [expo],
    // The bundlers resolve the aliases and the platform twins, and fail on a missing file.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['frontend/{testing,tests,scripts,plugins}/**', 'frontend/*.config.js', 'frontend/**/*.test.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
    },
  },
  {
    files: ['rules/**', 'frontend/**/*.js'],
    ignores: ['**/*.{web,test,config}.js', 'frontend/{testing,scripts,plugins}/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message }],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES.map((entry) => ({ ...entry, message }))],
    },
  },
  forbid(['rules/**'], ['../*', 'node:*', ...BACKEND, ...NATIVE], 'The rules are pure, and run on both sides.'),
  forbid(['backend/routines/**'], ['**/features', '\\#platform', '**/frontend'], ONE_WAY),
  forbid(['backend/platform/**'], ['**/features', '**/commands', '**/frontend'], ONE_WAY),
  forbid(['backend/features/**'], ['**/commands/*', '**/demo', '**/frontend', '\\#testing'], ONE_WAY),
  ...LAYERS.map((layer) => forbid([`frontend/${layer}/**`], [...above(layer), ...BACKEND], ONE_WAY)),
  forbid(['frontend/stores/**'], [...above('stores'), ...BACKEND, ...NATIVE], `${ONE_WAY} Stores also run in Node.`),
]);
