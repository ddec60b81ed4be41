import { useMemo, useState } from 'react';

import { getTrailingRange, listWindowDayCounts } from '../../../domain/history/ranges';
import { findLatestCurveDate, getGlucoseCurve, type GlucoseCurve } from '../../../domain/metrics/glucoseCurve';
import type { MetricType, MetricUnit } from '../../../domain/metrics/metric';
import {
  findFittingDayCount,
  getMetricSeries,
  listRecordedDates,
  type MetricSeries,
} from '../../../domain/metrics/series';
import { getPreferredUnit } from '../../../domain/metrics/units';
import type { Pet } from '../../../domain/pet';
import type { LocalDate } from '../../../domain/time';
import { useFormatter, useHistoryWindow, useHouseholdData, usePlan } from '../../hooks';
import { usePetMetrics } from './usePetMetrics';

const CURVE_DAY_COUNT = 1;
const WEEK_DAY_COUNT = 7;

interface MetricView {
  /** The entries of the selected range, in the selected unit. */
  series: MetricSeries;
  /** Set while one day of glucose is selected. */
  curve: GlucoseCurve | null;
  /** The days of the whole history window that have entries. */
  recordedDates: LocalDate[];
  dayCount: number;
  dayCounts: number[];
  selectDayCount: (dayCount: number) => void;
  selectUnit: (unit: MetricUnit | null) => void;
  selectCurveDate: (date: LocalDate) => void;
}

/** Holds the range, unit and curve day of the Metric screen. A choice that is no longer available yields to the default. */
export function useMetricView(pet: Pet, type: MetricType): MetricView {
  const data = useHouseholdData();
  const { timeZone, locale } = useFormatter();
  const windowDayCounts = listWindowDayCounts(usePlan());
  const window = useHistoryWindow();
  const today = window.endDate;
  const petMetrics = usePetMetrics(pet.id);
  const [chosenDayCount, selectDayCount] = useState<number | null>(null);
  const [chosenUnit, selectUnit] = useState<MetricUnit | null>(null);
  const [chosenCurveDate, selectCurveDate] = useState<LocalDate | null>(null);

  const unit = chosenUnit ?? getPreferredUnit(type, pet, petMetrics, locale.regionCode);
  const windowSeries = useMemo(
    () => getMetricSeries(petMetrics, { type, unit, range: window }, timeZone),
    [petMetrics, type, unit, window, timeZone],
  );
  const recordedDates = useMemo(() => listRecordedDates(windowSeries), [windowSeries]);
  const dayCounts = [...(type === 'glucose' ? [CURVE_DAY_COUNT] : []), WEEK_DAY_COUNT, ...windowDayCounts];
  const dayCount =
    dayCounts.find((count) => count === chosenDayCount) ??
    findFittingDayCount(windowSeries.metrics, windowDayCounts, today, timeZone);

  const { series, curve } = useMemo(() => {
    if (dayCount !== CURVE_DAY_COUNT) {
      const query = { ...windowSeries, range: getTrailingRange(dayCount, today) };
      return { series: getMetricSeries(windowSeries.metrics, query, timeZone), curve: null };
    }
    const date = recordedDates.find((candidate) => candidate === chosenCurveDate) ?? findLatestCurveDate(windowSeries);
    const dayCurve = getGlucoseCurve(data, pet.id, windowSeries, date ?? today, timeZone);
    return { series: dayCurve.series, curve: dayCurve };
  }, [dayCount, windowSeries, today, timeZone, recordedDates, chosenCurveDate, data, pet.id]);

  return { series, curve, recordedDates, dayCount, dayCounts, selectDayCount, selectUnit, selectCurveDate };
}
