import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateTimeInput from './DateTimeInput';

const mockDialog = { open: jest.fn() };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockDialog.open('date', options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockDialog.open('time', options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

/** Opens the system's picker and lets `choose(date)` change the date it shows; null dismisses. */
async function pick(mode, value, choose) {
  const onChange = jest.fn();
  render(<DateTimeInput mode={mode} label="When" value={value} onChange={onChange} style={{}} />);
  const control = screen.getByLabelText('When');

  if (Platform.OS === 'ios') {
    const { date, onChange: changed, onPickerDismiss } = control.props;
    if (choose) changed({ nativeEvent: { timestamp: choose(new Date(date)) } });
    else onPickerDismiss();
  } else {
    mockDialog.open.mockImplementation(async (kind, options) =>
      choose
        ? { action: `${kind}SetAction`, timestamp: choose(new Date(options.value)) }
        : { action: 'dismissedAction' },
    );
    await act(async () => fireEvent.press(control));
  }
  return onChange.mock.calls.flat();
}

test("a date goes to the picker and comes back as the device's calendar day", async () => {
  const nextDay = (date) => date.setDate(date.getDate() + 1);
  expect(await pick('date', '2027-12-31', nextDay)).toEqual(['2028-01-01']);
});

test('a time comes back on the 24-hour clock', async () => {
  const later = (date) => date.setHours(date.getHours() + 12);
  expect(await pick('time', '09:05', later)).toEqual(['21:05']);
});

test('a dismissed picker changes nothing', async () => {
  expect(await pick('date', '2027-12-31', null)).toEqual([]);
});
