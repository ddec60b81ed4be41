import type { DoseEntry } from '../../../domain/doses/doseEntry';
import { formatDuration, NO_BREAK_SPACE } from '../../../domain/format';
import { getAuthorName, type HouseholdData } from '../../../domain/householdData';
import { MINUTE_MS } from '../../../domain/time';

/** `Last given 3 h 50 min ago by Ana`. Only the loaded months are searched, so no entry does not mean "never". */
export function describeLastGiven(data: HouseholdData, entry: DoseEntry | null, nowMs: number): string {
  if (!entry) return 'No recent dose logged';
  const elapsedMs = nowMs - entry.actedAt;
  const timeText = elapsedMs < MINUTE_MS ? 'just now' : `${formatDuration(elapsedMs)} ago`;
  return `Last given ${timeText} by${NO_BREAK_SPACE}${getAuthorName(data, entry.byUserId)}`;
}
