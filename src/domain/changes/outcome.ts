import type { DoseEntry } from '../doses/doseEntry';
import type { SyncedDocument } from '../fields';
import type { Membership } from '../household';
import type { DocumentSet, HouseholdData } from '../householdData';
import type { Plan } from '../plans';
import type { RefusalReason } from '../refusal';

/** What each change handler receives. */
export interface ChangeContext {
  data: HouseholdData;
  /** The current member who made the change. */
  author: Membership;
  plan: Plan;
  nowMs: number;
}

export type ChangeOutcome =
  | { status: 'applied'; writes: DocumentSet }
  /** Another log was first. A losing Given is in `writes` as a conflict. */
  | { status: 'conflict'; writes: DocumentSet; storedLog: DoseEntry }
  | { status: 'refused'; reason: RefusalReason };

export function acceptChange(writes: DocumentSet = {}): ChangeOutcome {
  return { status: 'applied', writes };
}

export function refuseChange(reason: RefusalReason): ChangeOutcome {
  return { status: 'refused', reason };
}

/** The server replaces `version` and `updatedAt` of every written document when it commits. */
export function createDocumentFields({ data, nowMs }: ChangeContext, id: string): SyncedDocument {
  return { id, householdId: data.household.id, version: 0, updatedAt: nowMs, deletedAt: null };
}
