import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** A calendar date without a zone, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant at which a UTC clock shows `localDate` and `localTime`. */
export function getWallClockMs(localDate: LocalDate, localTime: LocalTime = '00:00'): number {
  return Date.parse(`${localDate}T${localTime}:00Z`);
}

function toUtcDate(instantMs: number): LocalDate {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** The home zone comes from another phone. Where an older time zone database lacks it, it counts as UTC. */
function readOffsetMs(instantMs: number, timeZone: string): number {
  return isValidTimeZone(timeZone) ? dayjs(instantMs).tz(timeZone).utcOffset() * MINUTE_MS : 0;
}

const midnightOffsetCache = new Map<string, number>();

function getMidnightOffsetMs(utcDayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone}/${utcDayIndex}`;
  const offsetMs = midnightOffsetCache.get(cacheKey) ?? readOffsetMs(utcDayIndex * DAY_MS, timeZone);
  midnightOffsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** `Intl` is slow on Hermes, so it is called once a day of calendar, and per instant only on a day with a transition. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const utcDayIndex = Math.floor(instantMs / DAY_MS);
  const startOffsetMs = getMidnightOffsetMs(utcDayIndex, timeZone);
  const hasTransition = startOffsetMs !== getMidnightOffsetMs(utcDayIndex + 1, timeZone);
  return hasTransition ? readOffsetMs(instantMs, timeZone) : startOffsetMs;
}

/**
 * Converts a wall-clock time in `timeZone` to epoch milliseconds. A time that daylight saving skips moves forward by the
 * gap (02:30 becomes 03:30), and a repeated time uses its first occurrence.
 */
export function getInstantMs(localDate: LocalDate, localTime: LocalTime, timeZone: string): number {
  const wallClockMs = getWallClockMs(localDate, localTime);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;

  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

export function getLocalDate(instantMs: number, timeZone: string): LocalDate {
  return toUtcDate(instantMs + getOffsetMs(instantMs, timeZone));
}

export function getLocalTime(instantMs: number, timeZone: string): LocalTime {
  return new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString().slice(11, 16);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(getWallClockMs(localDate) + dayCount * DAY_MS);
}

/** A day that the target month lacks becomes its last day: 31 January plus 1 month is 28 February. */
export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return toUtcDate(dayjs.utc(localDate).add(monthCount, 'month').valueOf());
}

/** Returns `endDate - startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getWallClockMs(endDate) - getWallClockMs(startDate)) / DAY_MS;
}

/** Counts month boundaries, ignoring the day: 31 January to 1 February is 1. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const getMonthIndex = (date: LocalDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(endDate) - getMonthIndex(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(getWallClockMs(localDate)).getUTCDay();
}

export function getMonth(localDate: LocalDate): Month {
  return localDate.slice(0, 7);
}

export function getUtcMonth(instantMs: number): Month {
  return getMonth(toUtcDate(instantMs));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

export function listMonths({ startDate, endDate }: DateRange): Month[] {
  const monthCount = Math.max(0, countMonthsBetween(startDate, endDate) + 1);
  return Array.from({ length: monthCount }, (_, index) => getMonth(addMonths(startDate, index)));
}

const validTimeZoneCache = new Set<string>();

/** Only valid names are cached, so requests cannot fill the server's memory. */
export function isValidTimeZone(timeZone: string): boolean {
  const cacheKey = timeZone.toLowerCase();
  if (validTimeZoneCache.has(cacheKey)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    validTimeZoneCache.add(cacheKey);
    return true;
  } catch {
    return false;
  }
}
