import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import { isLive } from '../fields';
import type { HouseholdData } from '../householdData';
import type { Medication } from '../medications/medication';
import { type DateRange, getInstantMs, listDates, type LocalDate } from '../time';
import {
  type DoseAction,
  type DoseAddress,
  type DoseEntry,
  type DoseSlot,
  getDoseKey,
  isSameDose,
  listGivenEntries,
  orderEntries,
} from './doseEntry';
import { isMissedAt, listSlots } from './slots';

export type DoseStatus = 'due' | 'given' | 'skipped' | 'missed';

/** A slot with everything that was logged for it. */
export interface Dose extends DoseSlot {
  key: string;
  petId: string;
  /** The winning log first. Empty while the dose is unlogged. */
  entries: DoseEntry[];
}

export interface DoseFilter {
  petId?: string;
  medicationId?: string;
}

/** Returns only the slot fields of a dose or an entry. */
export function getDoseSlot(source: DoseSlot): DoseSlot {
  return {
    slotId: source.slotId,
    medicationId: source.medicationId,
    date: source.date,
    doseTimeId: source.doseTimeId,
    time: source.time,
    scheduledAt: source.scheduledAt,
    doseAmount: source.doseAmount,
    doseUnit: source.doseUnit,
    unitsPerDose: source.unitsPerDose,
    isAsNeeded: source.isAsNeeded,
  };
}

/** Any Given makes the dose count as given. */
export function getLoggedAction(entries: DoseEntry[]): DoseAction | null {
  if (entries.length === 0) return null;
  return entries.some(({ action }) => action === 'given') ? 'given' : 'skipped';
}

/** A log takes precedence over the time, so a late log replaces `missed`. */
export function getDoseStatus(dose: Dose, nowMs: number): DoseStatus {
  return getLoggedAction(dose.entries) ?? (isMissedAt(dose.scheduledAt, nowMs) ? 'missed' : 'due');
}

export function listDoseEntries(data: HouseholdData, address: DoseAddress): DoseEntry[] {
  return orderEntries((data.doseEntriesByDate[address.date] ?? []).filter((entry) => isSameDose(entry, address)));
}

/** A logged dose shows the time and amount that it was logged with, and exists even if its slot no longer does. */
function createDoses(medication: Medication, entries: DoseEntry[], date: LocalDate, timeZone: string): Dose[] {
  const createDose = (slot: DoseSlot, doseEntries: DoseEntry[], scheduledAt: number): Dose =>
    Object.assign(getDoseSlot(slot), {
      key: getDoseKey(slot),
      petId: medication.petId,
      entries: doseEntries,
      scheduledAt,
    });

  const loggedDoses = Object.values(groupBy(entries, getDoseKey)).flatMap((group) => {
    const doseEntries = orderEntries(group);
    const [log] = doseEntries;
    if (!log) return [];
    return [createDose(log, doseEntries, log.isAsNeeded ? log.actedAt : getInstantMs(date, log.time, timeZone))];
  });
  const unloggedDoses = (isLive(medication) ? listSlots(medication, date, timeZone) : [])
    .filter((slot) => !loggedDoses.some(({ doseTimeId }) => doseTimeId === slot.doseTimeId))
    .map((slot) => createDose(slot, [], slot.scheduledAt));
  return [...loggedDoses, ...unloggedDoses];
}

/** Returns the doses of `date`, as-needed ones included, by time, then pet, then medication. */
export function listDosesOnDate(
  data: HouseholdData,
  date: LocalDate,
  timeZone: string,
  filter: DoseFilter = {},
): Dose[] {
  const entriesByMedicationId = groupBy(data.doseEntriesByDate[date] ?? [], ({ medicationId }) => medicationId);
  const getPetCreatedAt = ({ petId }: Medication): number => data.pets[petId]?.createdAt ?? 0;
  return Object.values(data.medications)
    .filter(({ id, petId }) => (filter.petId ?? petId) === petId && (filter.medicationId ?? id) === id)
    .filter(({ petId }) => data.pets[petId]?.deletedAt === null)
    .sort((first, second) => getPetCreatedAt(first) - getPetCreatedAt(second) || first.createdAt - second.createdAt)
    .flatMap((medication) => createDoses(medication, entriesByMedicationId[medication.id] ?? [], date, timeZone))
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
}

/** The months of `range` must be loaded, or their logged doses are returned as unlogged. */
export function listDoses(data: HouseholdData, range: DateRange, timeZone: string, filter: DoseFilter = {}): Dose[] {
  return listDates(range).flatMap((date) => listDosesOnDate(data, date, timeZone, filter));
}

/** Returns one medication's doses of `date`, in no particular order, without visiting the other medications. */
export function listMedicationDoses(
  data: HouseholdData,
  medicationId: string,
  date: LocalDate,
  timeZone: string,
): Dose[] {
  const medication = data.medications[medicationId];
  if (!medication || data.pets[medication.petId]?.deletedAt !== null) return [];
  const entries = (data.doseEntriesByDate[date] ?? []).filter((entry) => entry.medicationId === medicationId);
  return createDoses(medication, entries, date, timeZone);
}

export function findDose(data: HouseholdData, address: DoseAddress, timeZone: string): Dose | null {
  const doses = listMedicationDoses(data, address.medicationId, address.date, timeZone);
  return doses.find((dose) => isSameDose(dose, address)) ?? null;
}

/** Returns the most recent Given of a medication in the loaded months. */
export function findLastGivenEntry(data: HouseholdData, medicationId: string): DoseEntry | null {
  const givenEntries = listGivenEntries(
    Object.values(data.doseEntriesByDate).flatMap((entries) =>
      entries.filter((entry) => entry.medicationId === medicationId && isLive(entry)),
    ),
  );
  return maxBy(givenEntries, ({ actedAt }) => actedAt) ?? null;
}
