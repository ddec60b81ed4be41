import type { ChangeResult } from '../../domain/api';
import type { Change } from '../../domain/changes/change';
import type { HouseholdData } from '../../domain/householdData';
import type { Notice } from '../appState';

function findSubjectName(data: HouseholdData, change: Change): string | null {
  if (change.type === 'createPet' || change.type === 'createMedication') return change.fields.name;
  if ('medicationId' in change) return data.medications[change.medicationId]?.name ?? null;
  return 'petId' in change ? (data.pets[change.petId]?.name ?? null) : null;
}

/** The notice's id is the `changeId`, so a repeated answer adds no second one. */
export function createNotice(change: Change, result: ChangeResult, data: HouseholdData, nowMs: number): Notice | null {
  const fields = { id: change.changeId, createdAt: nowMs, change };
  switch (result.status) {
    case 'applied':
      return null;
    case 'conflict':
      return { ...fields, kind: 'conflict', storedLog: result.storedLog };
    case 'refused':
      return { ...fields, kind: 'refused', reason: result.reason, subjectName: findSubjectName(data, change) };
  }
}
