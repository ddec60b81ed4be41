import type { Formatter } from '../format';
import { getAuthorName, type HouseholdData } from '../householdData';
import { getLocalDate } from '../time';
import type { DoseEntry } from './doseEntry';

/** `by Ana at 08:02`, with the date when it is not the dose's own, and `around` when the time is approximate. */
function describeAuthorAndTime(data: HouseholdData, entry: DoseEntry, formatter: Formatter): string {
  const actedDate = getLocalDate(entry.actedAt, formatter.timeZone);
  const dateText = actedDate === entry.date ? '' : ` on ${formatter.formatDate(actedDate, 'short')}`;
  const timeText = `${entry.isTimeApproximate ? 'around' : 'at'} ${formatter.formatTime(entry.actedAt)}`;
  return `by ${getAuthorName(data, entry.byUserId)} ${timeText}${dateText}`;
}

/** `Given by Ana at 08:02` */
export function describeEntry(data: HouseholdData, entry: DoseEntry, formatter: Formatter): string {
  return `${entry.action === 'given' ? 'Given' : 'Skipped'} ${describeAuthorAndTime(data, entry, formatter)}`;
}

/** `Already given by Ana at 08:02` */
export function describeConflict(data: HouseholdData, storedLog: DoseEntry, formatter: Formatter): string {
  return `Already ${storedLog.action} ${describeAuthorAndTime(data, storedLog, formatter)}`;
}

/** `100 mL`, or `60 of 100 mL` when the amount given differs from the planned one. */
export function describeEntryAmount({ amount, doseAmount, doseUnit }: DoseEntry, formatter: Formatter): string {
  const plannedText = formatter.formatAmount(doseAmount, doseUnit);
  return amount === doseAmount ? plannedText : `${formatter.formatNumber(amount)} of ${plannedText}`;
}
