import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../../../domain/fields';
import { formatUnit } from '../../../../domain/format';
import { parseMedicationValues } from '../../../../domain/forms/medicationForm';
import { createPhaseValues, getDoseUnit, type PhaseValues } from '../../../../domain/forms/medicationValues';
import { useFormatter } from '../../../hooks';
import { Button, Card, FieldRow, FormTextField, IconButton, Row, SegmentedControl, Text } from '../../../primitives';
import { sizes, spacing } from '../../../theme';
import { TaperTimeline } from '../TaperTimeline';
import { ErrorAnchor } from './ErrorAnchor';
import { TimingFields } from './TimingFields';
import { useMedicationForm } from './useMedicationForm';

const PHASE_REPEAT_OPTIONS: { value: PhaseValues['repeat']; label: string }[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'everyN', label: 'Every few days' },
  { value: 'weekdays', label: 'Set days' },
];

interface PhaseCardProps {
  phaseIndex: number;
  unitText: string;
  onRemove?: () => void;
}

function PhaseCard({ phaseIndex, unitText, onRemove }: PhaseCardProps): ReactElement {
  const { control, setValue, values } = useMedicationForm();
  const prefix = `phases.${phaseIndex}.` as const;
  const repeat = values.phases[phaseIndex]?.repeat ?? 'daily';
  const title = `Phase ${phaseIndex + 1}`;
  return (
    <Card gap="lg" testID={`phase-${phaseIndex + 1}`}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {onRemove && <IconButton icon={Trash} aria-label={`Remove ${title}`} onPress={onRemove} />}
      </Row>
      <ErrorAnchor fieldNames={[`${prefix}doseAmount`, `${prefix}lengthDays`]}>
        <FieldRow>
          <FormTextField
            control={control}
            name={`${prefix}doseAmount`}
            label="Amount"
            suffix={unitText}
            keypad="fraction"
          />
          <FormTextField control={control} name={`${prefix}lengthDays`} label="Length" suffix="days" keypad="integer" />
        </FieldRow>
      </ErrorAnchor>
      <SegmentedControl
        aria-label={`${title} repeat`}
        options={PHASE_REPEAT_OPTIONS}
        value={repeat}
        onChange={(newRepeat) => setValue(`${prefix}repeat`, newRepeat, { shouldDirty: true })}
      />
      <TimingFields prefix={prefix} repeat={repeat} />
    </Card>
  );
}

export function PhaseList(): ReactElement {
  const { control, values } = useMedicationForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'phases' });
  const { schedule, isScheduleComplete } = parseMedicationValues(values, useFormatter().locale.decimalSeparator);
  return (
    <>
      {fields.map(({ id }, phaseIndex) => (
        <PhaseCard
          key={id}
          phaseIndex={phaseIndex}
          unitText={formatUnit(schedule.phases?.[phaseIndex]?.doseAmount ?? 1, getDoseUnit(values))}
          onRemove={fields.length > 1 ? () => remove(phaseIndex) : undefined}
        />
      ))}
      {fields.length < LIMITS.taperPhaseCount && (
        <Button
          label="Add a phase"
          icon={Plus}
          variant="dashed"
          onPress={() => append(createPhaseValues(values.phases.at(-1) ?? values))}
        />
      )}
      {isScheduleComplete && <TaperTimeline schedule={schedule} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, marginRight: -spacing.md },
});
