import type { LocalDate } from '../time';
import { type DatedPhase, listDatedPhases, type Schedule } from './schedule';

/** Returns the taper phase of `date`: the first one before the taper, and the last one after it. */
export function findNearestPhase(schedule: Schedule, date: LocalDate): (DatedPhase & { index: number }) | null {
  const datedPhases = listDatedPhases(schedule).map((datedPhase, index) => ({ ...datedPhase, index }));
  return datedPhases.find(({ endDate }) => date <= endDate) ?? datedPhases.at(-1) ?? null;
}
