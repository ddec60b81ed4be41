import { z } from 'zod';

import { conflictAnswerSchema, doseAddressSchema, doseReportSchema, doseSlotSchema } from '../doses/doseEntry';
import { amountSchema, idSchema, instantSchema, timeZoneSchema } from '../fields';
import { effectiveFromSchema, medicationFieldsSchema } from '../medications/medication';
import { scheduleFieldsSchema, scheduleSchema } from '../medications/schedule';
import { metricFieldsSchema } from '../metrics/metric';
import { conditionSchema, petFieldsSchema } from '../pet';

const envelopeSchema = z.object({
  /** The idempotency key. A retry sends the same one. */
  changeId: idSchema,
  /** The phone's clock when the user acted. */
  createdAt: instantSchema,
  deviceId: idSchema,
});

/** Set when the author knew of another entry: `givenAfterSkip` for "I gave it", `givenToo` for "I gave it too". */
const logAnswerSchema = z.enum([...conflictAnswerSchema.options, 'givenAfterSkip']);
export type LogAnswer = z.infer<typeof logAnswerSchema>;

/** The new entry's `logId` is the `changeId`. */
export const logDoseChangeSchema = envelopeSchema.extend({
  type: z.literal('logDose'),
  ...doseSlotSchema.shape,
  ...doseReportSchema.shape,
  answer: logAnswerSchema.nullable(),
});

/** Every edit of household data that works offline. */
export const changeSchema = z.discriminatedUnion('type', [
  logDoseChangeSchema,
  envelopeSchema.extend({
    type: z.literal('correctDose'),
    logId: idSchema,
    ...doseSlotSchema.shape,
    ...doseReportSchema.shape,
  }),
  envelopeSchema.extend({ type: z.literal('undoDose'), logId: idSchema, ...doseAddressSchema.shape }),
  envelopeSchema.extend({
    type: z.literal('answerConflict'),
    logId: idSchema,
    ...doseAddressSchema.shape,
    answer: conflictAnswerSchema,
  }),

  envelopeSchema.extend({ type: z.literal('createPet'), petId: idSchema, fields: petFieldsSchema }),
  envelopeSchema.extend({ type: z.literal('updatePet'), petId: idSchema, fields: petFieldsSchema.partial() }),
  envelopeSchema.extend({
    type: z.literal('setPetCondition'),
    petId: idSchema,
    condition: conditionSchema,
    isEnabled: z.boolean(),
  }),
  envelopeSchema.extend({ type: z.literal('deletePet'), petId: idSchema }),

  envelopeSchema.extend({
    type: z.literal('createMedication'),
    medicationId: idSchema,
    petId: idSchema,
    fields: medicationFieldsSchema,
    schedule: scheduleSchema,
    effectiveFrom: effectiveFromSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('updateMedication'),
    medicationId: idSchema,
    fields: medicationFieldsSchema.partial(),
    schedule: scheduleFieldsSchema.partial(),
    effectiveFrom: effectiveFromSchema,
  }),
  envelopeSchema.extend({ type: z.literal('refillMedication'), medicationId: idSchema, quantity: amountSchema }),
  envelopeSchema.extend({ type: z.literal('deleteMedication'), medicationId: idSchema }),

  envelopeSchema.extend({
    type: z.literal('createMetric'),
    metricId: idSchema,
    petId: idSchema,
    fields: metricFieldsSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('updateMetric'),
    metricId: idSchema,
    petId: idSchema,
    fields: metricFieldsSchema,
  }),
  envelopeSchema.extend({ type: z.literal('deleteMetric'), metricId: idSchema, petId: idSchema }),

  envelopeSchema.extend({ type: z.literal('setTimeZone'), timeZone: timeZoneSchema, isTimeZonePinned: z.boolean() }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeType = Change['type'];
export type ChangeOfType<Type extends ChangeType> = Extract<Change, { type: Type }>;

/** A change as a screen submits it. The client adds the envelope. */
export type ChangeDraft = {
  [Type in ChangeType]: Omit<ChangeOfType<Type>, keyof z.infer<typeof envelopeSchema>>;
}[ChangeType];
