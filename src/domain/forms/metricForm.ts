import { z } from 'zod';

import { LIMITS } from '../fields';
import type { Formatter } from '../format';
import {
  METRIC_RANGES,
  type MetricFields,
  type MetricType,
  type MetricUnit,
  SEIZURE_DURATION_SEC,
} from '../metrics/metric';
import { formatEditableNumber, parseNumberText } from './numberText';

export type MeasuredType = 'weight' | 'water_ml' | 'glucose';

/** Each type has its own fields, so that a number typed for one is never saved as another. */
export interface MetricFormValues {
  weight: string;
  water_ml: string;
  glucose: string;
  units: Record<MeasuredType, MetricUnit | null>;
  appetite: number | null;
  urine: number | null;
  vomiting: number;
  minutes: string;
  seconds: string;
  severity: MetricFields['severity'];
  recordedAt: number;
  note: string;
}

export interface MetricFormContext {
  type: MetricType;
  formatter: Formatter;
  nowMs: number;
}

type AddError = (fieldName: keyof MetricFormValues, message: string) => never;

const MEASUREMENT_NOUNS: Record<MeasuredType, string> = {
  weight: 'a weight',
  water_ml: 'an amount',
  glucose: 'a reading',
};

export function splitDuration(durationSec: number): Pick<MetricFormValues, 'minutes' | 'seconds'> {
  return { minutes: String(Math.floor(durationSec / 60)), seconds: String(durationSec % 60) };
}

export function createEmptyValues(units: MetricFormValues['units'], nowMs: number): MetricFormValues {
  return {
    weight: '',
    water_ml: '',
    glucose: '',
    units,
    appetite: null,
    urine: null,
    vomiting: 1,
    minutes: '',
    seconds: '',
    severity: null,
    recordedAt: nowMs,
    note: '',
  };
}

/** Returns the form of a stored entry, with the value and unit as they were typed. */
export function getFormValues(metric: MetricFields, formatter: Formatter): MetricFormValues {
  const { type, value, unit, durationSec, severity, recordedAt, note } = metric;
  return {
    ...createEmptyValues({ weight: unit, water_ml: unit, glucose: unit }, recordedAt),
    ...(durationSec === null
      ? { [type]: unit ? formatEditableNumber(value, formatter.locale.decimalSeparator) : value }
      : splitDuration(durationSec)),
    severity,
    note: note ?? '',
  };
}

function readMeasurement(
  type: MeasuredType,
  values: MetricFormValues,
  formatter: Formatter,
  addError: AddError,
): number {
  const unit = values.units[type];
  const range = METRIC_RANGES[type].find((candidate) => candidate.unit === unit);
  if (!range) throw new Error(`unit ${unit} is not valid for type ${type}`);

  // Rounding inward keeps both stated ends valid: 10 to 800 mg/dL is 0.6 to 44.4 mmol/L.
  const minText = formatter.formatNumber(Math.ceil(range.min * 10) / 10);
  const maxText = formatter.formatNumber(Math.floor(range.max * 10) / 10);
  const rangeMessage = `Enter ${MEASUREMENT_NOUNS[type]} between ${minText} and ${maxText} ${unit}.`;
  const rule = { min: range.min, max: range.max, rangeMessage, emptyMessage: rangeMessage };
  const result = parseNumberText(values[type], rule, formatter.locale.decimalSeparator);
  return 'value' in result ? result.value : addError(type, result.message);
}

function readDurationSec(values: MetricFormValues, { locale }: Formatter, addError: AddError): number {
  const { min, max } = SEIZURE_DURATION_SEC;
  const rangeMessage = `Enter a duration between ${min} second and ${max / 60} minutes.`;
  const rule = { min: 0, max, rangeMessage, emptyMessage: rangeMessage };
  const minutes = parseNumberText(values.minutes.trim() || '0', rule, locale.decimalSeparator);
  const seconds = parseNumberText(values.seconds.trim() || '0', rule, locale.decimalSeparator);
  if ('message' in minutes) return addError('minutes', minutes.message);
  if ('message' in seconds) return addError('minutes', seconds.message);

  const durationSec = Math.round(minutes.value * 60 + seconds.value);
  return durationSec >= min && durationSec <= max ? durationSec : addError('minutes', rangeMessage);
}

function readTypeFields(
  values: MetricFormValues,
  { type, formatter }: MetricFormContext,
  addError: AddError,
): Pick<MetricFields, 'value'> & Partial<MetricFields> {
  switch (type) {
    case 'weight':
    case 'water_ml':
    case 'glucose':
      return { value: readMeasurement(type, values, formatter, addError), unit: values.units[type] };
    case 'appetite':
    case 'urine':
      return { value: values[type] ?? addError(type, 'Choose one.') };
    case 'vomiting':
      return { value: values.vomiting };
    case 'seizure':
      return {
        value: 1,
        durationSec: readDurationSec(values, formatter, addError),
        severity: values.severity ?? addError('severity', 'Choose how severe it was.'),
      };
  }
}

/** Converts the form to an entry's fields, or to a message beside each field that is wrong. */
export function createMetricFormSchema(context: MetricFormContext): z.ZodType<MetricFields, MetricFormValues> {
  return z.custom<MetricFormValues>().transform((values, issues): MetricFields => {
    const addError: AddError = (fieldName, message) => {
      issues.addIssue({ code: 'custom', path: [fieldName], message });
      return z.NEVER;
    };
    const note = values.note.trim();
    if (note.length > LIMITS.noteLength) addError('note', `Use at most ${LIMITS.noteLength} characters.`);
    if (values.recordedAt > context.nowMs) addError('recordedAt', "The time can't be in the future.");
    return {
      type: context.type,
      unit: null,
      durationSec: null,
      severity: null,
      recordedAt: values.recordedAt,
      note: note || null,
      ...readTypeFields(values, context, addError),
    };
  });
}
