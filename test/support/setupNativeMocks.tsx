import { configure } from '@testing-library/react-native';

// A first render transforms modules on demand, which takes seconds on a small machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-three/fiber', () => require('./fiberMock'));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
// Metro resolves this subpath to the source, whose worklets Babel compiles; Jest would take the prebuilt file.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
