import { groupBy } from 'es-toolkit/array/groupBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import { addDays, countDaysBetween, type DateRange, getInstantMs, getLocalDate, type LocalDate } from '../time';
import type { Metric, MetricType, MetricUnit } from './metric';
import { getChartValue } from './metricText';

export interface SeriesPoint {
  /** Noon for a daily total. */
  instantMs: number;
  date: LocalDate;
  value: number;
}

export interface SeriesQuery {
  type: MetricType;
  unit: MetricUnit | null;
  range: DateRange;
}

/** One type's entries in a date range, oldest first. */
export interface MetricSeries extends SeriesQuery {
  metrics: Metric[];
  /** One for each entry, or for each recorded day when `hasDailyTotals(type)`. */
  points: SeriesPoint[];
}

/** `endMs` is exclusive. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export function getTimeSpan({ startDate, endDate }: DateRange, timeZone: string): TimeSpan {
  return {
    startMs: getInstantMs(startDate, '00:00', timeZone),
    endMs: getInstantMs(addDays(endDate, 1), '00:00', timeZone),
  };
}

export function hasDailyTotals(type: MetricType): boolean {
  return type === 'water_ml' || type === 'vomiting';
}

export function hasLevels(type: MetricType): boolean {
  return type === 'appetite' || type === 'urine';
}

function sumByDate(points: SeriesPoint[], timeZone: string): SeriesPoint[] {
  return Object.entries(groupBy(points, ({ date }) => date)).map(([date, dayPoints]) => {
    const total = sumBy(dayPoints, ({ value }) => value);
    return { instantMs: getInstantMs(date, '12:00', timeZone), date, value: round(total, 3) };
  });
}

/** `petMetrics` must be oldest first, as `listMetrics` returns them. A day without an entry has no point. */
export function getMetricSeries(petMetrics: Metric[], query: SeriesQuery, timeZone: string): MetricSeries {
  const { startMs, endMs } = getTimeSpan(query.range, timeZone);
  const metrics = petMetrics.filter(
    ({ type, recordedAt }) => type === query.type && recordedAt >= startMs && recordedAt < endMs,
  );
  const points = metrics.map((metric) => ({
    instantMs: metric.recordedAt,
    date: getLocalDate(metric.recordedAt, timeZone),
    value: getChartValue(metric, query.unit),
  }));
  return { ...query, metrics, points: hasDailyTotals(query.type) ? sumByDate(points, timeZone) : points };
}

/** Returns the dates that have an entry, oldest first. */
export function listRecordedDates({ points }: MetricSeries): LocalDate[] {
  return [...new Set(points.map(({ date }) => date))];
}

/** Returns the shortest of `dayCounts`, ending on `today`, that holds two entries; else one entry; else the first. */
export function findFittingDayCount(
  metrics: Metric[],
  dayCounts: number[],
  today: LocalDate,
  timeZone: string,
): number {
  const findDayCount = (metric: Metric | undefined): number | undefined =>
    metric && dayCounts.find((count) => countDaysBetween(getLocalDate(metric.recordedAt, timeZone), today) < count);
  return findDayCount(metrics.at(-2)) ?? findDayCount(metrics.at(-1)) ?? Math.min(...dayCounts);
}
