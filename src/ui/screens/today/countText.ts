import type { DoseCounts } from '../../../domain/doses/today';

/** `7 given, 1 skipped, 1 missed`, leaving out each status that no dose has. */
export function describeCounts(counts: DoseCounts): string {
  const statuses = (['given', 'skipped', 'missed', 'due'] as const).filter((status) => counts[status] > 0);
  return statuses.map((status) => `${counts[status]} ${status}`).join(', ') || 'No doses scheduled';
}
