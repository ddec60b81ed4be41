import { getCalendars, getLocales } from 'expo-localization';

import { deviceSettings } from './deviceSettings';

jest.mock('expo-localization', () => ({ Weekday: { SUNDAY: 1 }, getCalendars: jest.fn(), getLocales: jest.fn() }));

function setSystemSettings(calendar: object, locale: object = {}) {
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
  (getLocales as jest.Mock).mockReturnValue([locale]);
}

it('reads the time zone again on each call', () => {
  setSystemSettings({ timeZone: 'America/New_York' });
  deviceSettings.getTimeZone();
  setSystemSettings({ timeZone: 'Asia/Tokyo' });

  expect(deviceSettings.getTimeZone()).toBe('Asia/Tokyo');
});

it.each([null, 'GMT+1'])("uses the engine's time zone when the system reports %s", (timeZone) => {
  setSystemSettings({ timeZone });

  expect(deviceSettings.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});

it('converts a German locale, with Monday as weekday 1', () => {
  setSystemSettings(
    { uses24hourClock: true, firstWeekday: 2 },
    { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' },
  );

  expect(deviceSettings.getLocale()).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    uses24HourClock: true,
    decimalSeparator: ',',
    firstWeekday: 1,
  });
});
