import { buildMetric, buildPet, LOCALE, TIME_ZONE } from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import { describeMetric } from './metricText';
import { getPreferredUnit } from './units';

const formatter = createFormatter(LOCALE, TIME_ZONE);

describe('describeMetric', () => {
  it('shows 7.6 mmol/L as typed, or as 137 mg/dL', () => {
    const metric = buildMetric({ type: 'glucose', value: 7.6, unit: 'mmol/L' });

    expect(describeMetric(metric, formatter, 'mmol/L')).toBe('7.6 mmol/L');
    expect(describeMetric(metric, formatter, 'mg/dL')).toBe('137 mg/dL');
  });

  it('rounds a converted weight and keeps every digit of a typed one', () => {
    const metric = buildMetric({ value: 10.125, unit: 'lb' });

    expect(describeMetric(metric, formatter, 'kg')).toBe('4.59 kg');
    expect(describeMetric(metric, formatter)).toBe('10.125 lb');
  });

  it.each([
    [{ type: 'seizure', value: 1, durationSec: 90, severity: 'severe' }, '1 min 30 s, severe'],
    [{ type: 'appetite', value: 0 }, 'None'],
    [{ type: 'vomiting', value: 1 }, '1 time'],
  ] as const)('describes %j as %s', (fields, expectedText) => {
    expect(describeMetric(buildMetric({ ...fields, unit: null }), formatter)).toBe(expectedText);
  });
});

describe('getPreferredUnit', () => {
  it('returns the glucose unit saved last, even on a backdated entry', () => {
    const metrics = [
      buildMetric({ type: 'glucose', unit: 'mmol/L', recordedAt: 1, updatedAt: 9 }),
      buildMetric({ type: 'glucose', unit: 'mg/dL', recordedAt: 2, updatedAt: 2 }),
    ];

    expect(getPreferredUnit('glucose', buildPet(), metrics, 'US')).toBe('mmol/L');
  });

  it.each([
    ['US', 'mg/dL'],
    ['GB', 'mmol/L'],
    [null, 'mg/dL'],
  ])('starts region %s with %s', (regionCode, expectedUnit) => {
    expect(getPreferredUnit('glucose', buildPet(), [], regionCode)).toBe(expectedUnit);
  });
});
