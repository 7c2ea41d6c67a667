import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../../src/platform/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the native picker receives once it is open. */
function openPicker(onChange) {
  render(<TimePicker time="19:30" accessibilityLabel="Reminder time" onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];

  fireEvent.press(screen.getByRole('button', { name: 'Reminder time', value: { text: '19:30' } }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('opens at the given time', () => {
  const { mode, value } = openPicker(jest.fn());

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 19, 30]);
});

it('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date(2025, 0, 15, 8, 5));

  expect(onChange).toHaveBeenCalledWith('08:05');
});
