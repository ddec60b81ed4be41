import { findDose } from '../../src/domain/doses/dose';
import type { ConflictAnswer, DoseReport } from '../../src/domain/doses/doseEntry';
import type { HouseholdData } from '../../src/domain/householdData';
import { buildChange, buildLogDraft, commitChange, TIME_ZONE } from './fixtures';

export interface DoseLogSpec extends Partial<DoseReport> {
  /** `2027-03-08 07:00` */
  slot: string;
  medicationId?: string;
  userId?: string;
  answer?: ConflictAnswer;
}

/** Logs each dose in order. The default is Given on time by the owner, for the household's first medication. */
export function logDoses(initialData: HouseholdData, specs: DoseLogSpec[]): HouseholdData {
  return specs.reduce((data, { slot, medicationId, userId, answer = null, ...report }) => {
    const address = {
      medicationId: medicationId ?? Object.keys(data.medications)[0] ?? '',
      date: slot.slice(0, 10),
      doseTimeId: `t${slot.slice(11).replace(':', '')}`,
    };
    const dose = findDose(data, address, TIME_ZONE);
    if (!dose) throw new Error(`medication ${address.medicationId} has no slot at ${slot}`);
    const draft = { ...buildLogDraft(dose, report), answer };
    return commitChange(data, buildChange(draft, draft.actedAt), userId ?? data.household.ownerId);
  }, initialData);
}
