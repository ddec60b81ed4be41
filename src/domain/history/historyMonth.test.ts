import { buildHouseholdData, buildMedication, parseInstant, TIME_ZONE } from '../../../dev/testing/fixtures';
import { logDoses } from '../../../dev/testing/logDoses';
import { listHistoryDays, listRecentDays } from './historyMonth';
import { clampRange } from './ranges';

const NOW_MS = parseInstant('2027-03-06 08:00');
const WINDOW = { startDate: '2027-03-02', endDate: '2027-03-06' };
const QUERY = { month: '2027-03', window: WINDOW, filter: { medicationId: 'medication-1' } };
const data = logDoses(
  buildHouseholdData({ medications: [buildMedication(), buildMedication({ id: 'medication-2' })] }),
  [
    { slot: '2027-03-01 07:00' },
    { slot: '2027-03-02 07:00' },
    { slot: '2027-03-02 19:00' },
    { slot: '2027-03-03 07:00' },
    { slot: '2027-03-04 07:00' },
    { slot: '2027-03-04 19:00', action: 'skipped' },
    { slot: '2027-03-06 07:00' },
  ],
);

describe('listHistoryDays', () => {
  const days = listHistoryDays(data, QUERY, NOW_MS, TIME_ZONE);

  it('gives each day the status of its doses', () => {
    expect(days.slice(1, 7).map(({ status }) => status)).toEqual([
      'complete',
      'partial',
      'partial',
      'missed',
      'pending',
      'future',
    ]);
  });

  it('hides the logs of a day before the window', () => {
    expect(days[0]).toMatchObject({ status: 'hidden', doses: [], counts: { given: 0 } });
  });

  it('leaves out a dose that is still due', () => {
    expect(days[5]?.doses.map(({ time }) => time)).toEqual(['07:00']);
  });

  it('counts every medication without a filter', () => {
    const [, day] = listHistoryDays(data, { ...QUERY, filter: {} }, NOW_MS, TIME_ZONE);

    expect(day).toMatchObject({ status: 'partial', counts: { given: 2, missed: 2 } });
  });
});

it('listRecentDays returns the latest doses, grouped by day', () => {
  const days = listRecentDays(data, { range: WINDOW, petId: 'pet-1', maxDoseCount: 3 }, NOW_MS, TIME_ZONE);

  expect(days.map(({ date, doses }) => [date, doses.map(({ time }) => time)])).toEqual([
    ['2027-03-06', ['07:00']],
    ['2027-03-05', ['19:00', '19:00']],
  ]);
});

it('clampRange moves both ends into the window', () => {
  expect(clampRange({ startDate: '2026-01-01', endDate: '2028-01-01' }, WINDOW)).toEqual(WINDOW);
});
