const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const JEST_FILES = ['frontend/**/*.test.js', 'frontend/test/**/*.js', 'frontend/jest*.js'];

// A layer may import only the layers that follow it.
const LAYERS = ['navigation', 'screens', 'hooks', 'providers', 'sync', 'store', 'services', 'domain'];

function buildZone(directory, forbiddenDirectories) {
  return {
    target: `./frontend/src/${directory}/**/!(*.test).js`,
    from: forbiddenDirectories.map((name) => `./frontend/src/${name}`),
    message: `${directory} must not import ${forbiddenDirectories.join(', ')}.`,
  };
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer) => buildZone(layer, LAYERS.slice(0, LAYERS.indexOf(layer)))),
  buildZone('{utils,constants}', LAYERS),
  buildZone('{sync,store,services,domain,utils,constants}', ['components']),
  buildZone('components', ['navigation', 'screens', 'sync', 'store', 'services']),
  { target: './frontend/src/**/!(*.test).js', from: './frontend/test' },
  { target: './frontend', from: './dev' },
];

const MOMENT_IMPORT = { regex: '^moment(/|$)', message: 'Use src/utils/dates.js.' };
const BARREL_IMPORT = {
  regex: '^(@expo/vector-icons|@expo-google-fonts/montserrat)$',
  message: 'Import a single icon set or font weight; the package index bundles all of them.',
};
const RAW_CONTROL_IMPORT = {
  regex: '^react-native(-gesture-handler|-paper)?$',
  importNamePattern: '^(Button|Modal|Pressable|Switch|Text|TextInput|Touchable.*)$',
  message: 'Use src/components, whose controls set their own role, label and theme.',
};
const PLATFORM_IMPORT = {
  regex: '^@?(react|expo)($|[-/])',
  message: 'The domain layer has no React, I/O or platform dependency.',
};

// Expo's configuration declares these, so no-undef would accept an undeclared `navigation` or `name`.
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
  (name) => !(name in globals['shared-node-browser']) && !name.endsWith('AnimationFrame'),
);

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOR_LITERALS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Literal[value=/^(white|black)$/]',
].map((selector) => ({ selector, message: 'Use a color from the theme.' }));
const CLOCK_READS = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'The domain layer takes the current time as a parameter.' }));

module.exports = defineConfig([
  globalIgnores(['backend/', 'dev/output/', '**/{.expo,coverage,dist}/', '**/*.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      'max-lines': ['error', 300],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-warning-comments': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-extraneous-dependencies': 'error',
      // big.js, fast-check and axios document their default export.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-relative-packages': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['frontend/{App,index}.js', 'frontend/src/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', ...BROWSER_ONLY_GLOBALS],
      'no-restricted-imports': ['error', { patterns: [MOMENT_IMPORT, BARREL_IMPORT] }],
      'no-restricted-syntax': ['error', ...COLOR_LITERALS],
    },
  },
  {
    files: ['frontend/src/{navigation,screens}/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [MOMENT_IMPORT, BARREL_IMPORT, RAW_CONTROL_IMPORT] }],
    },
  },
  {
    files: ['frontend/src/domain/**/*.js'],
    ignores: JEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [MOMENT_IMPORT, PLATFORM_IMPORT] }],
      'no-restricted-syntax': ['error', ...COLOR_LITERALS, ...CLOCK_READS],
    },
  },
  // This service is itself a component: on iOS the native picker is shown in the app's sheet.
  { files: ['frontend/src/services/DateTimePicker.js'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['frontend/src/utils/dates.js'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['frontend/src/constants/**/*[tT]heme*.js'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs['flat/recommended'], jestPlugin.configs['flat/style']],
    languageOptions: { globals: { ...globals.node, setTimeZone: 'readonly' } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'dev/**/*.js', 'frontend/plugins/**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
