import { LOCALE } from '../../../dev/testing/fixtures';
import type { PetFields } from '../pet';
import { createPetFormSchema, getPetFormValues } from './petForm';

function parsePet(values: Partial<PetFields>) {
  return createPetFormSchema('2027-03-08').safeParse({ ...getPetFormValues(null, LOCALE), name: 'Miso', ...values });
}

it('trims the name', () => {
  expect(parsePet({ name: '  Miso ' }).data?.name).toBe('Miso');
});

it.each([
  [{ name: '   ' }, "Enter your pet's name."],
  [{ name: 'a'.repeat(41) }, 'Use at most 40 characters.'],
  [{ birthDate: '2027-03-09' }, 'Choose a date that is not in the future.'],
])('refuses %j', (values, message) => {
  expect(parsePet(values).error?.issues.map((issue) => issue.message)).toEqual([message]);
});

it('accepts today as the birth date', () => {
  expect(parsePet({ birthDate: '2027-03-08' }).success).toBe(true);
});

it.each([
  ['US', 'lb'],
  ['DE', 'kg'],
  [null, 'kg'],
])('defaults the weight unit of region %s to %s', (regionCode, weightUnit) => {
  expect(getPetFormValues(null, { ...LOCALE, regionCode }).weightUnit).toBe(weightUnit);
});
