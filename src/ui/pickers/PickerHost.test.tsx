import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppClient } from '../../data/appClient';
import { dateTimePicker } from '../../data/device/dateTimePicker';
import { deviceSettings } from '../../data/device/deviceSettings';
import { IosPickerInput } from './IosPickerInput';
import { PickerHost } from './PickerHost';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.spyOn(deviceSettings, 'getTimeZone').mockReturnValue('America/New_York');

const client = { store: createStore(() => ({ preferences: { appearance: 'dark' } })) } as unknown as AppClient;

/** Opens a picker, and returns the controls of the Android dialog or of the iOS panel. */
function openPicker(pickValue: () => Promise<string | null>) {
  render(<PickerHost client={client} Input={IosPickerInput} />);
  let result = Promise.resolve<string | null>(null);
  act(() => void (result = pickValue()));
  const isAndroid = Platform.OS === 'android';
  const nativeProps = jest.mocked(isAndroid ? DateTimePickerAndroid.open : NativeDateTimePicker).mock.lastCall?.[0];
  return {
    nativeProps,
    async confirmValue(isoText: string) {
      const date = new Date(isoText);
      act(() => nativeProps?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
      if (!isAndroid) await userEvent.press(screen.getByRole('button', { name: 'Done' }));
      return result;
    },
    async dismiss() {
      if (isAndroid) nativeProps?.onDismiss?.();
      else await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
      return result;
    },
  };
}

it('returns the picked date', async () => {
  const picker = openPicker(() => dateTimePicker.pickDate({ title: 'Start date', value: '2027-03-08' }));

  expect(await picker.confirmValue('2027-03-02T02:00:00Z')).toBe('2027-03-01');
});

it('returns the picked time', async () => {
  const picker = openPicker(() => dateTimePicker.pickTime({ title: 'Time', value: '07:00' }));

  expect(await picker.confirmValue('2000-01-01T02:30:00Z')).toBe('02:30');
});

it('returns null when the picker is dismissed', async () => {
  const picker = openPicker(() => dateTimePicker.pickTime({ title: 'Time', value: '07:00' }));

  expect(await picker.dismiss()).toBeNull();
});

it('opens a date in the phone’s zone, at the nearest date within the range', async () => {
  const request = { title: 'End date', value: '2027-02-01', minDate: '2027-03-01', maxDate: '2027-03-31' };
  const picker = openPicker(() => dateTimePicker.pickDate(request));
  await picker.dismiss();

  expect(picker.nativeProps).toMatchObject({
    timeZoneName: 'America/New_York',
    value: new Date('2027-03-01T17:00:00Z'),
    minimumDate: new Date('2027-03-01T05:00:00Z'),
    maximumDate: new Date('2027-04-01T03:59:00Z'),
  });
});
