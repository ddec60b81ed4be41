import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount, type Formatter } from '../format';
import { countDaysBetween, DAY_MS, type LocalDate } from '../time';
import { formatMetricValue, getMetricTitle, LEVEL_LABELS } from './metricText';
import { hasDailyTotals, listRecordedDates, type MetricSeries, type SeriesPoint } from './series';
import { roundForUnit } from './units';

/** A range longer than this shows dates with their year. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export interface Statistic {
  label: string;
  valueText: string;
  detail: string;
}

function formatSeriesDate({ range }: MetricSeries, date: LocalDate, formatter: Formatter): string {
  const isLongRange = countDaysBetween(range.startDate, range.endDate) > MAX_DAYS_WITHOUT_YEAR;
  return formatter.formatDate(date, isLongRange ? 'medium' : 'short');
}

/** `Mar 8, 07:00`, or only the date for a daily total. */
export function describePointTime(series: MetricSeries, point: SeriesPoint, formatter: Formatter): string {
  const dateText = formatSeriesDate(series, point.date, formatter);
  return hasDailyTotals(series.type) ? dateText : `${dateText}, ${formatter.formatTime(point.instantMs)}`;
}

/** Counts the points that have a neighbor at most 24 hours away. */
function countClusteredPoints(points: SeriesPoint[]): number {
  return points.filter(({ instantMs }, index) =>
    [points[index - 1], points[index + 1]].some(
      (neighbor) => neighbor && Math.abs(neighbor.instantMs - instantMs) <= DAY_MS,
    ),
  ).length;
}

/** Returns the number of entries at each level of an appetite or urine series. */
export function countLevels({ points }: MetricSeries): { label: string; count: number }[] {
  return LEVEL_LABELS.map((label, level) => ({ label, count: points.filter(({ value }) => value === level).length }));
}

function describeChange(series: MetricSeries, first: SeriesPoint, last: SeriesPoint, formatter: Formatter): Statistic {
  const change = round(last.value - first.value, 3);
  const sign = change === 0 ? '' : change > 0 ? '+' : '−';
  const percentText = formatter.formatNumber((Math.abs(change) / first.value) * 100, 1);
  const firstText = formatMetricValue(series, first.value, formatter);
  return {
    label: 'Change',
    valueText: sign + formatMetricValue(series, Math.abs(change), formatter),
    detail: `${sign}${percentText}% from ${firstText} on ${formatSeriesDate(series, first.date, formatter)}`,
  };
}

/** Returns the figures that summarize `series`, or none when it is empty. They describe and never interpret. */
export function listStatistics(series: MetricSeries, formatter: Formatter): Statistic[] {
  const { points } = series;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  const lowestPoint = minBy(points, ({ value }) => value);
  const highestPoint = maxBy(points, ({ value }) => value);
  if (!firstPoint || !lastPoint || !lowestPoint || !highestPoint) return [];

  const formatValue = (value: number): string => formatMetricValue(series, value, formatter);
  const describePoint = (label: string, point: SeriesPoint): Statistic => ({
    label,
    valueText: formatValue(point.value),
    detail: describePointTime(series, point, formatter),
  });
  const latest = describePoint(hasDailyTotals(series.type) ? 'Latest day' : 'Latest', lastPoint);
  const extremes = [describePoint('Lowest', lowestPoint), describePoint('Highest', highestPoint)];
  const mean = meanBy(points, ({ value }) => value);
  const meanText = formatValue(roundForUnit(mean, series.unit));
  const dayCountText = formatCount(listRecordedDates(series).length, 'day');

  switch (series.type) {
    case 'weight':
      return points.length === 1
        ? [latest]
        : [latest, describeChange(series, firstPoint, lastPoint, formatter), ...extremes];
    case 'glucose':
      return points.length === 1
        ? [latest]
        : [latest, { label: 'Average', valueText: meanText, detail: `${points.length} readings` }, ...extremes];
    case 'water_ml':
      return [latest, { label: 'Daily average', valueText: meanText, detail: `${dayCountText} recorded` }];
    case 'vomiting': {
      const total = sumBy(points, ({ value }) => value);
      const detail = `on ${formatCount(points.filter(({ value }) => value > 0).length, 'day')}`;
      return [latest, { label: 'Total', valueText: formatValue(total), detail }];
    }
    case 'seizure':
      return [
        { label: 'Total', valueText: formatCount(points.length, 'seizure'), detail: `on ${dayCountText}` },
        latest,
        describePoint('Longest', highestPoint),
        {
          label: 'Within 24 hours',
          valueText: formatCount(countClusteredPoints(points), 'seizure'),
          detail: 'of another seizure',
        },
      ];
    case 'appetite':
    case 'urine': {
      const levelCounts = countLevels(series);
      const highestCount = Math.max(...levelCounts.map(({ count }) => count));
      const labels = levelCounts.filter(({ count }) => count === highestCount).map(({ label }) => label);
      const detail = `${highestCount} of ${formatCount(points.length, 'entry', 'entries')}${labels.length > 1 ? ' each' : ''}`;
      return [latest, { label: 'Most often', valueText: labels.join(', '), detail }];
    }
  }
}

/** Returns the text that replaces a chart for screen readers. */
export function describeSeries(series: MetricSeries, formatter: Formatter): string {
  const { startDate, endDate } = series.range;
  const rangeText = [...new Set([startDate, endDate])].map((date) => formatter.formatDate(date, 'medium')).join(' to ');
  const sentences = [
    `${getMetricTitle(series.type)} chart, ${rangeText}`,
    formatCount(series.metrics.length, 'entry', 'entries'),
    ...listStatistics(series, formatter).map(({ label, valueText, detail }) => `${label}: ${valueText}, ${detail}`),
  ];
  return `${sentences.join('. ')}.`;
}
