import { resolveEffectiveFrom } from '../changes/medicationChanges';
import { type Dose, findLastGivenEntry, listDoses } from '../doses/dose';
import { type DoseGap, findLongGap, findShortGap } from '../doses/doseGaps';
import type { ScheduledSlot } from '../doses/slots';
import { listUpcomingSlots } from '../doses/upcomingSlots';
import { LIMITS } from '../fields';
import { mergeDocuments } from '../householdData';
import {
  appendScheduleVersion,
  getCurrentSchedule,
  getEffectiveFrom,
  type Medication,
} from '../medications/medication';
import type { Schedule } from '../medications/schedule';
import { addDays } from '../time';
import { type EditContext, getMedicationEdit } from './medicationEdit';
import { parseMedicationValues } from './medicationForm';
import type { MedicationValues } from './medicationValues';

export interface MedicationPreview {
  schedule: Schedule;
  nextSlots: ScheduledSlot[];
  irregularGap: DoseGap | null;
}

export interface PreviewContext extends Omit<EditContext, 'initialMedication'> {
  /** Null for a new medication. */
  initialMedication: EditContext['initialMedication'] | null;
  nowMs: number;
}

const PREVIEW_SLOT_COUNT = 3;

/** Returns the scheduled doses from yesterday to tomorrow, as they will be once `medication` is saved. */
function listAdjacentDoses(medication: Medication, { data, today, timeZone }: PreviewContext): Dose[] {
  const editedData = mergeDocuments(data, { medications: [medication] });
  const range = { startDate: addDays(today, -1), endDate: addDays(today, 1) };
  return listDoses(editedData, range, timeZone, { medicationId: medication.id }).filter(
    ({ isAsNeeded }) => !isAsNeeded,
  );
}

/** Returns the schedule and the next doses as they will be after saving, or null while the schedule is incomplete. */
export function getMedicationPreview(values: MedicationValues, context: PreviewContext): MedicationPreview | null {
  const { data, initialMedication, nowMs, timeZone, decimalSeparator } = context;
  const parsed = parseMedicationValues(values, decimalSeparator);
  if (!parsed.isScheduleComplete) return null;

  const stored = initialMedication && data.medications[initialMedication.id];
  const schedule = stored
    ? { ...getCurrentSchedule(stored), ...getMedicationEdit(values, { ...context, initialMedication }).schedule }
    : parsed.schedule;
  const editorFrom = getEffectiveFrom(nowMs, timeZone);
  const newVersion = { effectiveFrom: stored ? resolveEffectiveFrom(data, editorFrom) : editorFrom, schedule };
  const scheduleVersions = appendScheduleVersion(stored?.scheduleVersions ?? [], newVersion, nowMs);
  const medication = { id: stored?.id ?? 'preview', scheduleVersions };
  // The rest of today and the first slot of tomorrow.
  const slots = listUpcomingSlots(data, medication, nowMs, timeZone, LIMITS.timesPerDay + 1);
  const lastGivenAtMs = findLastGivenEntry(data, medication.id)?.actedAt ?? null;
  const adjacentDoses = stored ? listAdjacentDoses({ ...stored, scheduleVersions }, context) : [];
  return {
    schedule,
    nextSlots: slots.slice(0, PREVIEW_SLOT_COUNT),
    irregularGap: findShortGap(schedule, lastGivenAtMs, slots) ?? findLongGap(schedule, adjacentDoses, nowMs),
  };
}
