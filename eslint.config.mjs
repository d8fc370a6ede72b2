import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import prettierConfig from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

const NATIVE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@rnw-community/react-native-payments',
  '@sentry/react-native',
  'jail-monkey',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
  'react-native-skeleton-placeholder',
];

const features = readdirSync(`${ROOT_DIRECTORY}app/src/components`);

const importZones = [
  { target: 'core', from: ['app', 'server', 'dev'] },
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
  {
    target: ['core/src', 'server/src', 'app/src', 'app/index.js'],
    from: ['dev', 'e2e', 'bench', 'core/test', 'server/test', 'app/test'],
    message: 'Shipped code must not import development code.',
  },
  ...features.map((feature) => ({
    target: [
      'app/src/navigation',
      ...features
        .filter((other) => other !== feature)
        .map((other) => `app/src/components/${other}`),
    ],
    from: `app/src/components/${feature}`,
    except: ['./index.ts'],
    message: 'Import another feature through its index.ts.',
  })),
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/test-results/', 'app/android/', 'app/ios/']),
  reactNativeConfig,
  prettierConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'curly': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: ROOT_DIRECTORY, zones: importZones },
      ],
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            'parent',
            ['sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['jsx'] } },
      },
    },
  },
  {
    files: ['e2e/**'],

    // Playwright's fixtures call a function named `use`.

    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },

  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Tests carry no type annotations, and tsc skips them.
    files: ['*/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native cannot render text outside <Text>.',
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['app/src/**', 'dev/**'],
    ignores: ['app/src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: NATIVE_ONLY_LIBRARIES,
              message:
                'Only app/src/services/native may import a native-only library.',
            },
          ],
        },
      ],
    },
  },
]);
