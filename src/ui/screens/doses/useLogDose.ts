import { useCallback } from 'react';

import type { LogDoseOptions } from '../../../data/appClient';
import { getAsNeededSummary } from '../../../domain/doses/asNeeded';
import { findLastGivenEntry, listDoseEntries } from '../../../domain/doses/dose';
import type { DoseAction, DoseSlot } from '../../../domain/doses/doseEntry';
import { isEarlyDose } from '../../../domain/doses/today';
import { formatDuration, type Formatter } from '../../../domain/format';
import type { HouseholdData } from '../../../domain/householdData';
import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { useClient, useFormatter, useShowFailure } from '../../hooks';
import { useConfirm, useToast } from '../../primitives';
import { describeLastGiven } from './lastGivenText';
import { useUndoEntry } from './useUndoEntry';

interface DoseContext {
  data: HouseholdData;
  medication: Medication;
  nowMs: number;
  formatter: Formatter;
}

/** Returns the question for a Given that is early, or within an as-needed medication's minimum interval. */
function getEarlyQuestion(slot: DoseSlot, context: DoseContext): { title: string; message: string } | null {
  const { data, medication, nowMs, formatter } = context;
  const isEarly = slot.isAsNeeded
    ? getAsNeededSummary(data, medication, nowMs, formatter.timeZone).isWithinMinInterval
    : isEarlyDose(slot, nowMs) && listDoseEntries(data, slot).length === 0;
  if (!isEarly) return null;

  const lastGivenText = describeLastGiven(data, findLastGivenEntry(data, medication.id), nowMs);
  const reasonText = slot.isAsNeeded
    ? `The label says to wait ${formatter.formatNumber(getCurrentSchedule(medication).minIntervalHours ?? 0)} h between doses`
    : `This dose is due at ${formatter.formatTime(slot.scheduledAt)}, in ${formatDuration(slot.scheduledAt - nowMs)}`;
  return { title: `Give ${medication.name} early?`, message: `${reasonText}. ${lastGivenText}.` };
}

type LogDose = (slot: DoseSlot, action: DoseAction, options?: LogDoseOptions) => Promise<boolean>;

/**
 * Returns a stable function that logs a dose with its question, haptic and undo toast, and resolves to whether it was
 * stored. `onBeforeLog` runs in the same tick as the update of the data.
 */
export function useLogDose(onBeforeLog?: () => void): LogDose {
  const client = useClient();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useShowFailure();
  const undoEntry = useUndoEntry();

  return useCallback(
    async (slot, action, options) => {
      const { data } = client.store.getState();
      const medication = data?.medications[slot.medicationId];
      if (!data || !medication) {
        showFailure('medicationNotFound');
        return false;
      }

      const nowMs = client.dependencies.clock.getNowMs();
      const question = action === 'given' && getEarlyQuestion(slot, { data, medication, nowMs, formatter });
      if (question && !(await confirm({ ...question, confirmLabel: 'Give now', destructive: true }))) return false;

      onBeforeLog?.();
      const result = await client.logDose(slot, action, options);
      if (!result.isSuccess) {
        showFailure(result.reason);
        return false;
      }

      client.dependencies.system.playSuccessHaptic();
      showToast({
        message: `${medication.name} ${action === 'given' ? 'given to' : 'skipped for'} ${data.pets[medication.petId]?.name}`,
        action: { label: 'Undo', onPress: () => undoEntry(slot, result.changeId) },
      });
      return true;
    },
    [client, formatter, confirm, showToast, showFailure, undoEntry, onBeforeLog],
  );
}
