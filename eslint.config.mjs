import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only the layers after it. */
const LAYERS = ['shell', 'navigation', 'screens', 'features', 'hooks', 'store', 'storage', 'services', 'lib'];
const PRESENTATION_DIRECTORIES = ['ui', 'theme', 'i18n', 'map'];
const NATIVE_IO_MODULES = [
  '@maplibre/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-application',
  'expo-audio',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-mail-composer',
  'expo-sensors',
  'expo-sharing',
  'expo-task-manager',
  'expo-video',
  'firebase/*',
  'react-native-zip-archive',
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1).filter((higherLayer) => higherLayer !== 'navigation')),
  })),
  { target: toSourcePaths(LAYERS.slice(2)), from: './src/navigation', except: ['./routes.ts'] },
  {
    target: toSourcePaths(PRESENTATION_DIRECTORIES),
    from: toSourcePaths(['shell', 'navigation', 'screens', 'features', 'hooks', 'store', 'storage']),
  },
  { target: toSourcePaths(['store', 'storage', 'lib']), from: toSourcePaths(PRESENTATION_DIRECTORIES) },
  { target: toSourcePaths(LAYERS.slice(0, 7)), from: './src/services/device' },
  { target: ['./src', './index.ts', './functions/src'], from: ['./dev', './test'] },
];

const nativeIoRestriction = {
  group: NATIVE_IO_MODULES,
  allowTypeImports: true,
  message: 'Import it in src/services/device only.',
};
const threeRestriction = {
  name: 'three',
  allowTypeImports: true,
  message: 'A runtime import bundles a second copy of three. Use JSX elements.',
};
const reactRestriction = {
  group: ['react', 'react-native', 'expo', 'expo-*'],
  message: 'This layer must load in plain Node.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { property: 'throwIfAborted' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes or React Native lacks it.' }));

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 299],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.ts', '{src,dev,functions/src}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Alert', property: 'alert', message: 'Use useConfirm.' },
      ],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.object.name="Math"] > SpreadElement',
          message: 'A long argument list overflows the Hermes stack. Use min, max or extent from d3-array.',
        },
        {
          selector:
            ':matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/^(Template)?Literal$/])',
          message: 'A browser draws a string outside a text component, but a phone reports an error.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [threeRestriction], patterns: [nativeIoRestriction] },
      ],
    },
  },
  {
    files: ['src/{store,storage,services,lib}/**'],
    ignores: ['src/services/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [nativeIoRestriction, reactRestriction] },
      ],
    },
  },
  { files: ['**/*.js', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
