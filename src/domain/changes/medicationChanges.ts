import { LIMITS } from '../fields';
import { findLiveDocument, getPlanUsage, type HouseholdData, listMembers } from '../householdData';
import {
  appendScheduleVersion,
  type EffectiveFrom,
  getCurrentSchedule,
  getEffectiveFrom,
  getMedicationStatus,
  isLaterOnWallClock,
  type Medication,
} from '../medications/medication';
import { scheduleSchema } from '../medications/schedule';
import { addStock, updateRefillAlert } from '../medications/stock';
import { getBlockingLimit, type PlanLimit } from '../plans';
import { getLocalDate } from '../time';
import type { ChangeOfType } from './change';
import { acceptChange, type ChangeContext, type ChangeOutcome, createDocumentFields, refuseChange } from './outcome';

/** Every write of a medication goes through this function, so the refill alert always follows the stock. */
export function finalizeMedication({ plan }: ChangeContext, medication: Medication, changeId: string): Medication {
  const recentChangeIds = [...medication.recentChangeIds, changeId].slice(-LIMITS.changesPerBatch);
  return updateRefillAlert({ ...medication, recentChangeIds }, plan);
}

/**
 * Returns when an edit takes effect. In a shared household that is never later than the home zone's wall clock, because
 * the members at home would otherwise keep the old amount until their clocks reach the editor's.
 */
export function resolveEffectiveFrom(data: HouseholdData, editorFrom: EffectiveFrom): EffectiveFrom {
  const homeFrom = getEffectiveFrom(editorFrom.instantMs, data.household.timeZone);
  return listMembers(data).length > 1 && isLaterOnWallClock(editorFrom, homeFrom) ? homeFrom : editorFrom;
}

/** Any write that makes a medication active is checked like adding one. */
function getActivationLimit({ data, plan, nowMs }: ChangeContext, edited: Medication): PlanLimit | null {
  const today = getLocalDate(nowMs, data.household.timeZone);
  const stored = data.medications[edited.id];
  const wasActive = stored !== undefined && getMedicationStatus(stored, today) === 'active';
  const isUnchangedCount = wasActive || (stored !== undefined && getMedicationStatus(edited, today) !== 'active');
  return isUnchangedCount ? null : getBlockingLimit(plan, getPlanUsage(data, nowMs), 'medicationLimit');
}

function saveMedication(context: ChangeContext, medication: Medication, changeId: string): ChangeOutcome {
  const blockingLimit = getActivationLimit(context, medication);
  if (blockingLimit) return refuseChange(blockingLimit);
  return acceptChange({ medications: [finalizeMedication(context, medication, changeId)] });
}

export function createMedication(context: ChangeContext, change: ChangeOfType<'createMedication'>): ChangeOutcome {
  if (context.data.medications[change.medicationId]) return acceptChange();
  if (!findLiveDocument(context.data.pets, change.petId)) return refuseChange('petNotFound');

  const medication: Medication = {
    ...createDocumentFields(context, change.medicationId),
    ...change.fields,
    petId: change.petId,
    createdAt: change.createdAt,
    scheduleVersions: [{ effectiveFrom: change.effectiveFrom, schedule: change.schedule }],
    stockCapacity: change.fields.stockCount,
    isRefillAlertActive: false,
    refillAlertCount: 0,
    recentChangeIds: [],
  };
  return saveMedication(context, medication, change.changeId);
}

export function updateMedication(context: ChangeContext, change: ChangeOfType<'updateMedication'>): ChangeOutcome {
  const stored = findLiveDocument(context.data.medications, change.medicationId);
  if (!stored) return refuseChange('medicationNotFound');
  if (stored.recentChangeIds.includes(change.changeId)) return acceptChange();

  const medication = { ...stored, ...change.fields };
  if (change.fields.stockCount !== undefined) medication.stockCapacity = change.fields.stockCount;
  if (Object.keys(change.schedule).length > 0) {
    const { data: schedule } = scheduleSchema.safeParse({ ...getCurrentSchedule(stored), ...change.schedule });
    if (!schedule) return refuseChange('invalidSchedule');
    const newVersion = { effectiveFrom: resolveEffectiveFrom(context.data, change.effectiveFrom), schedule };
    medication.scheduleVersions = appendScheduleVersion(stored.scheduleVersions, newVersion, context.nowMs);
    // Stopping an active medication is never refused.
    const isStop = getCurrentSchedule(stored).active && !schedule.active;
    if (medication.scheduleVersions.length > LIMITS.scheduleVersionCount && !isStop) {
      return refuseChange('tooManyScheduleEdits');
    }
  }
  return saveMedication(context, medication, change.changeId);
}

export function refillMedication(context: ChangeContext, change: ChangeOfType<'refillMedication'>): ChangeOutcome {
  const stored = findLiveDocument(context.data.medications, change.medicationId);
  if (!stored) return refuseChange('medicationNotFound');
  if (stored.recentChangeIds.includes(change.changeId)) return acceptChange();

  const stockCount = addStock(stored.stockCount ?? 0, change.quantity);
  return saveMedication(context, { ...stored, stockCount, stockCapacity: stockCount }, change.changeId);
}

/** The tombstone keeps the name, because the medication's logged doses stay in the history. */
export function deleteMedication(
  { data, nowMs }: ChangeContext,
  change: ChangeOfType<'deleteMedication'>,
): ChangeOutcome {
  const stored = findLiveDocument(data.medications, change.medicationId);
  return stored ? acceptChange({ medications: [{ ...stored, deletedAt: nowMs }] }) : acceptChange();
}
