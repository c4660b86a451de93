import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from '../DateField';

const android = Platform.OS === 'android';

function openPicker(field) {
  DateTimePickerAndroid.open.mockClear();
  render(field);
  fireEvent.press(screen.getByRole('button'));
  return android ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.UNSAFE_getByType('DateTimePicker').props;
}

test.each([
  ['date', '1985-06-15', 'Jun 15, 1985', '1985-06-15T12:00:00Z', '1985-07-01T12:00:00Z', '1985-07-01'],
  ['time', '23:30', '11:30 PM', '2000-01-01T23:30:00Z', '2000-01-01T02:30:00Z', '02:30'],
])('a %s is shown and picked in UTC, so the phone’s zone never moves it', (mode, value, shown, start, pick, result) => {
  const onChange = jest.fn();
  const picker = openPicker(<DateField label="When" {...{ mode, value, onChange }} />);
  expect(screen.getByText(shown)).toBeTruthy();
  expect(picker).toMatchObject({ mode, timeZoneName: 'UTC', value: new Date(start) });
  picker.onValueChange({}, new Date(pick));
  expect(onChange.mock.calls).toEqual([[result]]);
});

test('an empty field opens at its start without choosing it, and a render does not open it again', () => {
  const onChange = jest.fn();
  const field = (hint) => <DateField label="Born" startAt="1990-01-01" {...{ hint, onChange }} />;
  expect(openPicker(field()).value).toEqual(new Date('1990-01-01T12:00:00Z'));
  screen.rerender(field('Never shown'));
  expect(onChange).not.toHaveBeenCalled();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(android ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(android ? 0 : 1);
});
