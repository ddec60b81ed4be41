import type { Formatter } from '../../domain/format';
import { countDaysBetween, type LocalDate } from '../../domain/time';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Yesterday`, `Today`, `Tomorrow`, or otherwise `Mon, Mar 8`. */
export function describeDay(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatter.formatDate(date, 'shortWithWeekday');
}
