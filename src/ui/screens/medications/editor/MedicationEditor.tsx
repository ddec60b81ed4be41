import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { createMedicationFormSchema, parseMedicationValues } from '../../../../domain/forms/medicationForm';
import {
  createMedicationValues,
  getMedicationValues,
  type MedicationValues,
} from '../../../../domain/forms/medicationValues';
import type { Medication } from '../../../../domain/medications/medication';
import type { Pet } from '../../../../domain/pet';
import { OfflineBanner, PetAvatar } from '../../../components';
import { createResolver } from '../../../forms/createResolver';
import { useAction, useAppState, useCanEdit, useFormatter, useToday } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/routes';
import { Button, Card, Screen, Section, useDiscardGuard, useToast } from '../../../primitives';
import { useIsTextLarge } from '../../../theme';
import { AccessError } from '../../pets/AccessBanner';
import { DatesCard } from './DateFields';
import { DoseSection } from './DoseSection';
import { ErrorScrollArea } from './ErrorAnchor';
import { InstructionsCard } from './InstructionsCard';
import { ScheduleSection } from './ScheduleSection';
import { ScheduleSummary } from './ScheduleSummary';
import { StockCard } from './StockCard';
import { useMedicationForm } from './useMedicationForm';
import { useSaveMedication } from './useSaveMedication';

const AVATAR_SIZE = 36;

/** After a refused save, any edit checks every field again, because one field can fix another's error. */
function Revalidator(): null {
  const { values, trigger } = useMedicationForm();
  useEffect(() => void trigger(), [values, trigger]);
  return null;
}

export function MedicationEditor({ pet, medication }: { pet: Pet; medication: Medication | null }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { decimalSeparator } = useFormatter().locale;
  const today = useToday();
  const canEdit = useCanEdit();
  const showToast = useToast();
  const shouldAskPermission = useAppState(({ notificationPermission }) => notificationPermission === 'undetermined');
  // In large text, a summary in the footer would leave no room above the keyboard.
  const isSummaryInFooter = !useIsTextLarge();
  const scrollRef = useRef<ScrollView>(null);
  const [scrollFieldName, setScrollFieldName] = useState<string | null>(null);
  const clearScrollFieldName = useCallback(() => setScrollFieldName(null), []);

  const [initialMedication] = useState(medication);
  const [initialValues] = useState(() =>
    medication ? getMedicationValues(medication, decimalSeparator) : createMedicationValues(today),
  );
  const form = useForm({
    defaultValues: initialValues,
    resolver: createResolver(createMedicationFormSchema(decimalSeparator)),
    shouldFocusError: false,
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const saveMedication = useSaveMedication(pet.id, initialMedication);
  const { runAction, isRunning } = useAction();

  const saveValues = async (values: MedicationValues): Promise<void> => {
    if (!navigation.isFocused() || !(await runAction(() => saveMedication(values)))) return;
    Keyboard.dismiss();
    allowLeave();
    if (shouldAskPermission) navigation.replace('NotificationPermission');
    else navigation.goBack();
    showToast({ message: `${values.name.trim()} saved` });
  };
  const scrollToFirstIssue = (): void =>
    setScrollFieldName(parseMedicationValues(form.getValues(), decimalSeparator).issues[0]?.fieldName ?? null);

  const summary = <ScheduleSummary initialMedication={initialMedication} />;
  const footer = (
    <>
      {isSummaryInFooter && canEdit && summary}
      <AccessError />
      <Button
        label="Save"
        loading={isRunning}
        disabled={!canEdit}
        onPress={form.handleSubmit(saveValues, scrollToFirstIssue)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      {form.formState.isSubmitted && <Revalidator />}
      <Screen
        title={medication ? 'Edit medication' : 'New medication'}
        headerRight={<PetAvatar pet={pet} size={AVATAR_SIZE} />}
        footer={footer}
        scrollRef={scrollRef}
      >
        <ErrorScrollArea scrollRef={scrollRef} fieldName={scrollFieldName} onScrolled={clearScrollFieldName}>
          {canEdit && (
            <OfflineBanner message="You can still save. Other phones keep their current doses and reminders until you're back online." />
          )}
          <DoseSection pet={pet} initialValues={initialValues} medicationId={medication?.id} />
          <ScheduleSection initialValues={initialValues} />
          <Section title="Optional">
            <DatesCard />
            <InstructionsCard />
            <StockCard />
          </Section>
          {!isSummaryInFooter && <Card>{summary}</Card>}
        </ErrorScrollArea>
      </Screen>
    </FormProvider>
  );
}
