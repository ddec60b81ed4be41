import { uniq } from 'es-toolkit/array/uniq';

import type { MedicationForm } from '../medications/medication';

/** The first unit of each form is its default. Units are stored in the singular. */
export const UNITS_BY_FORM: Record<MedicationForm, [string, ...string[]]> = {
  pill: ['tablet', 'capsule', 'chew', 'mg'],
  liquid: ['mL', 'drop', 'mg'],
  injection: ['unit', 'mL', 'mg'],
  other: ['dose', 'pipette', 'sachet', 'scoop', 'puff', 'drop', 'g'],
};

const COMMON_UNITS = uniq(Object.values(UNITS_BY_FORM).flat());

/** ` Tablets ` becomes `tablet` and `ml` becomes `mL`. Any other unit is only trimmed. */
export function normalizeUnit(text: string): string {
  const typedUnit = text.trim().replace(/\s+/g, ' ');
  const isTypedUnit = (unit: string): boolean =>
    [unit, `${unit}s`].some((spelling) => spelling.toLowerCase() === typedUnit.toLowerCase());
  return COMMON_UNITS.find(isTypedUnit) ?? typedUnit;
}
