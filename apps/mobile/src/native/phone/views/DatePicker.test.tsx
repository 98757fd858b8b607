import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SheetHost } from '@wardroom/design';
import { Settings } from 'luxon';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatePicker, TimePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function renderPicker(isOpen = true, Picker = DatePicker) {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <SheetHost>
        <Picker
          isOpen={isOpen}
          title="Date"
          confirmLabel="Done"
          time="08:00"
          date="2024-09-01"
          maximumDate="2024-09-10"
          {...callbacks}
        />
      </SheetHost>
    </SafeAreaProvider>,
  );
  return callbacks;
}

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const getNativeProps = () => nativePicker.mock.lastCall[0];

beforeEach(() => {
  nativePicker.mockClear();
  Settings.defaultLocale = 'en-GB';
});

it('shows nothing while closed', () => {
  renderPicker(false);

  expect(nativePicker).not.toHaveBeenCalled();
});

it('passes its dates in local time', () => {
  renderPicker();

  expect(getNativeProps()).toMatchObject({
    value: new Date(2024, 8, 1),
    maximumDate: new Date(2024, 8, 10, 23, 59, 59, 999),
  });
});

it.each(['en-GB', 'ar-EG'])('confirms the local calendar date in the locale %s', locale => {
  Settings.defaultLocale = locale;
  const { onConfirm } = renderPicker();

  act(() => getNativeProps().onValueChange({}, new Date(2024, 8, 3, 23, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([['2024-09-03']]);
});

it('closes without a date when dismissed', () => {
  const { onConfirm, onClose } = renderPicker();

  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Date'), 'accessibilityEscape');
  else getNativeProps().onDismiss();

  expect(onClose).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms a time of day on the 24-hour clock', () => {
  const { onConfirm } = renderPicker(true, TimePicker);

  act(() => getNativeProps().onValueChange({}, new Date(2025, 0, 1, 19, 5)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('19:05');
});
