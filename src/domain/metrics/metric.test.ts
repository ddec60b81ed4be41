import { buildMetric, buildPet } from '../../../dev/testing/fixtures';
import { PLANS } from '../plans';
import { listEnabledMetricTypes, metricFieldsSchema } from './metric';

it.each([
  ['weight', 0.1, 'kg', true],
  ['weight', 0.09, 'kg', false],
  ['weight', 151, 'lb', false],
  ['weight', 4, 'mL', false],
  ['water_ml', 0, 'mL', true],
  ['water_ml', 10_001, 'mL', false],
  ['glucose', 800, 'mg/dL', true],
  ['glucose', 900, 'mg/dL', false],
  ['glucose', 7.6, 'mg/dL', false],
  ['glucose', 44.4, 'mmol/L', true],
  ['glucose', 44.5, 'mmol/L', false],
  ['appetite', 1.5, null, false],
] as const)('validates %s of %d %s as %s', (type, value, unit, expected) => {
  expect(metricFieldsSchema.safeParse(buildMetric({ type, value, unit })).success).toBe(expected);
});

it.each([
  [3600, true],
  [3601, false],
  [0, false],
  [null, false],
])('validates a seizure of %s seconds as %s', (durationSec, expected) => {
  const seizure = buildMetric({ type: 'seizure', value: 1, unit: null, severity: 'mild', durationSec });

  expect(metricFieldsSchema.safeParse(seizure).success).toBe(expected);
});

it.each([
  ['free', ['weight']],
  ['pro', ['weight', 'water_ml']],
  ['care', ['glucose', 'weight', 'water_ml', 'appetite', 'urine']],
] as const)('enables the metrics of a diabetic pet that %s allows', (tier, expected) => {
  expect(listEnabledMetricTypes(buildPet({ conditions: ['diabetes'] }), PLANS[tier])).toEqual(expected);
});
