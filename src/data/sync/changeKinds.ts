import type { Change } from '../../domain/changes/change';
import { isDoseChange } from '../../domain/changes/doseChanges';
import type { CollectionName } from '../../domain/householdData';

export function getChangeEntity(change: Change): CollectionName {
  if (isDoseChange(change)) return 'doseLogs';
  if ('metricId' in change) return 'metrics';
  if ('medicationId' in change) return 'medications';
  return 'petId' in change ? 'pets' : 'households';
}
