import { z } from 'zod';

import {
  instantSchema,
  isLive,
  LIMITS,
  localDateSchema,
  localTimeSchema,
  noteSchema,
  quantitySchema,
  syncedDocumentSchema,
} from '../fields';
import { DAY_MS, getLocalDate, getLocalTime, type LocalDate } from '../time';
import { getLastDate, type Schedule, scheduleFieldsSchema } from './schedule';

/** When an edit was made. The wall-clock fields are the editor's, so every phone derives the same slots in any zone. */
export const effectiveFromSchema = z.object({
  instantMs: instantSchema,
  date: localDateSchema,
  time: localTimeSchema,
});
export type EffectiveFrom = z.infer<typeof effectiveFromSchema>;

const scheduleVersionSchema = z.object({ effectiveFrom: effectiveFromSchema, schedule: scheduleFieldsSchema });
export type ScheduleVersion = z.infer<typeof scheduleVersionSchema>;

/** The editable fields that have no history. */
export const medicationFieldsSchema = z.object({
  name: z.string().trim().min(1).max(LIMITS.medicationNameLength),
  form: z.enum(['pill', 'liquid', 'injection', 'other']),
  instructions: noteSchema,
  stockCount: quantitySchema.nullable(),
  refillThreshold: quantitySchema.nullable(),
});
export type MedicationFields = z.infer<typeof medicationFieldsSchema>;
export type MedicationForm = MedicationFields['form'];

export const medicationSchema = syncedDocumentSchema.extend({
  ...medicationFieldsSchema.shape,
  petId: z.string(),
  createdAt: z.number(),
  /** Oldest first and never empty. The last one is the current schedule. */
  scheduleVersions: z.array(scheduleVersionSchema).min(1),
  /** The stock after the last refill or count: the full width of the stock bar. */
  stockCapacity: z.number().nullable(),
  /** True from the crossing of `refillThreshold` until the stock is above it again. */
  isRefillAlertActive: z.boolean(),
  /** The number of crossings so far. A phone notifies once for each value. */
  refillAlertCount: z.int(),
  /** The latest changes in this document, so that a phone does not apply one again while it is still queued. */
  recentChangeIds: z.array(z.string()),
});
export type Medication = z.infer<typeof medicationSchema>;

export type MedicationStatus = 'active' | 'stopped' | 'ended';

/** Longer than the longest history window. */
const SCHEDULE_VERSION_RETENTION_MS = 400 * DAY_MS;

export function getEffectiveFrom(instantMs: number, timeZone: string): EffectiveFrom {
  return { instantMs, date: getLocalDate(instantMs, timeZone), time: getLocalTime(instantMs, timeZone) };
}

export function getCurrentSchedule(medication: Pick<Medication, 'id' | 'scheduleVersions'>): Schedule {
  const lastVersion = medication.scheduleVersions.at(-1);
  if (!lastVersion) throw new Error(`scheduleVersions of medication ${medication.id} must not be empty`);
  return lastVersion.schedule;
}

/** Only an `active` medication counts against the plan. One that starts later is `active`. */
export function getMedicationStatus(medication: Medication, today: LocalDate): MedicationStatus {
  const schedule = getCurrentSchedule(medication);
  if (!schedule.active || !isLive(medication)) return 'stopped';
  const lastDate = getLastDate(schedule);
  return lastDate !== null && lastDate < today ? 'ended' : 'active';
}

export function isLaterOnWallClock(first: EffectiveFrom, second: EffectiveFrom): boolean {
  return `${first.date}T${first.time}` > `${second.date}T${second.time}`;
}

/**
 * Appends `newVersion`, keeping the versions in wall-clock order. An offline edit that arrives after a newer one takes
 * effect with it. A version that is later only because its phone's clock or zone was ahead is replaced, so that it
 * cannot delay this edit; `newVersion.schedule` already includes its fields.
 */
export function appendScheduleVersion(
  versions: ScheduleVersion[],
  newVersion: ScheduleVersion,
  nowMs: number,
): ScheduleVersion[] {
  const newFrom = newVersion.effectiveFrom;
  const oldestInstantMs = Math.min(nowMs, newFrom.instantMs) - SCHEDULE_VERSION_RETENTION_MS;
  const keptVersions = versions.filter(({ effectiveFrom }, index) => {
    const isNewerEdit = effectiveFrom.instantMs > newFrom.instantMs && effectiveFrom.instantMs <= nowMs;
    const supersededAtMs = versions[index + 1]?.effectiveFrom.instantMs ?? Infinity;
    return (isNewerEdit || !isLaterOnWallClock(effectiveFrom, newFrom)) && supersededAtMs > oldestInstantMs;
  });

  const previousFrom = keptVersions.at(-1)?.effectiveFrom;
  const isOutOfOrder = previousFrom && isLaterOnWallClock(previousFrom, newFrom);
  return [...keptVersions, isOutOfOrder ? { ...newVersion, effectiveFrom: previousFrom } : newVersion];
}
