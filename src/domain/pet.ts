import { z } from 'zod';

import { LIMITS, localDateSchema, nameSchema, syncedDocumentSchema } from './fields';

export const PHOTO_URI_PREFIX = 'data:image/jpeg;base64,';
const MAX_PHOTO_URI_LENGTH = PHOTO_URI_PREFIX.length + Math.ceil(LIMITS.photoBytes / 3) * 4;

export const conditionSchema = z.enum(['kidneyDisease', 'diabetes', 'epilepsy', 'hyperthyroidism']);
export type Condition = z.infer<typeof conditionSchema>;

/** The fields that the pet editor sets. */
export const petFieldsSchema = z.object({
  name: nameSchema,
  species: z.enum(['dog', 'cat']),
  birthDate: localDateSchema.nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  /** The JPEG itself as a data URI, so that it syncs to every member. */
  photoUri: z
    .string()
    .max(MAX_PHOTO_URI_LENGTH)
    .regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/]+={0,2}$/)
    .nullable(),
});
export type PetFields = z.infer<typeof petFieldsSchema>;

export const petSchema = syncedDocumentSchema.extend({
  ...petFieldsSchema.shape,
  conditions: z.array(conditionSchema),
  /** Selects the pet's color, modulo the palette size. */
  colorIndex: z.int(),
  createdAt: z.number(),
});
export type Pet = z.infer<typeof petSchema>;
export type Species = Pet['species'];
