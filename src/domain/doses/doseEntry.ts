import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';

import {
  amountSchema,
  idSchema,
  instantSchema,
  isLive,
  localDateSchema,
  localTimeSchema,
  noteSchema,
  quantitySchema,
  syncedDocumentSchema,
  unitSchema,
} from '../fields';

export const doseActionSchema = z.enum(['given', 'skipped']);
export type DoseAction = z.infer<typeof doseActionSchema>;

/** Identifies one dose on every phone, even after an edit of its time has changed its `slotId`. */
export const doseAddressSchema = z.object({ medicationId: idSchema, date: localDateSchema, doseTimeId: idSchema });
export type DoseAddress = z.infer<typeof doseAddressSchema>;

/** One planned dose. A log copies it, so the log stays true after the schedule changes. */
export const doseSlotSchema = doseAddressSchema.extend({
  /** `{medicationId}_{YYYYMMDD}_{HHmm}` in wall-clock time, with a `_{doseTimeId}` suffix where that is not unique. */
  slotId: z.string().regex(/^[A-Za-z0-9_-]{1,160}$/),
  time: localTimeSchema,
  scheduledAt: instantSchema,
  doseAmount: amountSchema,
  doseUnit: unitSchema,
  unitsPerDose: quantitySchema,
  isAsNeeded: z.boolean(),
});
export type DoseSlot = z.infer<typeof doseSlotSchema>;

/** What a member reports about a dose. */
export const doseReportSchema = z.object({
  action: doseActionSchema,
  actedAt: instantSchema,
  /** True when the OS replayed a notification action without its tap time. */
  isTimeApproximate: z.boolean(),
  /** The amount given, in `doseUnit`. It can differ from the planned `doseAmount`. */
  amount: amountSchema,
  note: noteSchema,
});
export type DoseReport = z.infer<typeof doseReportSchema>;

export const conflictAnswerSchema = z.enum(['sameDose', 'givenToo']);
export type ConflictAnswer = z.infer<typeof conflictAnswerSchema>;

/** A document of `doseLogs` (the first write for a dose) or of `doseConflicts` (a later Given for the same dose). */
export const doseEntrySchema = syncedDocumentSchema.extend({
  ...doseSlotSchema.shape,
  ...doseReportSchema.shape,
  kind: z.enum(['log', 'conflict']),
  /** The `changeId` that created the entry. It stays the same when a conflict replaces an undone log. */
  logId: z.string(),
  petId: z.string(),
  /** Null after the author's account is deleted. */
  byUserId: z.string().nullable(),
  deviceId: z.string().nullable(),
  serverReceivedAt: z.number(),
  /** The stock actually deducted, which an undo restores. It is less than the dose used when the stock reached 0. */
  stockDeducted: z.number(),
  /** The author's answer when another Given came first. */
  answer: conflictAnswerSchema.nullable(),
});
export type DoseEntry = z.infer<typeof doseEntrySchema>;

export function getDoseKey({ medicationId, date, doseTimeId }: DoseAddress): string {
  return `${medicationId}_${date}_${doseTimeId}`;
}

export function getDoseAddress({ medicationId, date, doseTimeId }: DoseAddress): DoseAddress {
  return { medicationId, date, doseTimeId };
}

export function isSameDose(first: DoseAddress, second: DoseAddress): boolean {
  return (
    first.medicationId === second.medicationId && first.doseTimeId === second.doseTimeId && first.date === second.date
  );
}

function compareEntries(first: DoseEntry, second: DoseEntry): number {
  if (first.kind !== second.kind) return first.kind === 'log' ? -1 : 1;
  return first.serverReceivedAt - second.serverReceivedAt || first.version - second.version;
}

/**
 * Returns the live entries of one dose: the winning log, then the conflicts by arrival. The two collections sync
 * separately, so a promoted conflict can briefly be in both.
 */
export function orderEntries(entries: DoseEntry[]): DoseEntry[] {
  return uniqBy(entries.filter(isLive).sort(compareEntries), ({ logId }) => logId);
}

export function listGivenEntries(orderedEntries: DoseEntry[]): DoseEntry[] {
  return orderedEntries.filter(({ action }) => action === 'given');
}

/** Returns the entry that a later writer is told about: the first Given, and without one the winning log. */
export function findDecidingEntry(orderedEntries: DoseEntry[]): DoseEntry | null {
  return listGivenEntries(orderedEntries)[0] ?? orderedEntries[0] ?? null;
}

/** Returns the entries that each put medication into the pet: the first Given, and each confirmed second one. */
export function listAdministeredEntries(orderedEntries: DoseEntry[]): DoseEntry[] {
  return listGivenEntries(orderedEntries).filter(({ answer }, index) => index === 0 || answer === 'givenToo');
}

/** Returns the Given entries after the first that are unanswered or confirmed as a second dose. */
export function listDuplicateEntries(orderedEntries: DoseEntry[]): DoseEntry[] {
  return listGivenEntries(orderedEntries).filter(({ answer }, index) => index > 0 && answer !== 'sameDose');
}
