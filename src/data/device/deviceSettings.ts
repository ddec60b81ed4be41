import { memoize } from 'es-toolkit/function/memoize';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { isValidTimeZone } from '../../domain/time';
import type { DeviceSettings } from '../dependencies';

const isSupportedTimeZone = memoize(isValidTimeZone);

export const deviceSettings: DeviceSettings = {
  getTimeZone() {
    // The system can report null, or a form such as `GMT+1` that `Intl` rejects.
    const { timeZone } = getCalendars()[0];
    if (timeZone && isSupportedTimeZone(timeZone)) return timeZone;
    const engineTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return engineTimeZone && isSupportedTimeZone(engineTimeZone) ? engineTimeZone : 'UTC';
  },

  getLocale() {
    const { languageTag, regionCode, decimalSeparator } = getLocales()[0];
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      languageTag,
      regionCode,
      uses24HourClock: uses24hourClock ?? false,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },
};
