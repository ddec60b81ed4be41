import type { CollectionName } from '../../domain/householdData';
import { getMonth, getUtcMonth, type Month } from '../../domain/time';
import { type AnyDocument, isCollectionName } from '../backend/documentSchemas';

/** The documents under one storage key. Shards are small, so one arriving document rewrites little. */
export interface Shard {
  key: string;
  collection: CollectionName;
  petId: string | null;
  /** Null unless the shard holds history. */
  month: Month | null;
}

export function getDocumentMonth(document: AnyDocument): Month | null {
  if ('date' in document) return getMonth(document.date);
  return 'recordedAt' in document ? getUtcMonth(document.recordedAt) : null;
}

/** Returns `memberships`, `pets/{petId}`, `medications/{petId}/{medicationId}` or `doseLogs/{petId}/{month}`. */
export function getShardKey(document: AnyDocument, collection: CollectionName): string {
  if ('petId' in document) return `${collection}/${document.petId}/${getDocumentMonth(document) ?? document.id}`;
  return collection === 'pets' ? `${collection}/${document.id}` : collection;
}

/** Returns null for a key that is not a shard's. */
export function parseShardKey(key: string): Shard | null {
  const [collection = '', petId = null, suffix = null] = key.split('/');
  if (!isCollectionName(collection)) return null;
  return { key, collection, petId, month: collection === 'medications' ? null : suffix };
}
