import { Mutex } from 'async-mutex';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import type { DocumentSet } from '../../domain/householdData';
import type { Month } from '../../domain/time';
import { type AnyDocument, createDocumentSet, DOCUMENT_SCHEMAS, isCollectionName } from '../backend/documentSchemas';
import type { KeyValueStorage } from '../dependencies';
import { findLastGivenMonth, type GivenMonths, givenMonthsSchema, indexShard } from './givenMonths';
import { GIVEN_MONTHS_KEY } from './keys';
import { readRecord, StoredRecord, writeRecord } from './records';
import { getShardKey, parseShardKey, type Shard } from './shards';

const SHARD_SCHEMAS = mapValues(DOCUMENT_SCHEMAS, (schema) => z.array(schema));

/** Returns `stored` itself when no incoming document is newer. */
function mergeShard(stored: AnyDocument[], incoming: AnyDocument[]): AnyDocument[] {
  const documentById = keyBy(stored, ({ id }) => id);
  const newerDocuments = incoming.filter((document) => {
    const isNewer = document.version > (documentById[document.id]?.version ?? -1);
    if (isNewer) documentById[document.id] = document;
    return isNewer;
  });
  return newerDocuments.length > 0 ? Object.values(documentById) : stored;
}

/** The stored server copy of one household. Operations run in the order of the calls. */
export class DocumentStore {
  private readonly mutex = new Mutex();
  private readonly shards = new Map<string, Shard>();
  /** The content of the shards that `read` has returned, which saves parsing one again before each write. */
  private readonly cache = new Map<string, AnyDocument[]>();
  private readonly givenMonths: StoredRecord<GivenMonths>;

  /** `onDamaged` must store that the shard needs a new download, before the shard is removed. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onDamaged: (shard: Shard) => Promise<void>,
  ) {
    this.givenMonths = new StoredRecord(storage, GIVEN_MONTHS_KEY, {});
  }

  async open(): Promise<void> {
    const [keys, indexStatus] = await Promise.all([
      this.storage.getAllKeys(),
      this.givenMonths.load(givenMonthsSchema),
    ]);
    for (const shard of keys.flatMap((key) => parseShardKey(key) ?? [])) this.shards.set(shard.key, shard);
    if (indexStatus === 'damaged') await this.rebuildIndex();
  }

  findLastGivenMonth(petId: string, medicationId: string): Month | undefined {
    return findLastGivenMonth(this.givenMonths.value, petId, medicationId);
  }

  read(isIncluded: (shard: Shard) => boolean): Promise<DocumentSet> {
    return this.mutex.runExclusive(async () => {
      const shards = [...this.shards.values()].filter(isIncluded);
      await Promise.all(shards.map(async (shard) => this.cache.set(shard.key, await this.readShard(shard))));
      return createDocumentSet((collection) =>
        shards.flatMap((shard) => (shard.collection === collection ? (this.cache.get(shard.key) ?? []) : [])),
      );
    });
  }

  /** The higher `version` wins. With `isMembershipListComplete`, a stored membership that is absent is removed. */
  write(documents: DocumentSet, isMembershipListComplete: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const collection of Object.keys(documents).filter(isCollectionName)) {
        const groups = groupBy<AnyDocument, string>(documents[collection] ?? [], (document) =>
          getShardKey(document, collection),
        );
        for (const [key, incoming] of Object.entries(groups)) {
          const shard = parseShardKey(key);
          if (shard) await this.writeShard(shard, incoming, collection === 'memberships' && isMembershipListComplete);
        }
      }
    });
  }

  remove(isIncluded: (shard: Shard) => boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const shard of [...this.shards.values()].filter(isIncluded)) await this.removeShard(shard);
    });
  }

  private async readShard(shard: Shard): Promise<AnyDocument[]> {
    const cachedDocuments = this.cache.get(shard.key);
    if (cachedDocuments || !this.shards.has(shard.key)) return cachedDocuments ?? [];
    const result = await readRecord(this.storage, shard.key, SHARD_SCHEMAS[shard.collection]);
    if (result.status === 'found') return result.value;
    await this.onDamaged(shard);
    await this.removeShard(shard);
    return [];
  }

  private async writeShard(shard: Shard, incoming: AnyDocument[], isComplete: boolean): Promise<void> {
    const stored = await this.readShard(shard);
    const merged = mergeShard(stored, incoming);
    const documents = isComplete ? merged.filter(({ id }) => incoming.some((other) => other.id === id)) : merged;
    if (merged !== stored || documents.length < stored.length) {
      await writeRecord(this.storage, shard.key, documents);
      this.shards.set(shard.key, shard);
      if (this.cache.has(shard.key)) this.cache.set(shard.key, documents);
    }
    // This also runs for an unchanged shard, because a restart can separate the two writes.
    await this.updateIndex(shard, documents);
  }

  private async removeShard(shard: Shard): Promise<void> {
    await this.updateIndex(shard, []);
    await this.storage.removeItem(shard.key);
    this.shards.delete(shard.key);
    this.cache.delete(shard.key);
  }

  private updateIndex(shard: Shard, documents: AnyDocument[]): Promise<void> {
    const entries = documents.filter((document) => 'logId' in document);
    return this.givenMonths.update((index) => indexShard(index, shard, entries));
  }

  private async rebuildIndex(): Promise<void> {
    let index: GivenMonths = {};
    for (const shard of [...this.shards.values()]) {
      const entries = (await this.readShard(shard)).filter((document) => 'logId' in document);
      index = indexShard(index, shard, entries);
    }
    await this.givenMonths.update(() => index);
  }
}
