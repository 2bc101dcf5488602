const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];
const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@react-*/*', '@expo/*'];
const CLIENT_SDK = ['firebase', 'firebase/*'];
const SERVER_SDK = [
  'firebase-admin',
  'firebase-admin/*',
  'firebase-functions',
  'firebase-functions/*',
];

const LAYER_NAMES = [
  'app',
  'components',
  'hooks',
  'state',
  'services',
  'constants',
  'locales',
  'domain',
  'functions',
  'dev',
  'test',
];

/** Lets `layerName` import only itself and `allowedLayerNames`, and none of `bannedPackages`. */
function restrictImports(layerName, allowedLayerNames, bannedPackages) {
  const bannedLayers = LAYER_NAMES.filter(
    (name) => name !== layerName && !allowedLayerNames.includes(name),
  );
  const patterns = [
    {
      regex: `^@/(${bannedLayers.join('|')})(/|$)`,
      message: `${layerName}/ may import only: ${allowedLayerNames.join(', ') || 'itself'}.`,
    },
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ alias.' },
    {
      regex: `^(${bannedPackages.join('|').replaceAll('*', '.*')})$`,
      message: `${layerName}/ must not depend on this package.`,
    },
  ];
  return {
    files: [`${layerName}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const BASE_LAYERS = ['constants', 'locales', 'domain'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'dev/functions/lib']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc reports these, and the import plugin is slow to.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['dev/**', 'scripts/**', 'test/**'], rules: { 'no-console': 'error' } },
  {
    files: ['app/**', 'components/**', 'hooks/**', 'services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Colour literals belong in constants/theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]{2}/i]',
          message: 'Text that users see belongs in locales/.',
        },
      ],
    },
  },
  restrictImports(
    'app',
    ['components', 'hooks', 'state', 'services', ...BASE_LAYERS],
    [...CLIENT_SDK, ...SERVER_SDK],
  ),
  restrictImports(
    'components',
    ['hooks', 'state', 'services', ...BASE_LAYERS],
    [...CLIENT_SDK, ...SERVER_SDK],
  ),
  restrictImports('hooks', ['state', 'services', ...BASE_LAYERS], [...CLIENT_SDK, ...SERVER_SDK]),
  restrictImports('state', ['services', ...BASE_LAYERS], [...CLIENT_SDK, ...SERVER_SDK]),
  restrictImports('services', BASE_LAYERS, SERVER_SDK),
  restrictImports('locales', ['domain'], [...UI_PACKAGES, ...CLIENT_SDK, ...SERVER_SDK]),
  restrictImports('domain', [], [...UI_PACKAGES, ...CLIENT_SDK, ...SERVER_SDK, 'node:*']),
  restrictImports('functions', ['domain', 'locales'], [...UI_PACKAGES, ...CLIENT_SDK]),
  {
    files: ['index.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['@/dev/*', '@/test/*', './dev/*', './test/*'] },
      ],
    },
  },
]);
