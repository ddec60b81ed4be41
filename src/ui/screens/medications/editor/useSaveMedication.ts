import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ActionResult } from '../../../../data/appClient';
import { getMedicationEdit } from '../../../../domain/forms/medicationEdit';
import { parseMedicationValues } from '../../../../domain/forms/medicationForm';
import type { MedicationValues } from '../../../../domain/forms/medicationValues';
import { getEffectiveFrom, type Medication } from '../../../../domain/medications/medication';
import { useClient, useFormatter, useHouseholdData } from '../../../hooks';

/** Returns a function that submits valid form values as a new medication, or as an edit of `initialMedication`. */
export function useSaveMedication(
  petId: string,
  initialMedication: Medication | null,
): (values: MedicationValues) => Promise<ActionResult> {
  const client = useClient();
  const data = useHouseholdData();
  const { timeZone, locale } = useFormatter();
  const { decimalSeparator } = locale;

  return async (values) => {
    const { clock, createId } = client.dependencies;
    const effectiveFrom = getEffectiveFrom(clock.getNowMs(), timeZone);
    if (!initialMedication) {
      const { fields, schedule } = parseMedicationValues(values, decimalSeparator);
      const medicationId = createId();
      return client.submitChange({ type: 'createMedication', medicationId, petId, fields, schedule, effectiveFrom });
    }
    const today = effectiveFrom.date;
    const edit = getMedicationEdit(values, { data, initialMedication, today, timeZone, decimalSeparator });
    if (isEqual(edit, { fields: {}, schedule: {} })) return { isSuccess: true };
    return client.submitChange({
      type: 'updateMedication',
      medicationId: initialMedication.id,
      ...edit,
      effectiveFrom,
    });
  };
}
