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

configure({ asyncUtilTimeout: 20_000 });
