import { buildMetric, LOCALE, TIME_ZONE } from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import { metricFieldsSchema, type MetricType } from '../metrics/metric';
import { createEmptyValues, createMetricFormSchema, getFormValues, type MetricFormValues } from './metricForm';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const NOW_MS = Date.parse('2027-03-08T12:00:00Z');
const UNITS = { weight: 'lb', water_ml: 'mL', glucose: 'mg/dL' } as const;
const MMOL_UNITS = { ...UNITS, glucose: 'mmol/L' } as const;

function parseForm(type: MetricType, values: Partial<MetricFormValues>) {
  const schema = createMetricFormSchema({ type, formatter, nowMs: NOW_MS });
  return schema.safeParse({ ...createEmptyValues(UNITS, NOW_MS), ...values });
}

it.each<[MetricType, Partial<MetricFormValues>, object]>([
  ['weight', { weight: ' 9 1/2 ', note: '  ' }, { value: 9.5, unit: 'lb', note: null }],
  ['water_ml', { water_ml: '0' }, { value: 0, unit: 'mL' }],
  ['glucose', { glucose: '800', weight: 'ignored' }, { value: 800, unit: 'mg/dL' }],
  ['glucose', { glucose: '7,6', units: MMOL_UNITS }, { value: 7.6, unit: 'mmol/L' }],
  ['glucose', { glucose: '44.4', units: MMOL_UNITS }, { value: 44.4 }],
  ['appetite', { appetite: 0, severity: 'mild' }, { value: 0, unit: null, severity: null }],
  ['seizure', { seconds: '90', severity: 'mild' }, { value: 1, durationSec: 90 }],
  ['seizure', { minutes: '1.5', severity: 'mild' }, { durationSec: 90 }],
])('reads %s from %j as fields that the server accepts', (type, values, expectedFields) => {
  expect(metricFieldsSchema.parse(parseForm(type, values).data)).toMatchObject(expectedFields);
});

it.each<[MetricType, Partial<MetricFormValues>, string]>([
  ['glucose', { glucose: '900' }, 'Enter a reading between 10 and 800 mg/dL.'],
  ['glucose', { glucose: '0.5', units: MMOL_UNITS }, 'Enter a reading between 0.6 and 44.4 mmol/L.'],
  ['glucose', { glucose: '0' }, 'Enter a reading between 10 and 800 mg/dL.'],
  ['weight', { weight: '' }, 'Enter a weight between 0.1 and 150 lb.'],
  ['water_ml', { water_ml: '1,000' }, '“1,000” can be read in two ways. Write it like 1000 or 1.5.'],
  ['urine', {}, 'Choose one.'],
  ['seizure', { minutes: '60', seconds: '1', severity: 'mild' }, 'Enter a duration between 1 second and 60 minutes.'],
  ['seizure', { minutes: 'two', seconds: '5', severity: 'mild' }, 'Enter just a number, like 2, 0.5 or 1/2.'],
  ['seizure', { seconds: '1,000', severity: 'mild' }, '“1,000” can be read in two ways. Write it like 1000 or 1.5.'],
  ['vomiting', { recordedAt: NOW_MS + 1 }, "The time can't be in the future."],
  ['vomiting', { note: 'a'.repeat(501) }, 'Use at most 500 characters.'],
])('refuses %s with invalid values (case %#)', (type, values, expectedMessage) => {
  expect(parseForm(type, values).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

it.each([
  buildMetric({ type: 'glucose', value: 7.6, unit: 'mmol/L', note: 'Before food' }),
  buildMetric({ type: 'seizure', value: 1, unit: null, durationSec: 125, severity: 'severe' }),
  buildMetric({ type: 'urine', value: 0, unit: null }),
])('saves an unedited $type entry unchanged', (metric) => {
  expect(parseForm(metric.type, getFormValues(metric, formatter)).data).toEqual(metricFieldsSchema.parse(metric));
});
