import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../../src/services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../src/services/locale', () => ({
  locale: { getPreferences: () => ({ uses24HourClock: true }) },
}));

/** Returns the props that reach the library: those of the inline picker, or of the dialog. */
async function openPicker(onChange) {
  await render(
    <TimePicker value="07:30" displayText="7:30" label="Hora" language="es" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Hora').props;
  await fireEvent.press(screen.getByRole('button', { name: 'Hora' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens a time picker at 07:30', async () => {
  const { mode, value } = await openPicker(jest.fn());

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 7, 30]);
});

test('reports a picked 6:05 as 06:05', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(onChange);

  onValueChange({}, new Date(2027, 0, 11, 6, 5));

  expect(onChange).toHaveBeenCalledWith('06:05');
});

test("follows the phone's 24-hour clock", async () => {
  const expectedProps = Platform.select({ ios: { locale: 'es_ES' }, android: { is24Hour: true } });

  expect(await openPicker(jest.fn())).toMatchObject(expectedProps);
});
