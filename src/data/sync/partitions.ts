import type { Month } from '../../domain/time';

/** A unit of history that is loaded into memory: a `Month` of every pet, or `{petId}/{month}` for one pet. */
export type Partition = string;

export function getPetPartition(petId: string, month: Month): Partition {
  return `${petId}/${month}`;
}

export function isWholeMonth(partition: Partition): boolean {
  return !partition.includes('/');
}

export function isInPartitions(partitions: Set<Partition>, petId: string | null, month: Month | null): boolean {
  if (petId === null || month === null) return false;
  return partitions.has(month) || partitions.has(getPetPartition(petId, month));
}
