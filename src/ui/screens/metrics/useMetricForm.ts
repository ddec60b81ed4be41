import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { ChangeDraft } from '../../../domain/changes/change';
import {
  createEmptyValues,
  createMetricFormSchema,
  getFormValues,
  type MetricFormValues,
  splitDuration,
} from '../../../domain/forms/metricForm';
import type { Metric, MetricFields, MetricType, MetricUnit } from '../../../domain/metrics/metric';
import { describeMetric, METRIC_LABELS } from '../../../domain/metrics/metricText';
import { getPreferredUnit } from '../../../domain/metrics/units';
import type { Pet } from '../../../domain/pet';
import { createResolver } from '../../forms/createResolver';
import { useAction, useClient, useFormatter } from '../../hooks';
import { useCloseSheet, useConfirm, useDiscardGuard, useToast } from '../../primitives';
import { usePetMetrics } from './usePetMetrics';
import { type SeizureTimer, useSeizureTimer } from './useSeizureTimer';

const TIMED_FIELD_NAMES = ['recordedAt', 'minutes', 'seconds'] as const;

interface MetricForm {
  control: Control<MetricFormValues, unknown, MetricFields>;
  timer: SeizureTimer;
  saveEntry: () => void;
  deleteEntry: (metric: Metric) => void;
  isSaving: boolean;
}

/** Edits `storedMetric`, or creates an entry of `type` when there is none. */
export function useMetricForm(pet: Pet, type: MetricType, storedMetric: Metric | undefined): MetricForm {
  const closeSheet = useCloseSheet();
  const client = useClient();
  const { clock, createId, system } = client.dependencies;
  const formatter = useFormatter();
  const showToast = useToast();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAction();
  const petMetrics = usePetMetrics(pet.id);
  const timer = useSeizureTimer(pet.id);

  const getUnit = (unitType: MetricType): MetricUnit | null =>
    getPreferredUnit(unitType, pet, petMetrics, formatter.locale.regionCode);
  const [defaultValues] = useState(() => {
    if (storedMetric) return getFormValues(storedMetric, formatter);
    const units = { weight: getUnit('weight'), water_ml: getUnit('water_ml'), glucose: getUnit('glucose') };
    return createEmptyValues(units, clock.getNowMs());
  });
  const { control, handleSubmit, setValue, resetField, formState } = useForm<MetricFormValues, unknown, MetricFields>({
    defaultValues,
    resolver: (...args) =>
      createResolver(createMetricFormSchema({ type, formatter, nowMs: clock.getNowMs() }))(...args),
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const { startMs, durationSec } = timer;
  const isTimedEntry = type === 'seizure' && !storedMetric && startMs !== null && durationSec !== null;
  // A stopped timer fills the form, until it is discarded or another type is chosen.
  useEffect(() => {
    if (!isTimedEntry) return undefined;
    const { minutes, seconds } = splitDuration(durationSec);
    setValue('recordedAt', startMs);
    setValue('seconds', seconds);
    setValue('minutes', minutes, { shouldValidate: true });
    return () => TIMED_FIELD_NAMES.forEach((fieldName) => resetField(fieldName));
  }, [isTimedEntry, startMs, durationSec, setValue, resetField]);

  const submitAndClose = async (draft: ChangeDraft, message: string): Promise<void> => {
    if (!(await runAction(() => client.submitChange(draft)))) return;
    if (isTimedEntry) timer.clear();
    system.playSuccessHaptic();
    showToast({ message });
    allowLeave();
    closeSheet();
  };

  const saveFields = (fields: MetricFields): Promise<void> =>
    submitAndClose(
      {
        type: storedMetric ? 'updateMetric' : 'createMetric',
        metricId: storedMetric?.id ?? createId(),
        petId: pet.id,
        fields,
      },
      `${METRIC_LABELS[type]} saved: ${describeMetric(fields, formatter)}`,
    );

  const deleteEntry = async (metric: Metric): Promise<void> => {
    const entryText = `${describeMetric(metric, formatter)} on ${formatter.formatDateTime(metric.recordedAt)}`;
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: `${entryText} will be removed from charts and reports for everyone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed)
      await submitAndClose({ type: 'deleteMetric', metricId: metric.id, petId: pet.id }, 'Entry deleted');
  };

  return { control, timer, saveEntry: handleSubmit(saveFields), deleteEntry, isSaving: isRunning };
}
