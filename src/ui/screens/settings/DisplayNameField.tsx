import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { LIMITS, nameSchema } from '../../../domain/fields';
import { useClient, useUser } from '../../hooks';
import { FormTextField } from '../../primitives';
import { getFailureMessage } from '../../text';

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  /** Resolves to true once the server has the name. */
  saveName: () => Promise<boolean>;
  isDirty: boolean;
  isSaving: boolean;
  saveError: string | undefined;
}

function validateName(text: string): true | string {
  if (text.trim() === '') return 'Enter your name.';
  return nameSchema.safeParse(text).success || `Use at most ${LIMITS.nameLength} characters.`;
}

export function useDisplayNameForm(): DisplayNameForm {
  const client = useClient();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { displayName: useUser().displayName },
  });

  const saveName = async (): Promise<boolean> => {
    let isSaved = false;
    await handleSubmit(async ({ displayName }) => {
      const result = await client.updateProfile(nameSchema.parse(displayName));
      if (!result.isSuccess) setError('root', { message: getFailureMessage(result.reason) });
      isSaved = result.isSuccess;
    })();
    return isSaved;
  };

  return {
    control,
    saveName,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    saveError: formState.errors.root?.message,
  };
}

interface DisplayNameFieldProps extends Pick<DisplayNameForm, 'control'> {
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function DisplayNameField({ control, onSubmit, autoFocus }: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      rules={{ validate: validateName }}
      label="Your name"
      hint="Your household sees it on every dose you log."
      icon={UserRound}
      keypad="name"
      autoComplete="given-name"
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
