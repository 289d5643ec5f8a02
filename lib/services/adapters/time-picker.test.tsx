import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DialogTimePicker, InlineTimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const PICKED_DATE = new Date(2027, 0, 15, 7, 5);
const props = { time: '18:30', is24Hour: true, isDark: true };
const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

test('the inline picker is a themed wheel that starts at the given time', () => {
  render(<InlineTimePicker {...props} {...handlers} />);
  const nativeProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];
  expect(nativeProps).toMatchObject({ mode: 'time', display: 'spinner', themeVariant: 'dark' });
  expect(nativeProps?.value.toTimeString()).toMatch(/^18:30/);
});

test('the inline picker reports a time as HH:mm', () => {
  render(<InlineTimePicker {...props} {...handlers} />);
  jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_DATE);
  expect(handlers.onChange).toHaveBeenCalledWith('07:05');
});

test('the dialog opens once and reports to the latest callback', () => {
  const latestOnChange = jest.fn();
  const { rerender } = render(<DialogTimePicker {...props} {...handlers} />);
  rerender(<DialogTimePicker {...props} {...handlers} onChange={latestOnChange} />);

  openDialog.mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_DATE);

  expect(openDialog.mock.calls).toMatchObject([[{ mode: 'time', is24Hour: true }]]);
  expect(latestOnChange).toHaveBeenCalledWith('07:05');
});

test('the dialog closes when it is unmounted', () => {
  render(<DialogTimePicker {...props} {...handlers} />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
