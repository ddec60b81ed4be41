import { z } from 'zod';

import { LIMITS } from '../fields';
import type { LocaleSettings } from '../format';
import { type Pet, type PetFields, petFieldsSchema } from '../pet';
import type { LocalDate } from '../time';

const POUND_REGION_CODES = ['US', 'LR', 'MM'];

export function getPetFormValues(pet: Pet | null, { regionCode }: LocaleSettings): PetFields {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    birthDate: pet?.birthDate ?? null,
    weightUnit: pet?.weightUnit ?? (POUND_REGION_CODES.includes(regionCode ?? '') ? 'lb' : 'kg'),
    photoUri: pet?.photoUri ?? null,
  };
}

export function createPetFormSchema(today: LocalDate): z.ZodType<PetFields, PetFields> {
  return petFieldsSchema.extend({
    name: z
      .string()
      .trim()
      .min(1, "Enter your pet's name.")
      .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`),
    birthDate: petFieldsSchema.shape.birthDate.refine(
      (birthDate) => birthDate === null || birthDate <= today,
      'Choose a date that is not in the future.',
    ),
  });
}
