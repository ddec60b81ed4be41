import { randomUUID } from 'node:crypto';

import type { ChangeResult } from '../../src/domain/api';
import type { Change, ChangeDraft } from '../../src/domain/changes/change';
import { type Dose, listDosesOnDate } from '../../src/domain/doses/dose';
import type { DoseReport } from '../../src/domain/doses/doseEntry';
import { type HouseholdData, listMedications, listPets } from '../../src/domain/householdData';
import { addDays, getLocalDate } from '../../src/domain/time';
import {
  getReference,
  type StoredCollectionName,
  type StoredDocuments,
} from '../../functions/src/database/collections';
import { buildQuery, fetchDocuments, type QUERY_DEFINITIONS } from '../../functions/src/database/queries';
import { getSeedEmail, getSeedUserId } from '../seed/accounts';
import { buildSeedHousehold, type HouseholdSpec } from '../seed/buildSeedHousehold';
import { writeHousehold } from '../seed/writeHousehold';
import { type SignedInCaller, signInCaller } from './emulatorCallables';
import { buildChange, buildLogDraft, TIME_ZONE } from './fixtures';

export interface TestMember extends SignedInCaller {
  email: string;
  /** Sends the changes through `applyChanges`, and returns each one's status or its refusal's reason. */
  submit(...changes: (Change | ChangeDraft)[]): Promise<string[]>;
}

export interface TestHousehold {
  householdId: string;
  /** The documents as they were seeded. */
  data: HouseholdData;
  /** The ids of the first pet and medication; empty when there is none. */
  petId: string;
  medicationId: string;
  owner: TestMember;
  signInMember(memberIndex: number): Promise<TestMember>;
  /** Returns the first dose of the day `dayCount` days ago. */
  getDose(dayCount?: number): Dose;
}

export function createChange(draft: ChangeDraft): Change {
  return buildChange(draft, Date.now(), randomUUID());
}

export function createLogChange(dose: Dose, report: Partial<DoseReport> = {}): Change {
  return createChange(buildLogDraft(dose, report));
}

export function describeResult(result: ChangeResult): string {
  return result.status === 'refused' ? result.reason : result.status;
}

/** The default is a Care household with two members and one pet, whose twice-daily medication has a stock of 100. */
export async function createTestHousehold(spec: HouseholdSpec = {}): Promise<TestHousehold> {
  const pets = [{ medications: [{ stockCount: 100 }] }];
  const data = buildSeedHousehold({ members: [{}, {}], pets, historyDays: 30, ...spec });
  const householdId = data.household.id;
  await writeHousehold(data);

  async function signInMember(memberIndex: number): Promise<TestMember> {
    const caller = await signInCaller(spec.members?.[memberIndex]?.userId ?? getSeedUserId(householdId, memberIndex));
    return {
      ...caller,
      email: getSeedEmail(caller.userId),
      async submit(...drafts) {
        const changes = drafts.map((draft) => ('changeId' in draft ? draft : createChange(draft)));
        return (await caller.call('applyChanges', { householdId, changes })).results.map(describeResult);
      },
    };
  }

  return {
    householdId,
    data,
    petId: listPets(data)[0]?.id ?? '',
    medicationId: listMedications(data)[0]?.id ?? '',
    owner: await signInMember(0),
    signInMember,
    getDose(dayCount = 1) {
      const [dose] = listDosesOnDate(data, addDays(getLocalDate(Date.now(), TIME_ZONE), -dayCount), TIME_ZONE);
      if (!dose) throw new Error(`Household ${householdId} has no dose ${dayCount} days ago`);
      return dose;
    },
  };
}

/** Returns the code of a new invite. */
export async function createInviteCode({ owner, householdId }: TestHousehold): Promise<string> {
  const [invite] = (await owner.call('createInvite', { householdId })).documents.invites ?? [];
  if (!invite) throw new Error(`createInvite returned no invite for household ${householdId}`);
  return invite.code;
}

export async function fetchStored<Name extends StoredCollectionName>(
  name: Name,
  id: string,
): Promise<StoredDocuments[Name] | undefined> {
  return (await getReference(name, id).get()).data();
}

export function listStored<Name extends (typeof QUERY_DEFINITIONS.byHousehold.collections)[number]>(
  name: Name,
  householdId: string,
): Promise<StoredDocuments[Name][]> {
  return fetchDocuments(buildQuery('byHousehold', name, { householdId }));
}
