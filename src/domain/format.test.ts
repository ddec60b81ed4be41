import { LOCALE, parseInstant, TIME_ZONE } from '../../dev/testing/fixtures';
import { createFormatter, formatDuration } from './format';
import { MINUTE_MS } from './time';

const formatter = createFormatter(LOCALE, TIME_ZONE);

it('formats a time on a 24-hour clock', () => {
  expect(formatter.formatTime(parseInstant('2027-03-08 00:02'))).toBe('00:02');
});

it('formats a time on a 12-hour clock, with a no-break space', () => {
  const twelveHourFormatter = createFormatter({ ...LOCALE, uses24HourClock: false }, TIME_ZONE);

  expect(twelveHourFormatter.formatLocalTime('19:00')).toBe('7:00\u00a0PM');
});

it('formats a date without shifting it into the zone', () => {
  expect(formatter.formatDate('2027-03-01', 'medium')).toBe('Mar 1, 2027');
});

it('uses the Gregorian calendar in a locale that has another one', () => {
  const thaiFormatter = createFormatter({ ...LOCALE, languageTag: 'th-TH' }, TIME_ZONE);

  expect(thaiFormatter.formatDate('2027-03-01', 'monthAndYear')).toContain('2027');
});

it('formats a number with the decimal separator of the locale and no grouping', () => {
  expect(createFormatter({ ...LOCALE, decimalSeparator: ',' }, TIME_ZONE).formatNumber(1000.5)).toBe('1000,5');
});

it.each([
  [0.5, 'tablet', '0.5 tablet'],
  [2, 'tablet', '2 tablets'],
  [2, 'mL', '2 mL'],
])('formats %d of %s as %s', (amount, unit, expected) => {
  expect(formatter.formatAmount(amount, unit)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [230, '3 h 50 min'],
  [3000, '2 days'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});
