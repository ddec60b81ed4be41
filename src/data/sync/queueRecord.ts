import { z } from 'zod';

import { changeSchema } from '../../domain/changes/change';
import { doseEntrySchema } from '../../domain/doses/doseEntry';
import { refusalReasonSchema } from '../../domain/refusal';
import type { Notice, PendingChange } from '../appState';

export interface QueuedChange extends PendingChange {
  /** The months of history that must be loaded for the change to show after a restart. */
  months: string[];
}

/** One storage key, so that a change leaves the queue in the same write that adds its notice. */
export interface QueueRecord {
  changes: QueuedChange[];
  notices: Notice[];
}

const noticeBaseSchema = z.object({ id: z.string(), createdAt: z.number() });

export const queueRecordSchema: z.ZodType<QueueRecord> = z.object({
  changes: z.array(
    z.object({
      id: z.int(),
      entity: z.string(),
      payload: changeSchema,
      createdAt: z.number(),
      attempts: z.int(),
      months: z.array(z.string()),
    }),
  ),
  notices: z.array(
    z.discriminatedUnion('kind', [
      noticeBaseSchema.extend({ kind: z.literal('conflict'), storedLog: doseEntrySchema, change: changeSchema }),
      noticeBaseSchema.extend({
        kind: z.literal('refused'),
        change: changeSchema,
        reason: refusalReasonSchema,
        subjectName: z.string().nullable(),
      }),
      noticeBaseSchema.extend({ kind: z.enum(['removedFromHousehold', 'leftHousehold']), unsentChangeCount: z.int() }),
    ]),
  ),
});
