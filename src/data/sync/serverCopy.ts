import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { pick } from 'es-toolkit/object/pick';

import { listLaunchMonths } from '../../domain/doses/today';
import { isLive, type SyncedDocument } from '../../domain/fields';
import {
  type CollectionName,
  type DocumentSet,
  type HouseholdData,
  listMedications,
  mergeDocuments,
} from '../../domain/householdData';
import { getMedicationStatus } from '../../domain/medications/medication';
import { addDays, getMonth, getUtcMonth, type LocalDate, type Month } from '../../domain/time';
import { type AnyDocument, filterDocuments, listDocuments } from '../backend/documentSchemas';
import type { KeyValueStorage } from '../dependencies';
import { DocumentStore } from '../storage/documentStore';
import { SYNC_STATE_KEY } from '../storage/keys';
import { StoredRecord } from '../storage/records';
import { getDocumentMonth, type Shard } from '../storage/shards';
import { getPetPartition, isInPartitions, isWholeMonth, type Partition } from './partitions';
import { INITIAL_SYNC_STATE, invalidateShard, moveRetentionWindow, type SyncState, syncStateSchema } from './syncState';

export interface ServerCopyOptions {
  storage: KeyValueStorage;
  initialData: HouseholdData;
  getTimeZone(): string;
  getToday(): LocalDate;
  onChange(): void;
}

function findDocument(data: HouseholdData, document: AnyDocument, name: CollectionName): SyncedDocument | undefined {
  const hasSameId = ({ id }: SyncedDocument): boolean => id === document.id;
  if ('date' in document) return data.doseEntriesByDate[document.date]?.find(hasSameId);
  if ('recordedAt' in document) return data.metricsByMonth[getUtcMonth(document.recordedAt)]?.find(hasSameId);
  const hasIdIndex = name === 'memberships' || name === 'invites' || name === 'pets' || name === 'medications';
  return hasIdIndex ? data[name][document.id] : data.household;
}

/** What the server has confirmed: all of it in storage, and the loaded months of it in `data`. */
export class ServerCopy {
  data: HouseholdData;
  loadedMonths: Month[] = [];
  private loadedPartitions: Partition[] = [];
  /** Includes the partitions that are being read, so that a document that arrives meanwhile reaches `data`. */
  private readonly requestedPartitions = new Set<Partition>();
  private readonly documentStore: DocumentStore;
  private readonly syncRecord: StoredRecord<SyncState>;

  constructor(private readonly options: ServerCopyOptions) {
    this.data = options.initialData;
    this.syncRecord = new StoredRecord(options.storage, SYNC_STATE_KEY, INITIAL_SYNC_STATE);
    this.documentStore = new DocumentStore(options.storage, (shard) =>
      this.updateSyncState((state) => invalidateShard(state, shard, this.isShownAtLaunch(shard))),
    );
  }

  get syncState(): SyncState {
    return this.syncRecord.value;
  }

  async open(): Promise<void> {
    await this.syncRecord.load(syncStateSchema);
    await this.documentStore.open();
    this.data = mergeDocuments(this.data, await this.documentStore.read(({ month }) => month === null));
  }

  async updateSyncState(getNextState: (state: SyncState) => SyncState): Promise<void> {
    await this.syncRecord.update(getNextState);
    this.options.onChange();
  }

  /** Returns the months that Today and the reminders need for the schedules in `data`. */
  listLaunchMonths(data = this.data): Month[] {
    return listLaunchMonths(data, this.options.getToday(), this.options.getTimeZone());
  }

  /** Returns the partition that holds the last Given of each active medication in `data`. */
  listLastGivenPartitions(data: HouseholdData): Partition[] {
    const today = this.options.getToday();
    return listMedications(data).flatMap((medication) => {
      const month = this.documentStore.findLastGivenMonth(medication.petId, medication.id);
      const isNeeded =
        month && !this.loadedMonths.includes(month) && getMedicationStatus(medication, today) === 'active';
      return isNeeded ? [getPetPartition(medication.petId, month)] : [];
    });
  }

  isLoaded(partitions: Partition[]): boolean {
    return partitions.every((partition) => this.loadedPartitions.includes(partition));
  }

  async loadHistory(partitions: Partition[]): Promise<void> {
    const newPartitions = new Set(difference(partitions, this.loadedPartitions));
    if (newPartitions.size === 0) return;
    for (const partition of newPartitions) this.requestedPartitions.add(partition);
    const documents = await this.documentStore.read(({ petId, month }) => isInPartitions(newPartitions, petId, month));
    this.data = mergeDocuments(this.data, documents);
    this.loadedPartitions = union(this.loadedPartitions, [...newPartitions]);
    this.loadedMonths = this.loadedPartitions.filter(isWholeMonth).sort();
    this.options.onChange();
  }

  /** Updates `data` before it returns, so another member's log shows even when storage fails, and then stores. */
  async receive(received: DocumentSet, isMembershipListComplete = false): Promise<void> {
    const documents = filterDocuments(received, ({ householdId }) => householdId === this.data.household.id);
    this.mergeIntoData(documents);
    if (isMembershipListComplete) this.retainMemberships(documents.memberships ?? []);
    this.options.onChange();

    const retainedDocuments = filterDocuments(
      documents,
      (document) => !('petId' in document && this.isPetDeleted(document.petId)),
    );
    await this.documentStore.write(retainedDocuments, isMembershipListComplete);
    if (documents.pets?.some((pet) => !isLive(pet))) await this.prune();
    this.options.onChange();
  }

  /** Erases the history of deleted pets, and the months that no plan can show. */
  async prune(): Promise<void> {
    await this.updateSyncState((state) => moveRetentionWindow(state, this.options.getToday()));
    const oldestMonth = this.syncState.oldestMonth ?? '';
    await this.documentStore.remove(
      ({ collection, petId, month }) =>
        (collection !== 'pets' && petId !== null && this.isPetDeleted(petId)) ||
        (month !== null && month < oldestMonth),
    );
  }

  private isPetDeleted(petId: string): boolean {
    return Boolean(this.data.pets[petId]?.deletedAt);
  }

  private isShownAtLaunch({ collection, month }: Shard): boolean {
    if (month === null || collection === 'metrics') return month === null;
    const isRecent = month >= getMonth(addDays(this.options.getToday(), -1));
    return isRecent || this.listLaunchMonths().includes(month);
  }

  /** Keeps the identity of `data` when nothing is newer, as when a listener repeats a callable's response. */
  private mergeIntoData(documents: DocumentSet): void {
    const newerDocuments = filterDocuments(documents, (document, collection) => {
      const month = getDocumentMonth(document);
      const petId = 'petId' in document ? document.petId : null;
      if (month !== null && !isInPartitions(this.requestedPartitions, petId, month)) return false;
      return document.version > (findDocument(this.data, document, collection)?.version ?? -1);
    });
    if (listDocuments(newerDocuments).length > 0) this.data = mergeDocuments(this.data, newerDocuments);
  }

  private retainMemberships(memberships: SyncedDocument[]): void {
    const ids = memberships.map(({ id }) => id);
    if (Object.keys(this.data.memberships).length === ids.length) return;
    this.data = { ...this.data, memberships: pick(this.data.memberships, ids) };
  }
}
