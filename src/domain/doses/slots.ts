import type { Medication, ScheduleVersion } from '../medications/medication';
import { getDosingOnDate, getIntervalDays, type Schedule } from '../medications/schedule';
import { getInstantMs, getWallClockMs, HOUR_MS, type LocalDate, type LocalTime } from '../time';
import type { DoseSlot } from './doseEntry';

export const MISSED_AFTER_MS = 3 * HOUR_MS;

export type SlotSource = Pick<Medication, 'id' | 'scheduleVersions'>;

export interface ScheduledSlot extends DoseSlot {
  /** See `getIntervalDays`. */
  intervalDays: number;
}

type PlannedDose = Pick<
  ScheduledSlot,
  'doseTimeId' | 'time' | 'doseAmount' | 'doseUnit' | 'unitsPerDose' | 'intervalDays'
>;

/** Returns whether a dose at `scheduledAt` is missed at `nowMs`, if it has no log. */
export function isMissedAt(scheduledAt: number, nowMs: number): boolean {
  return nowMs - scheduledAt >= MISSED_AFTER_MS;
}

export function getSlotId(medicationId: string, date: LocalDate, time: LocalTime): string {
  return `${medicationId}_${date.replaceAll('-', '')}_${time.replace(':', '')}`;
}

function listPlannedDoses(schedule: Schedule, date: LocalDate): PlannedDose[] {
  const dosing = getDosingOnDate(schedule, date);
  if (!dosing) return [];
  const { doseAmount, unitsPerDose } = dosing;
  const intervalDays = getIntervalDays(dosing);
  return dosing.times.map(({ doseTimeId, time }) => ({
    doseTimeId,
    time,
    doseAmount,
    doseUnit: schedule.doseUnit,
    unitsPerDose,
    intervalDays,
  }));
}

/**
 * Applies an edit to the doses of the day on which it was made. A dose that was already missed stays as it was. No dose
 * is added at, or moved to, a time that would make it missed at once.
 */
function applySameDayEdit(doses: PlannedDose[], previousSchedule: Schedule, edit: ScheduleVersion): PlannedDose[] {
  const { date, time: editTime } = edit.effectiveFrom;
  const isMissed = ({ time }: PlannedDose): boolean =>
    isMissedAt(getWallClockMs(date, time), getWallClockMs(date, editTime));
  const editedDoses = listPlannedDoses(edit.schedule, date);

  const keptDoses = doses.flatMap((dose) => {
    if (isMissed(dose)) return [dose];
    const editedDose = editedDoses.find(({ doseTimeId }) => doseTimeId === dose.doseTimeId);
    if (!editedDose) return [];
    return [isMissed(editedDose) ? { ...editedDose, time: dose.time } : editedDose];
  });
  const existingIds = [...doses, ...listPlannedDoses(previousSchedule, date)].map(({ doseTimeId }) => doseTimeId);
  const addedDoses = editedDoses.filter((dose) => !existingIds.includes(dose.doseTimeId) && !isMissed(dose));
  return [...keptDoses, ...addedDoses];
}

/** The first version covers its whole day, so the morning's dose can be logged on the day a medication is added. */
function listDosesAcrossVersions(versions: ScheduleVersion[], date: LocalDate): PlannedDose[] {
  let baseVersion = versions[0];
  if (!baseVersion || baseVersion.effectiveFrom.date > date) return [];

  const sameDayEdits: ScheduleVersion[] = [];
  for (const version of versions.slice(1)) {
    if (version.effectiveFrom.date < date) baseVersion = version;
    else if (version.effectiveFrom.date === date) sameDayEdits.push(version);
  }

  let doses = listPlannedDoses(baseVersion.schedule, date);
  let previousSchedule = baseVersion.schedule;
  for (const edit of sameDayEdits) {
    doses = applySameDayEdit(doses, previousSchedule, edit);
    previousSchedule = edit.schedule;
  }
  return doses;
}

function deriveSlots(medication: SlotSource, date: LocalDate, timeZone: string): ScheduledSlot[] {
  const doses = listDosesAcrossVersions(medication.scheduleVersions, date);
  return doses
    .map((dose, index) => {
      const slotId = getSlotId(medication.id, date, dose.time);
      // An edit can leave two doses at one time for the rest of its day.
      const isDuplicateTime = doses.findIndex(({ time }) => time === dose.time) < index;
      return {
        ...dose,
        slotId: isDuplicateTime ? `${slotId}_${dose.doseTimeId}` : slotId,
        medicationId: medication.id,
        date,
        scheduledAt: getInstantMs(date, dose.time, timeZone),
        isAsNeeded: false,
      };
    })
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
}

/** An edit replaces `scheduleVersions`, which releases the slots that were derived from it. */
const slotCaches = new WeakMap<ScheduleVersion[], Map<string, ScheduledSlot[]>>();

/** Returns the slots of one medication on `date`, in time order. Only `scheduledAt` depends on `timeZone`. */
export function listSlots(medication: SlotSource, date: LocalDate, timeZone: string): readonly ScheduledSlot[] {
  const cache = slotCaches.get(medication.scheduleVersions) ?? new Map<string, ScheduledSlot[]>();
  slotCaches.set(medication.scheduleVersions, cache);
  const cacheKey = `${medication.id}/${date}/${timeZone}`;
  const slots = cache.get(cacheKey) ?? deriveSlots(medication, date, timeZone);
  cache.set(cacheKey, slots);
  return slots;
}
