import { useNavigation } from '@react-navigation/native';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createPetFormSchema, getPetFormValues } from '../../../domain/forms/petForm';
import { listPets } from '../../../domain/householdData';
import { getChangedFields } from '../../../domain/medications/medicationPatch';
import type { Pet, PetFields } from '../../../domain/pet';
import { SPECIES_LABELS } from '../../../domain/petText';
import { DateField, OfflineEditBanner } from '../../components';
import { createResolver } from '../../forms/createResolver';
import { useAction, useCanEdit, useClient, useFormatter, useHouseholdData, useToday } from '../../hooks';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import {
  Button,
  Field,
  FormTextField,
  Screen,
  Section,
  SegmentedControl,
  useConfirm,
  useDiscardGuard,
  useToast,
} from '../../primitives';
import { PetGuard } from '../history/PetGuard';
import { AccessError } from './AccessBanner';
import { PhotoField } from './PhotoField';

const SPECIES_OPTIONS = [
  { value: 'dog', label: SPECIES_LABELS.dog, icon: Dog },
  { value: 'cat', label: SPECIES_LABELS.cat, icon: Cat },
] as const;

const WEIGHT_UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

function DeletePetButton({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction } = useAction();

  const deletePet = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Delete ${pet.name}?`,
      message: `This erases ${pet.name}'s medications, reminders, dose history and health records for everyone in the household. It can't be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed || !(await runAction(() => client.submitChange({ type: 'deletePet', petId: pet.id })))) return;
    navigation.popTo('Tabs', { screen: 'Pets' });
    showToast({ message: `${pet.name} deleted` });
  };

  return <Button label="Delete pet" icon={Trash} variant="danger" onPress={deletePet} />;
}

function PetEditor({ pet }: { pet: Pet | null }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const client = useClient();
  const data = useHouseholdData();
  const { locale } = useFormatter();
  const today = useToday();
  const canEdit = useCanEdit();
  const { runAction, isRunning } = useAction();
  const [initialValues] = useState(() => getPetFormValues(pet, locale));
  const [isFirstPet] = useState(() => listPets(data).length === 0);
  const [colorIndex] = useState(pet?.colorIndex ?? Object.keys(data.pets).length);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: initialValues,
    resolver: createResolver(createPetFormSchema(today)),
  });
  const [species, weightUnit, photoUri] = useWatch({ control, name: ['species', 'weightUnit', 'photoUri'] });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const savePet = async (values: PetFields): Promise<void> => {
    const petId = pet?.id ?? client.dependencies.createId();
    const changedFields = getChangedFields(initialValues, values);
    const submitPet = (): ReturnType<typeof client.submitChange> =>
      client.submitChange(
        pet ? { type: 'updatePet', petId, fields: changedFields } : { type: 'createPet', petId, fields: values },
      );
    if (!navigation.isFocused() || (Object.keys(changedFields).length > 0 && !(await runAction(submitPet)))) return;
    Keyboard.dismiss();
    allowLeave();
    if (pet) navigation.goBack();
    else navigation.replace(isFirstPet ? 'MedicationEditor' : 'PetDetail', { petId });
  };

  return (
    <Screen
      title={pet ? 'Edit pet' : 'New pet'}
      footer={
        <>
          <AccessError />
          <Button label="Save" loading={isRunning} disabled={!canEdit} onPress={handleSubmit(savePet)} />
        </>
      }
    >
      {canEdit && <OfflineEditBanner />}
      <PhotoField
        pet={{ species, photoUri, colorIndex }}
        onChange={(newPhotoUri) => setValue('photoUri', newPhotoUri, { shouldDirty: true })}
      />
      <Section title="About" gap="lg">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Your pet's name"
          keypad="name"
          returnKeyType="done"
        />
        <Field label="Species">
          <SegmentedControl
            aria-label="Species"
            options={SPECIES_OPTIONS}
            value={species}
            onChange={(value) => setValue('species', value, { shouldDirty: true })}
          />
        </Field>
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Birth date"
              placeholder="Optional"
              value={field.value}
              maxDate={today}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              error={fieldState.error?.message}
            />
          )}
        />
        <Field label="Weight unit">
          <SegmentedControl
            aria-label="Weight unit"
            options={WEIGHT_UNIT_OPTIONS}
            value={weightUnit}
            onChange={(value) => setValue('weightUnit', value, { shouldDirty: true })}
          />
        </Field>
      </Section>
      {pet && canEdit && <DeletePetButton pet={pet} />}
    </Screen>
  );
}

export function PetEditorScreen({ route }: ScreenProps<'PetEditor'>): ReactElement {
  const petId = route.params?.petId;
  if (petId === undefined) return <PetEditor pet={null} />;
  return (
    <PetGuard petId={petId} title="Edit pet">
      {(pet) => <PetEditor key={petId} pet={pet} />}
    </PetGuard>
  );
}
