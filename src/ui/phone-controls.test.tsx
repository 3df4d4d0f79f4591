import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../i18n/create-i18n';
import { createFormatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/formatter-context';
import { Button } from './button';
import { DateTimeField } from './form/date-time-field';
import { OverlayTextField } from './form/overlay-text-field';
import { TextField } from './form/text-field';
import { ModalHost } from './overlay/modal-host';
import { PromptProvider, usePrompt } from './overlay/prompt';
import { Sheet } from './overlay/sheet';
import { Text } from './text';
import { LIGHT_THEME } from './theme';

function renderControls(element, locale = 'en-GB') {
  const formatter = createFormatter(locale, { timeZone: 'America/Los_Angeles', currency: 'USD' });
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider theme={LIGHT_THEME}>
        <I18nextProvider i18n={createI18n('en')}>
          <FormatterContext value={formatter}>
            <ModalHost>
              <PromptProvider>{children}</PromptProvider>
            </ModalHost>
          </FormatterContext>
        </I18nextProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
  render(element, { wrapper });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('DateTimeField', () => {
  /** Returns the props that the platform's picker received, and the field's `onChange`. */
  function openPicker(fieldProps, locale) {
    const onChange = jest.fn();
    renderControls(<DateTimeField label="Start" onChange={onChange} {...fieldProps} />, locale);
    pressButton(/^Start/);
    const pickerProps =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    return { pickerProps, onChange };
  }

  test('opens on the stored day in a zone west of UTC', () => {
    const { pickerProps } = openPicker({ mode: 'date', value: '2025-03-09' });
    expect(pickerProps).toMatchObject({
      value: new Date('2025-03-09T00:00Z'),
      timeZoneName: 'UTC',
    });
  });

  test.each([
    ['date', '2025-03-09'],
    ['time', '02:30'],
  ])('reports the picked %s without a zone conversion', (mode, expectedValue) => {
    const { pickerProps, onChange } = openPicker({ mode, value: '' });
    pickerProps.onValueChange({}, new Date('2025-03-09T02:30Z'));
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('clears an optional date', () => {
    const fieldProps = { mode: 'date', value: '2025-03-09', isOptional: true };
    const { pickerProps, onChange } = openPicker(fieldProps);
    if (Platform.OS === 'android') pickerProps.onNeutralButtonPress();
    else pressButton('Remove');
    expect(onChange).toHaveBeenCalledWith('');
  });

  test.each([
    ['de-DE', true],
    ['en-US', false],
  ])('gives the time picker the hour cycle of %s', (locale, is24Hour) => {
    const { pickerProps } = openPicker({ mode: 'time', value: '18:00' }, locale);
    expect(pickerProps).toMatchObject(Platform.select({ android: { is24Hour }, ios: { locale } }));
  });
});

describe('overlays', () => {
  function PromptButton() {
    const showPrompt = usePrompt();
    const options = { title: 'Delete?', message: 'This cannot be undone.', choices: [] };
    return <Button label="Delete" onPress={() => void showPrompt(options)} />;
  }

  function ScreenWithSheet({ isSheetOpen = true, onDismiss = () => undefined }) {
    return (
      <>
        <Text>Screen content</Text>
        {isSheetOpen && (
          <Sheet title="Actions" onDismiss={onDismiss}>
            <PromptButton />
          </Sheet>
        )}
      </>
    );
  }

  test('a sheet hides the screen from screen readers', () => {
    renderControls(<ScreenWithSheet />);
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('closing a sheet exposes the screen again', () => {
    renderControls(<ScreenWithSheet />);
    screen.rerender(<ScreenWithSheet isSheetOpen={false} />);
    expect(screen.getByText('Screen content')).toBeVisible();
  });

  test('a component inside a sheet can show a prompt', () => {
    renderControls(<ScreenWithSheet />);
    pressButton('Delete');
    expect(screen.getByText('This cannot be undone.')).toBeVisible();
  });

  test('a prompt hides the sheet beneath it from screen readers', () => {
    renderControls(<ScreenWithSheet />);
    pressButton('Delete');
    expect(screen.queryByRole('heading', { name: 'Actions' })).toBeNull();
  });

  test('the back action closes only the top layer, also after a lower layer has rendered', () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    renderControls(<ScreenWithSheet />);
    pressButton('Delete');
    screen.rerender(<ScreenWithSheet onDismiss={jest.fn()} />);
    if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall[1]());
    else fireEvent(screen.getByLabelText('Delete?'), 'accessibilityEscape');
    expect(screen.getByRole('heading')).toHaveTextContent('Actions');
  });

  test('an overlay text field shows a keystroke without waiting for new props', () => {
    renderControls(<OverlayTextField label="Name" initialValue="Flat" onChange={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Flat 2');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 2');
  });
});

test("a field's error is announced with its label", () => {
  renderControls(<TextField label="Name" value="" error="Enter a name." onChange={jest.fn()} />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Name: Enter a name.',
    { queue: true },
  );
});
