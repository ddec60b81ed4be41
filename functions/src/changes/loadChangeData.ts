import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { Change, ChangeType } from '../../../src/domain/changes/change';
import { isDoseChange } from '../../../src/domain/changes/doseChanges';
import { getMembershipId } from '../../../src/domain/household';
import {
  createHouseholdData,
  type DocumentSet,
  type HouseholdData,
  mergeDocuments,
} from '../../../src/domain/householdData';
import { getReference, type LatestLogs, type ProcessedChange, selectDocuments } from '../database/collections';
import { collectDocuments, combineDocuments, filterByHousehold, listDocuments } from '../database/documentSets';
import { buildQuery, fetchDocuments } from '../database/queries';
import {
  authorizeMember,
  createNotMemberRefusal,
  fetchPlanUsageDocuments,
  readRevision,
} from '../households/lockHousehold';
import { fetchLatestLogs, findLatestLogs, isFirstLog } from './latestLogs';

/** The changes that a plan limit can refuse. They need every pet, medication and membership. */
const PLAN_LIMITED_TYPES: ChangeType[] = ['createPet', 'createMedication', 'updateMedication', 'createMetric'];

export interface ChangeBatch {
  householdId: string;
  userId: string;
  changes: Change[];
}

export interface ChangeData {
  data: HouseholdData;
  revision: number;
  latestLogs: LatestLogs[];
  /** The markers of the changes that were processed before. */
  markers: ProcessedChange[];
  /** The paths of the addressed documents that belong to another household. */
  foreignPaths: string[];
}

export function getMarkerId(householdId: string, changeId: string): string {
  return `${householdId}_${changeId}`;
}

/**
 * Returns the paths of the documents that `change` names, or may create under an id that the client chose. The id of any
 * other dose entry starts with its medication's id, so the medication's path covers it.
 */
export function listAddressedPaths(change: Change): string[] {
  return [
    ...('petId' in change ? [`pets/${change.petId}`] : []),
    ...('medicationId' in change ? [`medications/${change.medicationId}`] : []),
    ...(change.type === 'logDose' ? [`doseLogs/${change.slotId}`] : []),
    ...('metricId' in change ? [`metrics/${change.metricId}`] : []),
    ...(change.type === 'updateMetric' ? [`metrics/${change.changeId}`] : []),
  ];
}

async function fetchDoseEntries(householdId: string, changes: Change[]): Promise<DocumentSet> {
  const filters = uniqBy(
    changes.filter(isDoseChange).map(({ medicationId, date }) => ({ householdId, medicationId, date })),
    ({ medicationId, date }) => `${medicationId}_${date}`,
  );
  if (filters.length === 0) return {};
  const [doseLogs, doseConflicts] = await Promise.all([
    fetchDocuments(buildQuery('byDoseDate', 'doseLogs', ...filters)),
    fetchDocuments(buildQuery('byDoseDate', 'doseConflicts', ...filters)),
  ]);
  return { doseLogs, doseConflicts };
}

/** A deleted pet's documents exist until its cascade ends, and must not be changed meanwhile. */
async function fetchDeletedPets(
  { medications = [], metrics = [] }: DocumentSet,
  latestLogs: LatestLogs[],
): Promise<DocumentSet> {
  const uncachedMedications = medications.filter(({ id }) => !findLatestLogs(latestLogs, id));
  const references = uniq([...uncachedMedications, ...metrics].map(({ petId }) => petId)).map((id) =>
    getReference('pets', id),
  );
  if (references.length === 0) return {};
  const snapshots = await getFirestore().getAll(...references, { fieldMask: ['deletedAt'] });
  const deletedReferences = snapshots.filter((snapshot) => snapshot.get('deletedAt')).map(({ ref }) => ref);
  return deletedReferences.length === 0 ? {} : collectDocuments(await getFirestore().getAll(...deletedReferences));
}

async function fetchPlanLimitDocuments(householdId: string, changes: Change[]): Promise<DocumentSet> {
  if (!changes.some(({ type }) => PLAN_LIMITED_TYPES.includes(type))) return {};
  const [documents, memberships] = await Promise.all([
    fetchPlanUsageDocuments(householdId),
    fetchDocuments(buildQuery('byHousehold', 'memberships', { householdId })),
  ]);
  return { ...documents, memberships };
}

async function fetchMissingLatestLogs(
  { householdId, changes }: ChangeBatch,
  latestLogs: LatestLogs[],
): Promise<LatestLogs[]> {
  const logChanges = changes.filter((change) => change.type === 'logDose');
  const uncachedChanges = uniqBy(logChanges, ({ medicationId }) => medicationId).filter(
    ({ medicationId }) => !findLatestLogs(latestLogs, medicationId),
  );
  return compact(await Promise.all(uncachedChanges.map((change) => fetchLatestLogs(householdId, change))));
}

/**
 * Authorizes the member and loads what `changes` need in two round trips: documents by id, then queries. The first log
 * of a dose usually needs no query.
 */
export async function loadChangeData(transaction: Transaction, batch: ChangeBatch): Promise<ChangeData> {
  const { householdId, userId, changes } = batch;
  const paths = uniq([
    `memberships/${getMembershipId(householdId, userId)}`,
    ...changes.map(({ changeId }) => `processedChanges/${getMarkerId(householdId, changeId)}`),
    ...changes.flatMap(listAddressedPaths),
  ]);
  const references = paths.map((path) => getFirestore().doc(path));
  const { household, revision, latestLogs, snapshots } = await readRevision(transaction, householdId, references);
  if (!household) throw createNotMemberRefusal(householdId);

  const addressedDocuments = collectDocuments(snapshots);
  const ownDocuments = filterByHousehold(addressedDocuments, householdId);
  authorizeMember(mergeDocuments(createHouseholdData(household), ownDocuments), userId);

  const changesToQuery = changes.filter((change) => !isFirstLog(latestLogs, change));
  const [missingLatestLogs, ...relatedDocuments] = await Promise.all([
    fetchMissingLatestLogs(batch, latestLogs),
    fetchPlanLimitDocuments(householdId, changes),
    fetchDoseEntries(householdId, changesToQuery),
    fetchDeletedPets(ownDocuments, latestLogs),
  ]);
  // `ownDocuments` comes last, so that an addressed pet has its photo.
  const data = mergeDocuments(createHouseholdData(household), combineDocuments(...relatedDocuments, ownDocuments));
  return {
    data,
    revision,
    // `data` lacks the medications of deleted pets.
    latestLogs: [...latestLogs, ...missingLatestLogs.filter(({ medicationId }) => data.medications[medicationId])],
    markers: selectDocuments(snapshots, 'processedChanges'),
    foreignPaths: listDocuments(addressedDocuments)
      .filter(({ document }) => document.householdId !== householdId)
      .map(({ path }) => path),
  };
}
