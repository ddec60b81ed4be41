import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { DoseAction, DoseReport } from '../../../domain/doses/doseEntry';
import { formatUnit } from '../../../domain/format';
import { DateField, PICKER_FIELD_MIN_WIDTH, TimeField } from '../../components';
import { createResolver } from '../../forms/createResolver';
import { useClient, useFormatter, useHistoryWindow } from '../../hooks';
import {
  Button,
  FieldRow,
  FormTextField,
  SegmentedControl,
  Sheet,
  useDiscardGuard,
  type ChoiceOption,
} from '../../primitives';
import { createDoseFormSchema, getDoseFormValues } from './doseForm';

const ACTION_OPTIONS: ChoiceOption<DoseAction>[] = [
  { value: 'given', label: 'Given' },
  { value: 'skipped', label: 'Skipped' },
];

export type SheetHeader = Pick<ComponentProps<typeof Sheet>, 'title' | 'subtitle' | 'leading'>;

interface DoseFormSheetProps {
  header: SheetHeader;
  initialReport: DoseReport;
  plannedAmount: number;
  doseUnit: string;
  canSkip: boolean;
  /** Resolves to whether the report was stored. */
  onSave: (report: DoseReport) => Promise<boolean>;
  onSaved: () => void;
  children?: ReactNode;
}

/** The action, real time, amount and note of a new or corrected entry. */
export function DoseFormSheet(props: DoseFormSheetProps): ReactElement {
  const { header, initialReport, plannedAmount, doseUnit, canSkip, onSave, onSaved, children } = props;
  const { clock } = useClient().dependencies;
  const formatter = useFormatter();
  const { startDate, endDate } = useHistoryWindow();
  const { control, handleSubmit, formState, clearErrors } = useForm({
    defaultValues: getDoseFormValues(initialReport, formatter),
    resolver: createResolver(createDoseFormSchema(initialReport, formatter, () => clock.getNowMs())),
  });
  const action = useWatch({ control, name: 'action' });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const saveReport = handleSubmit(async (report) => {
    if (!(await onSave(report))) return;
    allowLeave();
    onSaved();
  });

  return (
    <Sheet {...header} footer={<Button label="Save" loading={formState.isSubmitting} onPress={saveReport} />}>
      {children}
      {canSkip && (
        <Controller
          control={control}
          name="action"
          render={({ field }) => (
            <SegmentedControl
              aria-label="What happened"
              options={ACTION_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FieldRow fieldMinWidth={PICKER_FIELD_MIN_WIDTH}>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label="Date"
              value={field.value}
              onChange={(date) => {
                field.onChange(date);
                clearErrors('time');
              }}
              minDate={startDate}
              maxDate={endDate}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({ field, fieldState }) => (
            <TimeField label="Time" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      </FieldRow>
      {action === 'given' && (
        <FormTextField
          control={control}
          name="amount"
          label="Amount"
          keypad="fraction"
          suffix={formatUnit(plannedAmount, doseUnit)}
          hint={`Planned: ${formatter.formatAmount(plannedAmount, doseUnit)}`}
        />
      )}
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </Sheet>
  );
}
