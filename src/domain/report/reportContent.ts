import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';

import { type Dose, type DoseStatus, findLastGivenEntry, getDoseStatus, listDoses } from '../doses/dose';
import { type DoseEntry, listDuplicateEntries } from '../doses/doseEntry';
import { isLive } from '../fields';
import type { Formatter } from '../format';
import { type HouseholdData, listMetrics } from '../householdData';
import { getMedicationStatus, type Medication, type MedicationStatus } from '../medications/medication';
import { findLatestCurveDate, getGlucoseCurve, type GlucoseCurve } from '../metrics/glucoseCurve';
import { CONDITION_METRICS, metricTypeSchema } from '../metrics/metric';
import { getMetricSeries, type MetricSeries } from '../metrics/series';
import { getPreferredUnit } from '../metrics/units';
import type { Pet } from '../pet';
import { countDaysBetween, type DateRange, getLocalDate } from '../time';
import { listMedicationChanges, type MedicationChange } from './medicationChanges';

export interface MedicationSummary {
  medication: Medication;
  status: MedicationStatus;
  /** As of the export, also when the range ends earlier. */
  lastGivenEntry: DoseEntry | null;
  doses: Dose[];
  givenCount: number;
  skippedCount: number;
  notLoggedCount: number;
  givenTwiceCount: number;
  /** Doses that two members logged as given, where the second has not said whether it was the same dose. */
  unconfirmedTwiceCount: number;
}

/** Everything that a report states, before any layout. */
export interface ReportContent {
  data: HouseholdData;
  pet: Pet;
  range: DateRange;
  dayCount: number;
  nowMs: number;
  /** The given, skipped and missed doses, oldest first. */
  doses: Dose[];
  /** The current medications, then the others that have doses in the range. */
  medications: MedicationSummary[];
  changes: MedicationChange[];
  /** The types that have entries in the range or belong to one of the pet's templates. */
  seriesList: MetricSeries[];
  glucoseCurve: GlucoseCurve | null;
}

export interface ReportQuery {
  pet: Pet;
  range: DateRange;
  nowMs: number;
}

/** Returns whether a second Given of `dose` is confirmed as a second dose, is still unanswered, or does not exist. */
export function getSecondDoseStatus({ entries }: Dose): 'confirmed' | 'unconfirmed' | 'none' {
  const duplicates = entries.length > 1 ? listDuplicateEntries(entries) : [];
  if (duplicates.length === 0) return 'none';
  return duplicates.some(({ answer }) => answer === 'givenToo') ? 'confirmed' : 'unconfirmed';
}

function countStatuses(
  doses: Dose[],
  nowMs: number,
): Omit<MedicationSummary, 'medication' | 'status' | 'lastGivenEntry' | 'doses'> {
  const counts: Partial<Record<DoseStatus, number>> = countBy(doses, (dose) => getDoseStatus(dose, nowMs));
  const secondDoseCounts: Partial<Record<string, number>> = countBy(doses, getSecondDoseStatus);
  return {
    givenCount: counts.given ?? 0,
    skippedCount: counts.skipped ?? 0,
    notLoggedCount: counts.missed ?? 0,
    givenTwiceCount: secondDoseCounts.confirmed ?? 0,
    unconfirmedTwiceCount: secondDoseCounts.unconfirmed ?? 0,
  };
}

function listReportSeries(data: HouseholdData, { pet, range }: ReportQuery, formatter: Formatter): MetricSeries[] {
  const metrics = listMetrics(data, pet.id);
  const templateTypes = pet.conditions.flatMap((condition) => CONDITION_METRICS[condition]);
  return metricTypeSchema.options
    .map((type) => {
      const unit = getPreferredUnit(type, pet, metrics, formatter.locale.regionCode);
      return getMetricSeries(metrics, { type, unit, range }, formatter.timeZone);
    })
    .filter(({ type, points }) => points.length > 0 || templateTypes.includes(type));
}

/** The months from `range` until `nowMs` must be loaded, or their logged doses are counted as not logged. */
export function getReportContent(data: HouseholdData, query: ReportQuery, formatter: Formatter): ReportContent {
  const { pet, range, nowMs } = query;
  const { timeZone } = formatter;
  const today = getLocalDate(nowMs, timeZone);
  const doses = listDoses(data, range, timeZone, { petId: pet.id }).filter(
    (dose) => getDoseStatus(dose, nowMs) !== 'due',
  );
  const dosesByMedicationId = groupBy(doses, ({ medicationId }) => medicationId);
  const petMedications = Object.values(data.medications)
    .filter((medication) => medication.petId === pet.id && (isLive(medication) || medication.id in dosesByMedicationId))
    .sort((first, second) => first.createdAt - second.createdAt);
  const medications = petMedications
    .map((medication) => {
      const medicationDoses = dosesByMedicationId[medication.id] ?? [];
      return {
        medication,
        status: getMedicationStatus(medication, today),
        lastGivenEntry: findLastGivenEntry(data, medication.id),
        doses: medicationDoses,
        ...countStatuses(medicationDoses, nowMs),
      };
    })
    .filter((summary) => summary.status === 'active' || summary.doses.length > 0)
    .sort((first, second) => Number(first.status !== 'active') - Number(second.status !== 'active'));

  const seriesList = listReportSeries(data, query, formatter);
  const glucose = seriesList.find(({ type }) => type === 'glucose');
  const curveDate = glucose && findLatestCurveDate(glucose);
  return {
    ...query,
    data,
    dayCount: countDaysBetween(range.startDate, range.endDate) + 1,
    doses,
    medications,
    changes: listMedicationChanges(petMedications, range, formatter),
    seriesList,
    glucoseCurve: curveDate ? getGlucoseCurve(data, pet.id, glucose, curveDate, timeZone) : null,
  };
}

export function isReportEmpty({ doses, seriesList }: ReportContent): boolean {
  return doses.length === 0 && seriesList.every(({ points }) => points.length === 0);
}
