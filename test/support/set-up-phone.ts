import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// These packages' native parts cannot load in Node. Each mock is the package's own.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Its Android module throws at import without the native binary.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Where Buffer exists, this package takes Expo's TextDecoder for Node's. Hermes has no Buffer.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  let actual;
  // Another module of the package may already have detected Buffer.
  jest.isolateModules(() => {
    actual = jest.requireActual('@exodus/bytes/encoding-browser.js');
  });
  Object.assign(globalThis, { Buffer });
  return actual;
});

configure({ asyncUtilTimeout: 20_000 });
