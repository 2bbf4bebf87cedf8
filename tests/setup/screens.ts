import 'react-native-css-interop/dist/runtime/components';

import { readFileSync } from 'node:fs';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(process.env.COMPILED_STYLES_PATH, 'utf8')));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Reanimated's own mock omits these hooks.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
  useFrameCallback: () => ({ setActive: () => undefined }),
}));

// Jest performs no layout, so FlashList is given sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 76 }),
}));
