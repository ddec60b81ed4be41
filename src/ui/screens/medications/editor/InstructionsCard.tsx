import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Collapsible, FormTextField } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';
import { useMedicationForm } from './useMedicationForm';

export function InstructionsCard(): ReactElement {
  const { control, values } = useMedicationForm();
  const { errors } = useFormState({ control });
  return (
    <Collapsible
      title="Instructions"
      icon={NotebookPen}
      summary={values.instructions.trim() || 'None'}
      forceExpanded={!!errors.instructions}
    >
      <ErrorAnchor fieldNames={['instructions']}>
        <FormTextField
          control={control}
          name="instructions"
          label="Instructions"
          hideLabel
          multiline
          placeholder="For example: with food"
          hint="Everyone in the household sees this with each dose."
        />
      </ErrorAnchor>
    </Collapsible>
  );
}
