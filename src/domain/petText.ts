import { formatCount } from './format';
import type { Pet, Species } from './pet';
import { addMonths, countDaysBetween, countMonthsBetween, type LocalDate } from './time';

export const SPECIES_LABELS: Record<Species, string> = { dog: 'Dog', cat: 'Cat' };

/** Whole years from 2 years, months from 3 months, weeks from 2 weeks, and days before that. */
export function describeAge(birthDate: LocalDate, today: LocalDate): string {
  const boundaryCount = countMonthsBetween(birthDate, today);
  const monthCount = addMonths(birthDate, boundaryCount) > today ? boundaryCount - 1 : boundaryCount;
  if (monthCount >= 24) return formatCount(Math.floor(monthCount / 12), 'year');
  if (monthCount >= 3) return formatCount(monthCount, 'month');
  const dayCount = Math.max(0, countDaysBetween(birthDate, today));
  return dayCount >= 14 ? formatCount(Math.floor(dayCount / 7), 'week') : formatCount(dayCount, 'day');
}

/** `Cat · 12 years` */
export function describePet({ species, birthDate }: Pet, today: LocalDate): string {
  return birthDate === null ? SPECIES_LABELS[species] : `${SPECIES_LABELS[species]} · ${describeAge(birthDate, today)}`;
}
