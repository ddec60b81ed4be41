import { expect, test } from '@playwright/test';

import { generateHousehold } from '../dev/seed/generateHousehold';
import {
  buildHouseholdData,
  buildMetric,
  buildPet,
  LOCALE,
  MEMBER_ID,
  parseInstant,
  TIME_ZONE,
} from '../dev/testing/fixtures';
import { type DoseLogSpec, logDoses } from '../dev/testing/logDoses';
import { createFormatter } from '../src/domain/format';
import { getTrailingRange } from '../src/domain/history/ranges';
import { type HouseholdData, listPets } from '../src/domain/householdData';
import type { Metric } from '../src/domain/metrics/metric';
import { conditionSchema, type Pet } from '../src/domain/pet';
import { buildReport } from '../src/domain/report/buildReport';
import { getReportContent } from '../src/domain/report/reportContent';
import { readPdfPages } from './support/pdf';

const NOW_MS = parseInstant('2027-03-10 12:00');
const formatter = createFormatter(LOCALE, TIME_ZONE);

function buildHtml(data: HouseholdData, pet: Pet, dayCount: number, question: string): string {
  const range = getTrailingRange(dayCount, '2027-03-10');
  return buildReport(getReportContent(data, { pet, range, nowMs: NOW_MS }, formatter), question, formatter).html;
}

function buildMetrics(entries: [string, Partial<Metric>][]): Metric[] {
  return entries.map(([time, fields], index) =>
    buildMetric({ id: `metric-${index}`, recordedAt: parseInstant(`2027-${time}`), ...fields }),
  );
}

test('the printed report states the counts of a fixture', async ({ browser }) => {
  const pet = buildPet({ name: 'Miso <b>& Co', conditions: ['diabetes', 'epilepsy'] });
  const seizure = { type: 'seizure', value: 1, unit: null, severity: 'mild' } as const;
  const metrics = buildMetrics([
    ['02-28 23:59', { type: 'glucose', value: 700, unit: 'mg/dL' }],
    ['03-01 09:00', { value: 5 }],
    ['03-09 09:00', { value: 4.5 }],
    ['03-05 07:00', { type: 'glucose', value: 310, unit: 'mg/dL' }],
    ['03-05 11:00', { type: 'glucose', value: 5, unit: 'mmol/L' }],
    ['03-05 15:00', { type: 'glucose', value: 200, unit: 'mg/dL' }],
    ['03-02 08:00', { type: 'water_ml', value: 100, unit: 'mL' }],
    ['03-02 20:00', { type: 'water_ml', value: 150, unit: 'mL' }],
    ['03-03 20:00', { type: 'water_ml', value: 1350, unit: 'mL' }],
    ['03-03 22:00', { ...seizure, durationSec: 40 }],
    ['03-04 06:00', { ...seizure, durationSec: 135, note: '<img src=x> on the stairs' }],
    ['03-08 06:00', { ...seizure, durationSec: 20 }],
  ]);
  // 1 to 10 March has 19 past doses: 8 mornings and 3 evenings are given, 2 are skipped, and 6 have no log.
  const logs: DoseLogSpec[] = [
    { slot: '2027-02-28 19:00' },
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((day) => ({ slot: `2027-03-0${day} 07:00` })),
    ...[1, 2, 5].map((day) => ({ slot: `2027-03-0${day} 19:00` })),
    ...[3, 4].map((day) => ({ slot: `2027-03-0${day} 19:00`, action: 'skipped' as const })),
    { slot: '2027-03-01 07:00', userId: MEMBER_ID, answer: 'givenToo' },
    { slot: '2027-03-02 07:00', userId: MEMBER_ID, answer: 'sameDose' },
  ];
  const data = logDoses(buildHouseholdData({ pets: [pet], metrics }), logs);

  const [summary = '', ...otherPages] = await readPdfPages(browser, buildHtml(data, pet, 10, 'Is 2 < 3 "units" fine?'));
  const details = otherPages.join('\n');

  expect(summary).toContain('Miso <b>& Co');
  expect(summary).toContain('Mar 1, 2027 to Mar 10, 2027 (10 days)');
  expect(summary).toContain('Owner\'s question: Is 2 < 3 "units" fine?');
  expect(summary).toContain('Insulin 2 units twice daily at 07:00 and 19:00 Mar 8, 2027, 07:00 11 2 6 1');
  expect(summary).toContain('Latest Average Lowest Highest\n200 mg/dL 200 mg/dL 90 mg/dL 310 mg/dL');
  expect(summary).toContain('Latest curve, Mar 5, 2027');
  expect(summary).toContain('4.5 kg −0.5 kg 4.5 kg 5 kg');
  expect(summary).toContain('Latest day Daily average\n1350 mL 800 mL');
  expect(summary).toContain('3 seizures 20 s 2 min 15 s 2 seizures');
  expect(summary).toContain('Weight 2 Water 2 Glucose 1 Seizures 3 Appetite 0 Urine 0');
  expect(summary).toContain('gives no medical advice');
  expect(details).toContain('Insulin, 07:00 2 • • • • • • • × ×');
  expect(details).toContain('Insulin, 19:00 • • S S • × × × ×');
  expect(details).toContain('Water, mL 250 1350');
  expect(details).toContain('<img src=x> on the stairs (Ana)');
  expect(details.match(/Given by Ana/g)).toHaveLength(11);
});

test('a year fits on a few pages, with the whole summary on page one', async ({ browser }) => {
  const data = generateHousehold({ nowMs: NOW_MS });
  for (const pet of listPets(data)) {
    const html = buildHtml(data, { ...pet, conditions: conditionSchema.options }, 365, 'A long question. '.repeat(29));
    const pages = await readPdfPages(browser, html);

    expect(pages[0]).toContain('gives no medical advice');
    expect(pages[1]).toContain('Charts and logs');
    expect(pages.length).toBeLessThanOrEqual(8);
  }
});
