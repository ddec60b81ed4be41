import fc from 'fast-check';

import { addDays, addMonths, getInstantMs, getLocalDate, getLocalTime, isValidTimeZone, listMonths } from './time';

describe('getInstantMs', () => {
  it.each([
    ['an ordinary time', '2027-03-01', '08:00', 'America/New_York', '2027-03-01T13:00:00Z'],
    ['a skipped time, moved forward by the gap', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00Z'],
    ['a repeated time, at its first occurrence', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00Z'],
    ['a time after the transition', '2027-11-07', '08:00', 'America/New_York', '2027-11-07T13:00:00Z'],
    ['a repeated time east of UTC', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00Z'],
    ['a 30-minute gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00Z'],
    ['a 45-minute offset', '2027-06-01', '00:00', 'Asia/Kathmandu', '2027-05-31T18:15:00Z'],
    ['UTC', '2027-06-01', '00:00', 'UTC', '2027-06-01T00:00:00Z'],
  ])('converts %s', (_, date, time, timeZone, expected) => {
    expect(getInstantMs(date, time, timeZone)).toBe(Date.parse(expected));
  });
});

it('reads the same wall clock as Intl for any instant and zone', () => {
  const timeZones = fc.constantFrom('America/Santiago', 'Europe/London', 'Pacific/Kiritimati', 'Pacific/Chatham');
  const instants = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2029, 0, 1) });

  fc.assert(
    fc.property(instants, timeZones, (instantMs, timeZone) => {
      const expected = new Date(instantMs).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${getLocalDate(instantMs, timeZone)} ${getLocalTime(instantMs, timeZone)}`).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('clamps a day that the target month lacks', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('lists every month that a range touches', () => {
  expect(listMonths({ startDate: '2026-12-31', endDate: '2027-02-01' })).toEqual(['2026-12', '2027-01', '2027-02']);
});

it('rejects an unknown time zone', () => {
  expect(isValidTimeZone('Mars/Olympus')).toBe(false);
});
