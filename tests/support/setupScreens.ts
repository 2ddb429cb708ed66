import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => {
  // Emulator snapshots arrive at any time, so React cannot expect every update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
