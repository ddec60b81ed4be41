import type { Formatter } from '../format';
import { type DateRange, getLocalDate } from '../time';

/** `Mar 8, 2027, 07:02`. A report is read long after its export, so its dates carry the year. */
export function formatFullDateTime(instantMs: number, formatter: Formatter): string {
  const date = getLocalDate(instantMs, formatter.timeZone);
  return `${formatter.formatDate(date, 'medium')}, ${formatter.formatTime(instantMs)}`;
}

export function formatDateRange({ startDate, endDate }: DateRange, formatter: Formatter): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatter.formatDate(date, 'medium')).join(' to ');
}
