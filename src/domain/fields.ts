import { z } from 'zod';

import { isValidTimeZone } from './time';

/** Size limits, enforced by the schemas on the phone and on the server. Text lengths are in characters. */
export const LIMITS = {
  nameLength: 40,
  medicationNameLength: 60,
  unitLength: 20,
  noteLength: 500,
  emailLength: 254,
  photoBytes: 60_000,
  timesPerDay: 6,
  taperPhaseCount: 12,
  scheduleVersionCount: 400,
  everyNDays: 365,
  everyNMonths: 12,
  phaseLengthDays: 365,
  minIntervalHours: 720,
  quantity: 100_000,
  changesPerBatch: 25,
} as const;

/** A client-generated id. It has no `/` or `_`, so it is safe in a Firestore path and in a composite id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const userIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(2200, 0, 1));
export const localDateSchema = z.iso.date().regex(/^(19|20|21)/);
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'timeZone must be an IANA time zone');
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteSchema = z.string().trim().max(LIMITS.noteLength).nullable();
export const amountSchema = z.number().positive().max(LIMITS.quantity);
export const quantitySchema = z.number().min(0).max(LIMITS.quantity);
export const unitSchema = z.string().trim().min(1).max(LIMITS.unitLength);

/** The fields of every document that syncs to the phones. */
export const syncedDocumentSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  /** The household's revision at the last write. It increases across all of the household's documents. */
  version: z.int(),
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
});
export type SyncedDocument = z.infer<typeof syncedDocumentSchema>;

export function isLive(document: SyncedDocument): boolean {
  return document.deletedAt === null;
}
