import { type Dose, getDoseSlot, listDosesOnDate } from '../doses/dose';
import { listNextSlots } from '../doses/slotSearch';
import { listMedications } from '../householdData';
import { getCurrentSchedule } from '../medications/medication';
import { addDays, getInstantMs, getLocalDate, HOUR_MS, listDates, type LocalDate, MINUTE_MS } from '../time';
import { SCHEDULE_ID_PREFIX, type ScheduledNotification } from './notification';
import { type DoseNotificationKind, getReminderText, type TextContext } from './reminderText';
import { isDoseSilenced, type PushByDoseKey } from './silencing';
import { getReminderTiming, type ReminderTiming, type TimingByDoseKey } from './timing';

const WINDOW_DAYS = 14;
/** One for the notice at the end of the window, and one for a test reminder. */
const RESERVED_COUNT = 2;
/** An unanswered reminder leaves the screen after this time, so that it is not mistaken for the next dose's. */
const DISPLAY_DURATION_MS = 11 * HOUR_MS;

export interface ReminderScheduleInput extends TextContext {
  nowMs: number;
  leadTimeMinutes: number;
  isFollowUpEnabled: boolean;
  pendingLimit: number;
  timings: TimingByDoseKey;
  pushes: PushByDoseKey;
  pendingChangeIds: string[];
}

export interface ReminderSchedule {
  /** The notifications that should be pending, in firing order. */
  upcoming: ScheduledNotification[];
  /** The fire times, by id, of past notifications that may stay on screen, or pending where the OS is late. */
  elapsedTimeById: Map<string, number>;
  /** The `timings` of the next call. */
  timings: TimingByDoseKey;
}

interface Occurrence {
  dose: Dose;
  kind: DoseNotificationKind;
  fireAtMs: number;
}

function getOccurrenceId({ kind, dose }: Occurrence): string {
  return `${SCHEDULE_ID_PREFIX}${kind}_${dose.key}`;
}

function listOccurrences(dose: Dose, timing: ReminderTiming, isFollowUpEnabled: boolean): Occurrence[] {
  const occurrences: Occurrence[] = [{ dose, kind: 'reminder', fireAtMs: timing.reminderAtMs }];
  if (timing.snoozeAtMs !== null) occurrences.push({ dose, kind: 'snooze', fireAtMs: timing.snoozeAtMs });
  if (isFollowUpEnabled) occurrences.push({ dose, kind: 'followUp', fireAtMs: timing.followUpAtMs });
  return occurrences;
}

/** Starts with yesterday, whose last follow-up can fire after midnight, and adds any earlier date with a snooze. */
function listWindowDates({ timings, nowMs }: ReminderScheduleInput, today: LocalDate): LocalDate[] {
  const snoozedDates = Object.values(timings).flatMap((timing) =>
    timing?.snoozeAtMs && nowMs - timing.snoozeAtMs < DISPLAY_DURATION_MS ? [timing.date] : [],
  );
  const windowDates = listDates({ startDate: addDays(today, -1), endDate: addDays(today, WINDOW_DAYS - 1) });
  return [...new Set([...snoozedDates, ...windowDates])].sort();
}

/** Stops at the first date that leaves more than `capacity` upcoming reminders, since no later one would fit. */
function collectOccurrences(
  input: ReminderScheduleInput,
  today: LocalDate,
  capacity: number,
): { occurrences: Occurrence[]; timings: TimingByDoseKey } {
  const { data, formatter, nowMs } = input;
  const occurrences: Occurrence[] = [];
  const timings: TimingByDoseKey = {};
  const stoppedIds = listMedications(data)
    .filter((medication) => !getCurrentSchedule(medication).active)
    .map(({ id }) => id);
  let upcomingReminderCount = 0;
  for (const date of listWindowDates(input, today)) {
    if (upcomingReminderCount > capacity) break;
    for (const dose of listDosesOnDate(data, date, formatter.timeZone)) {
      if (dose.isAsNeeded || stoppedIds.includes(dose.medicationId)) continue;
      if (isDoseSilenced(data, dose, input.pushes[dose.key], input.pendingChangeIds)) {
        timings[dose.key] = null;
        continue;
      }
      const timing = getReminderTiming(dose, input.timings[dose.key], input.leadTimeMinutes * MINUTE_MS, nowMs);
      timings[dose.key] = timing;
      occurrences.push(...listOccurrences(dose, timing, input.isFollowUpEnabled));
      if (timing.reminderAtMs > nowMs) upcomingReminderCount += 1;
    }
  }
  return { occurrences: occurrences.sort((first, second) => first.fireAtMs - second.fireAtMs), timings };
}

function findFirstReminderAfterWindow(input: ReminderScheduleInput, today: LocalDate): number | null {
  const { timeZone } = input.formatter;
  const windowEndMs = getInstantMs(addDays(today, WINDOW_DAYS), '00:00', timeZone) - 1;
  const instants = listMedications(input.data)
    .flatMap((medication) => listNextSlots(medication, windowEndMs, timeZone, 1))
    .map(({ scheduledAt }) => scheduledAt - input.leadTimeMinutes * MINUTE_MS);
  return instants.length > 0 ? Math.min(...instants) : null;
}

function createDoseNotification(input: ReminderScheduleInput, occurrence: Occurrence): ScheduledNotification {
  const { dose, kind, fireAtMs } = occurrence;
  return {
    id: getOccurrenceId(occurrence),
    kind,
    ...getReminderText(input, dose, kind),
    fireAtMs,
    dose: { householdId: input.data.household.id, slot: getDoseSlot(dose) },
  };
}

function createWindowEndNotice(fireAtMs: number): ScheduledNotification {
  return {
    id: `${SCHEDULE_ID_PREFIX}windowEnd`,
    kind: 'windowEnd',
    title: 'Open Dosetail to keep your reminders',
    body: 'A dose may be due. Reminders have paused, and start again when you open the app.',
    fireAtMs,
    dose: null,
  };
}

/**
 * Computes the notifications that should exist at `nowMs`: the nearest that fit `pendingLimit`, at most 14 days ahead.
 * When any is left out, a final notice replaces the first of them and asks the user to open the app.
 */
export function getReminderSchedule(input: ReminderScheduleInput): ReminderSchedule {
  const { nowMs } = input;
  const today = getLocalDate(nowMs, input.formatter.timeZone);
  const capacity = input.pendingLimit - RESERVED_COUNT;
  const { occurrences, timings } = collectOccurrences(input, today, capacity);

  const future = occurrences.filter(({ fireAtMs }) => fireAtMs > nowMs);
  const upcoming = future.slice(0, capacity).map((occurrence) => createDoseNotification(input, occurrence));
  const firstOmittedAtMs = future[capacity]?.fireAtMs ?? findFirstReminderAfterWindow(input, today);
  if (firstOmittedAtMs !== null) {
    upcoming.push(createWindowEndNotice(Math.max(firstOmittedAtMs, (upcoming.at(-1)?.fireAtMs ?? 0) + MINUTE_MS)));
  }

  const elapsed = occurrences.filter(({ fireAtMs }) => fireAtMs <= nowMs && nowMs - fireAtMs < DISPLAY_DURATION_MS);
  const elapsedTimeById = new Map(elapsed.map((occurrence) => [getOccurrenceId(occurrence), occurrence.fireAtMs]));
  return { upcoming, elapsedTimeById, timings };
}
