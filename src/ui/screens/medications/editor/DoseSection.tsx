import { uniq } from 'es-toolkit/array/uniq';
import { useState, type ReactElement } from 'react';

import { parseMedicationValues } from '../../../../domain/forms/medicationForm';
import { UNITS_BY_FORM } from '../../../../domain/forms/medicationUnits';
import {
  CUSTOM_UNIT,
  getDoseUnit,
  getReferenceAmount,
  type MedicationValues,
} from '../../../../domain/forms/medicationValues';
import { listActiveMedications } from '../../../../domain/householdData';
import { type MedicationForm } from '../../../../domain/medications/medication';
import { formatStock } from '../../../../domain/medications/supplyText';
import type { Pet } from '../../../../domain/pet';
import { useFormatter, useHouseholdData, useToday } from '../../../hooks';
import { Banner, Field, FieldRow, FormTextField, Section, SegmentedControl, SelectField } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';
import { useMedicationForm } from './useMedicationForm';

const FORM_OPTIONS: { value: MedicationForm; label: string }[] = [
  { value: 'pill', label: 'Pill' },
  { value: 'liquid', label: 'Liquid' },
  { value: 'injection', label: 'Injection' },
  { value: 'other', label: 'Other' },
];

/** The stock fields may be collapsed, so a new amount or unit says here what it does to the stock. */
function StockEffectBanner({ initialValues }: { initialValues: MedicationValues }): ReactElement | null {
  const { values } = useMedicationForm();
  const formatter = useFormatter();
  const isUnitChanged = getDoseUnit(values) !== getDoseUnit(initialValues);
  const isAmountChanged = getReferenceAmount(values) !== getReferenceAmount(initialValues);
  const { fields, schedule, isScheduleComplete } = parseMedicationValues(values, formatter.locale.decimalSeparator);
  if (!(isUnitChanged || isAmountChanged) || !isScheduleComplete || fields.stockCount === null) return null;

  const stockUseText = formatStock(schedule.unitsPerDose, schedule, formatter);
  return (
    <Banner
      tone={isUnitChanged ? 'warning' : 'neutral'}
      title={`Each dose will use ${stockUseText} of the ${formatter.formatNumber(fields.stockCount)} in stock`}
      message={isUnitChanged ? 'The unit changed, so check the numbers under Stock.' : undefined}
    />
  );
}

/** Two members can each add the same medication, which would double its doses. */
function useDuplicateHint(pet: Pet, medicationId: string | undefined, name: string): string | undefined {
  const today = useToday();
  // The list as the form opened, which never holds the medication that this form is saving.
  const [medications] = useState(listActiveMedications(useHouseholdData(), today, pet.id));
  const duplicate = medications.find(
    (other) => other.id !== medicationId && other.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return duplicate && `${pet.name} already has ${duplicate.name}. Each one gets its own doses and reminders.`;
}

interface DoseSectionProps {
  pet: Pet;
  /** Undefined for a new medication. */
  medicationId: string | undefined;
  initialValues: MedicationValues;
}

export function DoseSection({ pet, medicationId, initialValues }: DoseSectionProps): ReactElement {
  const isNew = medicationId === undefined;
  const { control, setValue, values } = useMedicationForm();
  const duplicateHint = useDuplicateHint(pet, medicationId, values.name);
  const units = uniq([...UNITS_BY_FORM[values.form], values.unitChoice, ...(isNew ? [] : [initialValues.unitChoice])]);
  const unitOptions = [
    ...units.filter((unit) => unit !== CUSTOM_UNIT).map((unit) => ({ value: unit, label: unit })),
    { value: CUSTOM_UNIT, label: 'Other…' },
  ];

  // A saved or chosen unit stays: 5 mg must never become 5 mL by itself.
  const selectForm = (form: MedicationForm): void => {
    setValue('form', form, { shouldDirty: true });
    const hasDefaultUnit = isNew && values.unitChoice === UNITS_BY_FORM[values.form][0];
    if (hasDefaultUnit) setValue('unitChoice', UNITS_BY_FORM[form][0], { shouldDirty: true });
  };

  return (
    <Section title={`For ${pet.name}`} gap="lg">
      <ErrorAnchor fieldNames={['name']}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          keypad="name"
          placeholder="Medication name"
          hint={duplicateHint}
        />
      </ErrorAnchor>
      <Field label="Form">
        <SegmentedControl aria-label="Form" options={FORM_OPTIONS} value={values.form} onChange={selectForm} />
      </Field>
      <ErrorAnchor fieldNames={['doseAmount']}>
        <FieldRow>
          {values.repeat !== 'taper' && (
            <FormTextField
              control={control}
              name="doseAmount"
              label="Amount"
              keypad="fraction"
              placeholder="Per dose"
            />
          )}
          <SelectField
            label="Unit"
            options={unitOptions}
            value={values.unitChoice}
            onChange={(unit) => setValue('unitChoice', unit, { shouldDirty: true })}
          />
        </FieldRow>
      </ErrorAnchor>
      {values.unitChoice === CUSTOM_UNIT && (
        <ErrorAnchor fieldNames={['customUnit']}>
          <FormTextField control={control} name="customUnit" label="Unit name" autoCapitalize="none" />
        </ErrorAnchor>
      )}
      {!isNew && <StockEffectBanner initialValues={initialValues} />}
    </Section>
  );
}
