import { cleanup } from '@testing-library/react-native/pure';
import 'react-native-gesture-handler/jestSetup';
import './mockAsyncStorage.js';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./BottomSheetModal.js'),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

require('react-native-reanimated').setUpTests();

// The library's own cleanup waits a macrotask before it unmounts. Animation frames of the stack
// navigator and FlashList that a test left pending would set state then, outside `act`.
afterEach(cleanup);

// @react-navigation/stack triggers this warning on import, in every test file.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!/^InteractionManager has been deprecated/.test(message)) printWarning(message, ...args);
};
