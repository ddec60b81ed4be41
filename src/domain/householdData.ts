import { groupBy } from 'es-toolkit/array/groupBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omitBy } from 'es-toolkit/object/omitBy';

import type { DoseEntry } from './doses/doseEntry';
import { isLive, type SyncedDocument } from './fields';
import { getMembershipId, type Household, type Invite, type Membership } from './household';
import { getCurrentSchedule, getMedicationStatus, type Medication } from './medications/medication';
import type { Metric } from './metrics/metric';
import type { Pet } from './pet';
import type { PlanUsage } from './plans';
import { getLocalDate, getUtcMonth, type LocalDate, type Month } from './time';

/**
 * A household's documents, tombstones included; read them through the `list` functions. The phone holds the loaded
 * months of history, and the server holds only the documents that one change needs.
 */
export interface HouseholdData {
  household: Household;
  memberships: Record<string, Membership>;
  invites: Record<string, Invite>;
  pets: Record<string, Pet>;
  medications: Record<string, Medication>;
  /** Keyed by the entry's `date`, which never changes. */
  doseEntriesByDate: Record<LocalDate, DoseEntry[]>;
  /** Keyed by the UTC month of `recordedAt`, which never changes for one document. */
  metricsByMonth: Record<Month, Metric[]>;
}

/** Documents by Firestore collection name. */
export interface DocumentSet {
  households?: Household[];
  memberships?: Membership[];
  invites?: Invite[];
  pets?: Pet[];
  medications?: Medication[];
  doseLogs?: DoseEntry[];
  doseConflicts?: DoseEntry[];
  metrics?: Metric[];
}
export type CollectionName = keyof DocumentSet;

export function createHouseholdData(household: Household): HouseholdData {
  return {
    household,
    memberships: {},
    invites: {},
    pets: {},
    medications: {},
    doseEntriesByDate: {},
    metricsByMonth: {},
  };
}

/** Returns `stored` itself when no document is newer. On equal versions the incoming one wins, as a pending change must. */
function mergeById<Document extends SyncedDocument>(
  stored: Record<string, Document>,
  incoming: Document[] = [],
): Record<string, Document> {
  if (incoming.length === 0) return stored;
  const merged = { ...stored };
  for (const document of incoming) {
    if (document.version >= (merged[document.id]?.version ?? 0)) merged[document.id] = document;
  }
  return merged;
}

function mergeGroups<Document extends SyncedDocument>(
  stored: Record<string, Document[]>,
  incoming: Document[],
  getGroupKey: (document: Document) => string,
): Record<string, Document[]> {
  if (incoming.length === 0) return stored;
  const mergedGroups = mapValues(groupBy(incoming, getGroupKey), (documents, groupKey) =>
    Object.values(mergeById({}, [...(stored[groupKey] ?? []), ...documents])),
  );
  return { ...stored, ...mergedGroups };
}

/** Drops the medications and history of deleted pets. The server erases those documents without tombstones. */
function dropDeletedPetDocuments(data: HouseholdData): HouseholdData {
  const hasDeletedPet = ({ petId }: { petId: string }): boolean => Boolean(data.pets[petId]?.deletedAt);
  const filterGroups = <Document extends { petId: string }>(
    groups: Record<string, Document[]>,
  ): Record<string, Document[]> =>
    mapValues(groups, (documents) =>
      documents.some(hasDeletedPet) ? documents.filter((document) => !hasDeletedPet(document)) : documents,
    );
  return {
    ...data,
    medications: omitBy(data.medications, hasDeletedPet) as Record<string, Medication>,
    doseEntriesByDate: filterGroups(data.doseEntriesByDate),
    metricsByMonth: filterGroups(data.metricsByMonth),
  };
}

/** Merges `documents` into `data`; the higher `version` wins. Untouched collections and days keep their identity. */
export function mergeDocuments(data: HouseholdData, documents: DocumentSet): HouseholdData {
  const { households = [], doseLogs = [], doseConflicts = [], metrics = [], medications = [] } = documents;
  const pets = mergeById(data.pets, documents.pets);
  const isRetained = ({ petId }: { petId: string }): boolean => !pets[petId]?.deletedAt;
  const merged: HouseholdData = {
    household: households.find(({ version }) => version >= data.household.version) ?? data.household,
    memberships: mergeById(data.memberships, documents.memberships),
    invites: mergeById(data.invites, documents.invites),
    pets,
    medications: mergeById(data.medications, medications.filter(isRetained)),
    doseEntriesByDate: mergeGroups(
      data.doseEntriesByDate,
      [...doseLogs, ...doseConflicts].filter(isRetained),
      ({ date }) => date,
    ),
    metricsByMonth: mergeGroups(data.metricsByMonth, metrics.filter(isRetained), ({ recordedAt }) =>
      getUtcMonth(recordedAt),
    ),
  };
  return documents.pets?.some((pet) => !isLive(pet)) ? dropDeletedPetDocuments(merged) : merged;
}

export function findLiveDocument<Document extends SyncedDocument>(
  documents: Record<string, Document>,
  id: string,
): Document | null {
  const document = documents[id];
  return document && isLive(document) ? document : null;
}

export function findMember(data: HouseholdData, userId: string): Membership | null {
  return findLiveDocument(data.memberships, getMembershipId(data.household.id, userId));
}

/** Returns the current members, earliest first. */
export function listMembers(data: HouseholdData): Membership[] {
  return Object.values(data.memberships)
    .filter(isLive)
    .sort((first, second) => first.joinedAt - second.joinedAt);
}

/** A former member's entries keep their name; a deleted account's do not. */
export function getAuthorName(data: HouseholdData, userId: string | null): string {
  const membership = userId === null ? undefined : data.memberships[getMembershipId(data.household.id, userId)];
  if (!membership) return 'Former member';
  return membership.displayName || 'New member';
}

export function listPets(data: HouseholdData): Pet[] {
  return Object.values(data.pets)
    .filter(isLive)
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the medications of one pet or of all, oldest first, stopped and ended ones included. */
export function listMedications(data: HouseholdData, petId?: string): Medication[] {
  return Object.values(data.medications)
    .filter((medication) => isLive(medication) && (petId ?? medication.petId) === medication.petId)
    .filter((medication) => findLiveDocument(data.pets, medication.petId) !== null)
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function listActiveMedications(data: HouseholdData, today: LocalDate, petId?: string): Medication[] {
  return listMedications(data, petId).filter((medication) => getMedicationStatus(medication, today) === 'active');
}

/** Returns whether an active medication has dose times, and therefore reminders. */
export function hasScheduledMedication(data: HouseholdData, today: LocalDate): boolean {
  return listActiveMedications(data, today).some((medication) => getCurrentSchedule(medication).repeat !== 'asNeeded');
}

/** Returns a pet's metrics in the loaded months, oldest first. */
export function listMetrics(data: HouseholdData, petId: string): Metric[] {
  return Object.values(data.metricsByMonth)
    .flatMap((metrics) => metrics.filter((metric) => metric.petId === petId && isLive(metric)))
    .sort((first, second) => first.recordedAt - second.recordedAt);
}

/** Uses the home zone for "ended", so that the server and every phone count alike. */
export function getPlanUsage(data: HouseholdData, nowMs: number): PlanUsage {
  const today = getLocalDate(nowMs, data.household.timeZone);
  return {
    petCount: listPets(data).length,
    activeMedicationCount: listActiveMedications(data, today).length,
    memberCount: listMembers(data).length,
  };
}
