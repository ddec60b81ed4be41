import { hasEditPermission } from '../household';
import { findMember, type HouseholdData, mergeDocuments } from '../householdData';
import { getPlan } from '../plans';
import type { Change, ChangeOfType } from './change';
import { applyDoseChange } from './doseChanges';
import { createMedication, deleteMedication, refillMedication, updateMedication } from './medicationChanges';
import { createMetric, deleteMetric, updateMetric } from './metricChanges';
import { acceptChange, type ChangeContext, type ChangeOutcome, refuseChange } from './outcome';
import { createPet, deletePet, setPetCondition, updatePet } from './petChanges';

function setTimeZone({ data, author }: ChangeContext, change: ChangeOfType<'setTimeZone'>): ChangeOutcome {
  if (author.role !== 'owner') return refuseChange('notOwner');
  const { timeZone, isTimeZonePinned } = change;
  return acceptChange({ households: [{ ...data.household, timeZone, isTimeZonePinned }] });
}

/**
 * Authorizes a validated change and returns the documents that it writes. The server runs it inside its transaction,
 * and the phone runs it over its server copy, so both follow the same rules.
 */
export function applyChange(data: HouseholdData, change: Change, userId: string, nowMs: number): ChangeOutcome {
  const author = findMember(data, userId);
  if (!author) return refuseChange('notMember');

  const context: ChangeContext = { data, author, plan: getPlan(data.household, nowMs), nowMs };
  const editorRefusal = hasEditPermission(author) ? null : refuseChange('notEditor');
  switch (change.type) {
    case 'logDose':
    case 'correctDose':
    case 'undoDose':
    case 'answerConflict':
      return applyDoseChange(context, change);
    case 'createMetric':
      return createMetric(context, change);
    case 'updateMetric':
      return updateMetric(context, change);
    case 'deleteMetric':
      return deleteMetric(context, change);
    case 'createPet':
      return editorRefusal ?? createPet(context, change);
    case 'updatePet':
      return editorRefusal ?? updatePet(context, change);
    case 'setPetCondition':
      return editorRefusal ?? setPetCondition(context, change);
    case 'deletePet':
      return editorRefusal ?? deletePet(context, change);
    case 'createMedication':
      return editorRefusal ?? createMedication(context, change);
    case 'updateMedication':
      return editorRefusal ?? updateMedication(context, change);
    case 'refillMedication':
      return editorRefusal ?? refillMedication(context, change);
    case 'deleteMedication':
      return editorRefusal ?? deleteMedication(context, change);
    case 'setTimeZone':
      return setTimeZone(context, change);
  }
}

/** Returns the view: the server copy with `changes` applied in order. A change that would be refused has no effect. */
export function applyPendingChanges(serverCopy: HouseholdData, changes: Change[], userId: string): HouseholdData {
  return changes.reduce((data, change) => {
    const outcome = applyChange(data, change, userId, change.createdAt);
    return outcome.status === 'refused' ? data : mergeDocuments(data, outcome.writes);
  }, serverCopy);
}
