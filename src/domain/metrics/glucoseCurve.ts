import { listDoseEntries } from '../doses/dose';
import { type DoseEntry, listAdministeredEntries } from '../doses/doseEntry';
import type { Formatter } from '../format';
import type { HouseholdData } from '../householdData';
import type { LocalDate } from '../time';
import { getMetricSeries, getTimeSpan, listRecordedDates, type MetricSeries } from './series';

const MIN_CURVE_READING_COUNT = 3;

export interface GlucoseCurve {
  series: MetricSeries;
  /** The doses given on the curve's day, whichever day they were scheduled for, in time order. */
  givenEntries: DoseEntry[];
}

/** Returns the latest day with enough readings to form a curve, or else the latest day with any. */
export function findLatestCurveDate(glucose: MetricSeries): LocalDate | null {
  const { points } = glucose;
  const curvePoints = points.filter(({ date }, index) => points[index + MIN_CURVE_READING_COUNT - 1]?.date === date);
  return curvePoints.at(-1)?.date ?? listRecordedDates(glucose).at(-1) ?? null;
}

export function getGlucoseCurve(
  data: HouseholdData,
  petId: string,
  glucose: MetricSeries,
  date: LocalDate,
  timeZone: string,
): GlucoseCurve {
  const range = { startDate: date, endDate: date };
  const { startMs, endMs } = getTimeSpan(range, timeZone);
  const givenEntries = Object.values(data.doseEntriesByDate)
    .flatMap((entries) =>
      entries.filter((entry) => entry.petId === petId && entry.actedAt >= startMs && entry.actedAt < endMs),
    )
    .filter((entry) => listAdministeredEntries(listDoseEntries(data, entry)).includes(entry))
    .sort((first, second) => first.actedAt - second.actedAt);
  const series = getMetricSeries(glucose.metrics, { type: 'glucose', unit: glucose.unit, range }, timeZone);
  return { series, givenEntries };
}

/** `07:02 · Insulin, 2 units` */
export function describeCurveDose(data: HouseholdData, entry: DoseEntry, formatter: Formatter): string {
  const name = data.medications[entry.medicationId]?.name ?? 'Medication';
  return `${formatter.formatTime(entry.actedAt)} · ${name}, ${formatter.formatAmount(entry.amount, entry.doseUnit)}`;
}
