const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@maplibre',
  '@mapbox',
  'pbf',
  'robust-predicates',
  'd3-',
  'internmap',
  'make-plural',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
  'fast-xml-builder',
  'simplify-js',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ...expoPreset.transformIgnorePatterns.slice(1),
];

/** Directories of test/ whose code imports React Native. They run once for each platform. */
const NATIVE_DIRECTORIES = '{features,hooks,i18n,map,navigation,screens,services,shell,theme,ui}';

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${NATIVE_DIRECTORIES}/**/*.test.{ts,tsx}`],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.(pmtiles|tsv)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{config,dev,lib,storage,store}/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
