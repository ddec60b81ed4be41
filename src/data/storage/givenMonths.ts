import { union } from 'es-toolkit/array/union';
import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { listGivenEntries, type DoseEntry } from '../../domain/doses/doseEntry';
import { isLive } from '../../domain/fields';
import type { Shard } from './shards';

/**
 * By `{collection}/{petId}` and then by medication id, the months with a Given, oldest first. Launch finds each
 * medication's last dose with it, without reading the history.
 */
export const givenMonthsSchema = z.record(z.string(), z.record(z.string(), z.array(z.string())));
export type GivenMonths = z.infer<typeof givenMonthsSchema>;

/** `entries` is the whole content of `shard`. Returns `index` itself when it already agrees. */
export function indexShard(index: GivenMonths, { collection, petId, month }: Shard, entries: DoseEntry[]): GivenMonths {
  if (month === null || collection === 'metrics') return index;
  const groupKey = `${collection}/${petId}`;
  const group = index[groupKey] ?? {};
  const nextGroup = mapValues(group, (months) => without(months, month));
  for (const medicationId of uniq(listGivenEntries(entries.filter(isLive)).map((entry) => entry.medicationId))) {
    nextGroup[medicationId] = union(nextGroup[medicationId] ?? [], [month]).sort();
  }
  if (isEqual(group, nextGroup)) return index;
  const nextIndex = { ...index, [groupKey]: pickBy(nextGroup, (months) => months.length > 0) };
  return pickBy(nextIndex, (medications) => Object.keys(medications).length > 0) as GivenMonths;
}

export function findLastGivenMonth(index: GivenMonths, petId: string, medicationId: string): string | undefined {
  return ['doseLogs', 'doseConflicts']
    .flatMap((collection) => index[`${collection}/${petId}`]?.[medicationId] ?? [])
    .sort()
    .at(-1);
}
