import type { Metric, MetricType, MetricUnit } from '../../src/domain/metrics/metric';
import { getMetricSeries, type MetricSeries } from '../../src/domain/metrics/series';
import type { DateRange } from '../../src/domain/time';
import { buildMetric, parseInstant, TIME_ZONE } from './fixtures';

const MARCH: DateRange = { startDate: '2027-03-01', endDate: '2027-03-31' };
const UNITS: Partial<Record<MetricType, MetricUnit>> = { weight: 'kg', water_ml: 'mL', glucose: 'mg/dL' };

/** Each entry is a time such as `2027-03-08 07:00`, or an instant, with its value. A seizure's value is its duration. */
export function buildSeries(type: MetricType, entries: [string | number, number][], range = MARCH): MetricSeries {
  const unit = UNITS[type] ?? null;
  const metrics = entries.map(([time, value], index): Metric => {
    const recordedAt = typeof time === 'string' ? parseInstant(time) : time;
    const valueFields = type === 'seizure' ? ({ value: 1, durationSec: value, severity: 'mild' } as const) : { value };
    return buildMetric({ id: `metric-${index}`, type, unit, recordedAt, ...valueFields });
  });
  return getMetricSeries(metrics, { type, unit, range }, TIME_ZONE);
}
