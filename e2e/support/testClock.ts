import { TIME_ZONE } from '../../dev/testing/fixtures';
import { addDays, getInstantMs, getLocalDate, type LocalTime } from '../../src/domain/time';

/** "Today" on the test phones. It is yesterday, so that every time of day is in the past for the server. */
export const TEST_DATE = addDays(getLocalDate(Date.now(), TIME_ZONE), -1);

/** Returns `time` in New York, `dayOffset` days after `TEST_DATE`. */
export function getTestInstantMs(time: LocalTime, dayOffset = 0): number {
  return getInstantMs(addDays(TEST_DATE, dayOffset), time, TIME_ZONE);
}

export const DEFAULT_NOW_MS = getTestInstantMs('08:02');
