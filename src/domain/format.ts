import { memoize } from 'es-toolkit/function/memoize';

import type { DecimalSeparator } from './parseDecimal';
import { getLocalDate, getLocalTime, getWallClockMs, type LocalDate, type LocalTime, MINUTE_MS } from './time';

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  decimalSeparator: DecimalSeparator;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  /** Mar 8 */
  short: { month: 'short', day: 'numeric' },
  /** Mar 8, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Mon, Mar 8 */
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Monday, March 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** March 2027 */
  monthAndYear: { year: 'numeric', month: 'long' },
  /** Mar */
  month: { month: 'short' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** M */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** Units that take an `s` above 1. Any other unit is shown as typed. */
const COUNTABLE_UNITS = ['tablet', 'capsule', 'unit', 'drop', 'chew', 'puff', 'sachet', 'pipette', 'scoop', 'dose'];

export const NO_BREAK_SPACE = '\u00a0';

export interface Formatter {
  locale: LocaleSettings;
  timeZone: string;
  /** `07:00`, or `7:00 AM` with a no-break space. */
  formatLocalTime(localTime: LocalTime): string;
  formatTime(instantMs: number): string;
  formatDate(localDate: LocalDate, style: DateStyle): string;
  /** `Mar 8, 08:02` */
  formatDateTime(instantMs: number): string;
  /** Has no grouping, so `parseDecimal` reads the text back. Shows at most 4 decimal places by default. */
  formatNumber(value: number, maxDecimalPlaces?: number): string;
  /** `1 tablet`, `2 tablets`, `0.5 mL` */
  formatAmount(amount: number, unit: string): string;
}

/** Formats wall-clock values in UTC, so no result depends on the engine's cached zone. Results are memoized. */
export function createFormatter(locale: LocaleSettings, timeZone: string): Formatter {
  const createWallClockFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale.languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  const timeFormat = createWallClockFormat(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const getDateFormatter = memoize((style: DateStyle) => {
    const dateFormat = createWallClockFormat(DATE_STYLES[style]);
    return memoize((localDate: LocalDate) => dateFormat.format(getWallClockMs(localDate)));
  });

  const formatLocalTime = memoize((localTime: LocalTime) =>
    timeFormat.format(getWallClockMs('2000-01-01', localTime)).replace(/\s/g, NO_BREAK_SPACE),
  );
  const formatTime = (instantMs: number): string => formatLocalTime(getLocalTime(instantMs, timeZone));
  const formatDate = (localDate: LocalDate, style: DateStyle): string => getDateFormatter(style)(localDate);
  const formatNumber = (value: number, maxDecimalPlaces = 4): string =>
    String(Number(value.toFixed(maxDecimalPlaces))).replace('.', locale.decimalSeparator);

  return {
    locale,
    timeZone,
    formatLocalTime,
    formatTime,
    formatDate,
    formatNumber,
    formatDateTime: (instantMs) =>
      `${formatDate(getLocalDate(instantMs, timeZone), 'short')}, ${formatTime(instantMs)}`,
    formatAmount: (amount, unit) => `${formatNumber(amount)} ${formatUnit(amount, unit)}`,
  };
}

/** Returns `unit` in the singular or plural that `amount` needs. */
export function formatUnit(amount: number, unit: string): string {
  const isPlural = COUNTABLE_UNITS.includes(unit) && (amount > 1 || amount === 0);
  return isPlural ? `${unit}s` : unit;
}

/** `1 change`, `2 changes`. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `45 min`, `3 h 50 min`, or whole days from 48 hours. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 48) return formatCount(Math.floor(hourCount / 24), 'day');
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount % 60 === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount % 60} min`;
}
