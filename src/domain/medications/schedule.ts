import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import {
  amountSchema,
  idSchema,
  LIMITS,
  localDateSchema,
  localTimeSchema,
  quantitySchema,
  unitSchema,
} from '../fields';
import { addDays, addMonths, countDaysBetween, countMonthsBetween, getWeekday, type LocalDate } from '../time';

/** `doseTimeId` survives an edit of `time`, so a moved dose is still the same dose. */
const doseTimeSchema = z.object({ doseTimeId: idSchema, time: localTimeSchema });
export type DoseTime = z.infer<typeof doseTimeSchema>;

const dosingShape = {
  doseAmount: amountSchema,
  /** The stock that one dose of `doseAmount` uses. */
  unitsPerDose: quantitySchema,
  times: z.array(doseTimeSchema).max(LIMITS.timesPerDay),
  /** Days for `everyN`, months for `monthly`, otherwise null. */
  everyN: z.int().min(1).max(LIMITS.everyNDays).nullable(),
  /** 0 is Sunday. Null unless `repeat` is `weekdays`. */
  weekdays: z.array(z.int().min(0).max(6)).max(7).nullable(),
};

const taperPhaseSchema = z.object({
  ...dosingShape,
  repeat: z.enum(['daily', 'everyN', 'weekdays']),
  lengthDays: z.int().min(1).max(LIMITS.phaseLengthDays),
});
export type TaperPhase = z.infer<typeof taperPhaseSchema>;

/** The field types of a schedule. `scheduleSchema` adds the rules between fields. */
export const scheduleFieldsSchema = z.object({
  ...dosingShape,
  doseUnit: unitSchema,
  /** A `taper` takes its amounts, times and repeat rules from `phases`. `asNeeded` has no slots. */
  repeat: z.enum(['daily', 'everyN', 'weekdays', 'monthly', 'asNeeded', 'taper']),
  phases: z.array(taperPhaseSchema).max(LIMITS.taperPhaseCount).nullable(),
  /** The label's minimum time between two `asNeeded` doses. */
  minIntervalHours: z.number().positive().max(LIMITS.minIntervalHours).nullable(),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  /** Restarts an `everyN` count: the next dose is `everyN` days after this date. */
  anchorDate: localDateSchema.nullable(),
  /** False while the medication is stopped. */
  active: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleFieldsSchema>;
export type Repeat = Schedule['repeat'];

/** What applies on one date: the schedule itself, or one of its taper phases. */
export type Dosing = Pick<Schedule, keyof typeof dosingShape | 'repeat'>;

/** Returns the field that makes `dosing` inconsistent, if any. */
function findInvalidDosingField({ repeat, times, everyN, weekdays }: Dosing): keyof Dosing | null {
  if (repeat === 'asNeeded' || repeat === 'taper') return null;
  const distinctTimes = uniqBy(
    uniqBy(times, ({ time }) => time),
    ({ doseTimeId }) => doseTimeId,
  );
  if (times.length === 0 || distinctTimes.length < times.length) return 'times';
  if (repeat === 'everyN' && everyN === null) return 'everyN';
  if (repeat === 'monthly' && (everyN === null || everyN > LIMITS.everyNMonths)) return 'everyN';
  if (repeat === 'weekdays' && !weekdays?.length) return 'weekdays';
  return null;
}

export const scheduleSchema = scheduleFieldsSchema.superRefine((schedule, context) => {
  const addIssue = (...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', path, message: `${path.join('.')} is invalid for repeat ${schedule.repeat}` });

  const invalidField = findInvalidDosingField(schedule);
  if (invalidField) addIssue(invalidField);
  if (schedule.endDate !== null && schedule.endDate < schedule.startDate) addIssue('endDate');
  if (schedule.repeat === 'taper' && !schedule.phases?.length) addIssue('phases');
  schedule.phases?.forEach((phase, phaseIndex) => {
    const invalidPhaseField = findInvalidDosingField(phase);
    if (invalidPhaseField) addIssue('phases', phaseIndex, invalidPhaseField);
  });
});

export interface DatedPhase {
  phase: TaperPhase;
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the consecutive phases of a taper with their dates, or none for another repeat rule. */
export function listDatedPhases(schedule: Schedule): DatedPhase[] {
  const phases = schedule.repeat === 'taper' ? (schedule.phases ?? []) : [];
  return phases.map((phase, phaseIndex) => {
    const offsetDays = sumBy(phases.slice(0, phaseIndex), ({ lengthDays }) => lengthDays);
    const startDate = addDays(schedule.startDate, offsetDays);
    return { phase, startDate, endDate: addDays(startDate, phase.lengthDays - 1) };
  });
}

/** Returns the last date that can have a dose, or null when the schedule is ongoing. */
export function getLastDate(schedule: Schedule): LocalDate | null {
  const taperEndDate = listDatedPhases(schedule).at(-1)?.endDate ?? null;
  if (taperEndDate === null || schedule.endDate === null) return taperEndDate ?? schedule.endDate;
  return taperEndDate < schedule.endDate ? taperEndDate : schedule.endDate;
}

function isDoseDate({ repeat, everyN, weekdays }: Dosing, firstDate: LocalDate, date: LocalDate): boolean {
  switch (repeat) {
    case 'daily':
      return true;
    case 'everyN':
      return date >= firstDate && countDaysBetween(firstDate, date) % (everyN ?? 1) === 0;
    case 'weekdays':
      return weekdays?.includes(getWeekday(date)) ?? false;
    case 'monthly': {
      // A date before the 28th matches only on the same day of the month, which avoids most calendar arithmetic.
      if (date.slice(8) < '28' && date.slice(8) !== firstDate.slice(8)) return false;
      const monthCount = countMonthsBetween(firstDate, date);
      return monthCount % (everyN ?? 1) === 0 && addMonths(firstDate, monthCount) === date;
    }
    default:
      return false;
  }
}

/** Returns the amount and times that `schedule` has on `date`, or null when it has no dose that day. */
export function getDosingOnDate(schedule: Schedule, date: LocalDate): Dosing | null {
  const { active, repeat, startDate, endDate, anchorDate, everyN } = schedule;
  if (!active || date < startDate || (endDate !== null && date > endDate)) return null;

  if (repeat === 'taper') {
    const datedPhase = listDatedPhases(schedule).find((candidate) => date <= candidate.endDate);
    return datedPhase && isDoseDate(datedPhase.phase, datedPhase.startDate, date) ? datedPhase.phase : null;
  }
  const firstDate = repeat === 'everyN' && anchorDate !== null ? addDays(anchorDate, everyN ?? 1) : startDate;
  return isDoseDate(schedule, firstDate, date) ? schedule : null;
}

/** Returns the longest gap between two dose dates. With several weekdays the gap is under a week, and counts as 1. */
export function getIntervalDays({ repeat, everyN, weekdays }: Dosing): number {
  if (repeat === 'monthly') return 31 * (everyN ?? 1);
  if (repeat === 'everyN') return everyN ?? 1;
  return repeat === 'weekdays' && weekdays?.length === 1 ? 7 : 1;
}
