import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';

import type { SilentPush } from '../api';
import type { Dose } from '../doses/dose';
import { getDoseKey, isSameDose } from '../doses/doseEntry';
import type { HouseholdData } from '../householdData';
import { DAY_MS } from '../time';

const PUSH_RETENTION_MS = 7 * DAY_MS;

export const dosePushSchema = z.object({ version: z.int(), isLogged: z.boolean(), receivedAtMs: z.number() });
export type DosePush = z.infer<typeof dosePushSchema>;
export type PushByDoseKey = Record<string, DosePush>;

/** Keeps the push with the highest `version` for each dose, in whatever order pushes arrive. */
export function addDosePush(
  pushes: PushByDoseKey,
  message: Extract<SilentPush, { kind: 'dose' }>,
  nowMs: number,
): PushByDoseKey {
  const doseKey = getDoseKey(message);
  if ((pushes[doseKey]?.version ?? -1) >= message.version) return pushes;
  const recentPushes = pickBy(pushes, ({ receivedAtMs }) => nowMs - receivedAtMs < PUSH_RETENTION_MS) as PushByDoseKey;
  return {
    ...recentPushes,
    [doseKey]: { version: message.version, isLogged: message.action !== 'undone', receivedAtMs: nowMs },
  };
}

/**
 * Returns whether `dose` is logged, by the newer of `push` and the phone's documents. Tombstones count, so a push that
 * was delayed past an undo silences nothing. An entry in `pendingChangeIds` is newer than any push.
 */
export function isDoseSilenced(
  data: HouseholdData,
  dose: Dose,
  push: DosePush | undefined,
  pendingChangeIds: string[],
): boolean {
  const hasEntry = dose.entries.length > 0;
  if (!push) return hasEntry;
  const hasNewerDocument = (data.doseEntriesByDate[dose.date] ?? []).some(
    (entry) => isSameDose(entry, dose) && entry.version >= push.version,
  );
  if (hasNewerDocument) return hasEntry;
  return push.isLogged || dose.entries.some(({ logId }) => pendingChangeIds.includes(logId));
}
