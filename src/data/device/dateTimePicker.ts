import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { getInstantMs, getLocalDate, getLocalTime } from '../../domain/time';
import type { DatePickerRequest, DateTimePicker } from '../dependencies';
import { deviceSettings } from './deviceSettings';

const TIME_PICKER_DATE = '2000-01-01';

/** `value` is a `LocalDate` or a `LocalTime`, according to `mode`. */
export interface PickerRequest extends DatePickerRequest {
  mode: 'date' | 'time';
}

export interface OpenPicker extends PickerRequest {
  /** Takes null for a dismissal. */
  close(value: string | null): void;
}

interface NativePickerProps {
  mode: PickerRequest['mode'];
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
}

/** The picker that `PickerHost` shows, on a system that has no imperative dialog. */
export const openPickerStore = createStore<OpenPicker | null>(() => null);

/**
 * A time is picked in UTC, where every wall-clock time exists. A date is picked in the phone's zone, because Android's
 * calendar reads its limits in that zone whatever `timeZoneName` is.
 */
export function getNativePickerProps(request: PickerRequest, onChange: (value: string) => void): NativePickerProps {
  const { mode, value, minDate, maxDate } = request;
  const timeZoneName = mode === 'date' ? deviceSettings.getTimeZone() : 'UTC';
  const readValue = mode === 'date' ? getLocalDate : getLocalTime;
  const createDate = (date: string, time: string): Date => new Date(getInstantMs(date, time, timeZoneName));
  return {
    mode,
    timeZoneName,
    value: mode === 'date' ? createDate(value, '12:00') : createDate(TIME_PICKER_DATE, value),
    minimumDate: minDate ? createDate(minDate, '00:00') : undefined,
    maximumDate: maxDate ? createDate(maxDate, '23:59') : undefined,
    onValueChange: (_event, date) => onChange(readValue(date.getTime(), timeZoneName)),
  };
}

function openAndroidDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...getNativePickerProps(request, resolve),
      is24Hour: deviceSettings.getLocale().uses24HourClock,
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

function openInHost(request: PickerRequest): Promise<string | null> {
  openPickerStore.getState()?.close(null);
  return new Promise((resolve) => {
    const close = (value: string | null): void => {
      openPickerStore.setState(null, true);
      resolve(value);
    };
    openPickerStore.setState({ ...request, close }, true);
  });
}

function clampValue({ value, minDate, maxDate }: DatePickerRequest): string {
  if (minDate && value < minDate) return minDate;
  return maxDate && value > maxDate ? maxDate : value;
}

const openPicker = Platform.OS === 'android' ? openAndroidDialog : openInHost;

export const dateTimePicker: DateTimePicker = {
  pickDate: (request) => openPicker({ ...request, mode: 'date', value: clampValue(request) }),
  pickTime: (request) => openPicker({ ...request, mode: 'time' }),
};
