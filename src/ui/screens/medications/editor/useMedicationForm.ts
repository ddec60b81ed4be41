import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';

import type { MedicationValues } from '../../../../domain/forms/medicationValues';

/** The editor's form and its current values. */
export function useMedicationForm(): UseFormReturn<MedicationValues> & { values: MedicationValues } {
  const form = useFormContext<MedicationValues>();
  const values = useWatch({ control: form.control, compute: (currentValues: MedicationValues) => currentValues });
  return { ...form, values };
}
