import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. These sizes make FlashList render about 25 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 2000 };
  const rowLayout = { x: 0, y: 0, width: 390, height: 100 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => rowLayout,
  };
});

setUpTests();

// The preset's clock is a mock that stores every call, and React reads it for each component.
performance.now = Date.now;
