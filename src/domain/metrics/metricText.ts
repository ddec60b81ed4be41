import { formatCount, type Formatter } from '../format';
import type { Condition } from '../pet';
import { METRIC_LEVELS, type MetricFields, type MetricType, type MetricUnit } from './metric';
import { getValueInUnit } from './units';

export const METRIC_LABELS: Record<MetricType, string> = {
  weight: 'Weight',
  water_ml: 'Water',
  glucose: 'Glucose',
  seizure: 'Seizure',
  appetite: 'Appetite',
  urine: 'Urine',
  vomiting: 'Vomiting',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  kidneyDisease: 'Kidney disease',
  diabetes: 'Diabetes',
  epilepsy: 'Epilepsy',
  hyperthyroidism: 'Hyperthyroidism',
};

export const SEVERITY_LABELS = { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' };

const LEVEL_LABEL_BY_NAME = { none: 'None', less: 'Less', normal: 'Normal', more: 'More' };
/** Indexed by the `value` of an appetite or urine entry. */
export const LEVEL_LABELS = METRIC_LEVELS.map((level) => LEVEL_LABEL_BY_NAME[level]);

/** Names all of a type's entries, as in a chart's title. */
export function getMetricTitle(type: MetricType): string {
  return type === 'seizure' ? 'Seizures' : METRIC_LABELS[type];
}

/** `45 s`, `2 min`, `1 min 30 s` */
export function formatSeconds(durationSec: number): string {
  const minuteCount = Math.floor(durationSec / 60);
  if (minuteCount === 0) return `${durationSec} s`;
  return durationSec % 60 === 0 ? `${minuteCount} min` : `${minuteCount} min ${durationSec % 60} s`;
}

/** Returns the number that is charted for an entry: a seizure's duration, otherwise the value in `unit`. */
export function getChartValue(metric: MetricFields, unit: MetricUnit | null): number {
  return metric.durationSec ?? getValueInUnit(metric, unit);
}

/** Formats a result of `getChartValue`: `4.2 kg`, `1 min 30 s`, `Less`, `2 times`. */
export function formatMetricValue(
  { type, unit }: Pick<MetricFields, 'type' | 'unit'>,
  value: number,
  formatter: Formatter,
): string {
  if (unit) return formatter.formatAmount(value, unit);
  if (type === 'seizure') return formatSeconds(value);
  if (type === 'vomiting') return formatCount(value, 'time');
  return LEVEL_LABELS[value] ?? '';
}

/** `137 mg/dL`, or `1 min 30 s, moderate`. The default `unit` is the one typed. */
export function describeMetric(metric: MetricFields, formatter: Formatter, unit = metric.unit): string {
  const valueText = formatMetricValue({ type: metric.type, unit }, getChartValue(metric, unit), formatter);
  return metric.severity ? `${valueText}, ${metric.severity}` : valueText;
}

/** Says what a chart's value axis shows: `kg`, `mL a day`, `Duration`. */
export function describeChartScale({ type, unit }: Pick<MetricFields, 'type' | 'unit'>): string {
  if (type === 'water_ml') return `${unit} a day`;
  if (type === 'vomiting') return 'Times a day';
  if (type === 'seizure') return 'Duration';
  return unit ?? 'Compared with usual';
}
