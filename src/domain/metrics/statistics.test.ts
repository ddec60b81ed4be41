import { buildSeries } from '../../../dev/testing/buildSeries';
import { LOCALE, TIME_ZONE } from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import type { MetricSeries } from './series';
import { describeSeries, listStatistics } from './statistics';

const formatter = createFormatter(LOCALE, TIME_ZONE);

function listTexts(series: MetricSeries) {
  return listStatistics(series, formatter).map(({ label, valueText, detail }) => `${label}: ${valueText} (${detail})`);
}

it('states the weight change from the first to the last entry', () => {
  const series = buildSeries('weight', [
    ['2027-03-01 09:00', 4.4],
    ['2027-03-10 09:00', 4.6],
    ['2027-03-20 09:00', 4.1],
  ]);

  expect(listTexts(series)).toEqual([
    'Latest: 4.1 kg (Mar 20, 09:00)',
    'Change: −0.3 kg (−6.8% from 4.4 kg on Mar 1)',
    'Lowest: 4.1 kg (Mar 20, 09:00)',
    'Highest: 4.6 kg (Mar 10, 09:00)',
  ]);
});

it('states no change for a single weight', () => {
  expect(listTexts(buildSeries('weight', [['2027-03-01 09:00', 4.4]]))).toEqual(['Latest: 4.4 kg (Mar 1, 09:00)']);
});

it('averages water over the recorded days only', () => {
  const series = buildSeries('water_ml', [
    ['2027-03-01 09:00', 100],
    ['2027-03-01 20:00', 150],
    ['2027-03-20 09:00', 351],
  ]);

  expect(listTexts(series)).toContain('Daily average: 301 mL (2 days recorded)');
});

it('counts seizures at most 24 hours from another', () => {
  const series = buildSeries('seizure', [
    ['2027-03-01 09:00', 30],
    ['2027-03-02 09:00', 125],
    ['2027-03-03 09:01', 60],
  ]);

  expect(listTexts(series)).toEqual([
    'Total: 3 seizures (on 3 days)',
    'Latest: 1 min (Mar 3, 09:01)',
    'Longest: 2 min 5 s (Mar 2, 09:00)',
    'Within 24 hours: 2 seizures (of another seizure)',
  ]);
});

it('does not count a recorded 0 as a day with vomiting', () => {
  const series = buildSeries('vomiting', [
    ['2027-03-01 09:00', 3],
    ['2027-03-02 09:00', 0],
  ]);

  expect(listTexts(series)).toContain('Total: 3 times (on 1 day)');
});

it('names every level that ties for most often', () => {
  const series = buildSeries('appetite', [
    ['2027-03-01 09:00', 1],
    ['2027-03-02 09:00', 2],
  ]);

  expect(listTexts(series)).toContain('Most often: Less, Normal (1 of 2 entries each)');
});

it('summarizes an empty chart for screen readers', () => {
  expect(describeSeries(buildSeries('urine', []), formatter)).toBe(
    'Urine chart, Mar 1, 2027 to Mar 31, 2027. 0 entries.',
  );
});
