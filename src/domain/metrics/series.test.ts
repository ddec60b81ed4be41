import { buildSeries } from '../../../dev/testing/buildSeries';
import { buildHouseholdData, MEMBER_ID, parseInstant, TIME_ZONE } from '../../../dev/testing/fixtures';
import { logDoses } from '../../../dev/testing/logDoses';
import { findLatestCurveDate, getGlucoseCurve } from './glucoseCurve';
import { findFittingDayCount } from './series';

describe('getMetricSeries', () => {
  it('includes both local end dates and nothing beyond them', () => {
    const series = buildSeries('weight', [
      ['2027-02-28 23:59', 1],
      ['2027-03-01 00:00', 2],
      ['2027-03-31 23:59', 3],
      ['2027-04-01 00:00', 4],
    ]);

    expect(series.points.map(({ value }) => value)).toEqual([2, 3]);
  });

  it('totals water by local day and leaves out days without an entry', () => {
    const series = buildSeries('water_ml', [
      ['2027-03-14 01:00', 0.1],
      ['2027-03-14 23:30', 0.2],
      ['2027-03-16 08:00', 0],
    ]);

    expect(series.points).toMatchObject([
      { date: '2027-03-14', value: 0.3 },
      { date: '2027-03-16', value: 0 },
    ]);
  });
});

it.each([
  [[], 30],
  [['2027-03-02 08:00', '2027-03-30 08:00'], 30],
  [['2027-03-01 08:00', '2027-03-30 08:00'], 90],
  [['2026-12-01 08:00'], 365],
])('findFittingDayCount fits entries at %j into %d days', (times, expectedCount) => {
  const range = { startDate: '2026-04-01', endDate: '2027-03-31' };
  const { metrics } = buildSeries(
    'weight',
    times.map((time) => [time, 4]),
    range,
  );

  expect(findFittingDayCount(metrics, [30, 90, 365], '2027-03-31', TIME_ZONE)).toBe(expectedCount);
});

describe('glucose curve', () => {
  const glucose = buildSeries('glucose', [
    ['2027-03-05 07:00', 300],
    ['2027-03-05 11:00', 120],
    ['2027-03-05 15:00', 200],
    ['2027-03-07 07:00', 280],
  ]);

  it('prefers the latest day with three readings to a later single reading', () => {
    expect(findLatestCurveDate(glucose)).toBe('2027-03-05');
  });

  it('marks each dose that went into the pet that day, whichever day it was planned for', () => {
    const data = logDoses(buildHouseholdData(), [
      { slot: '2027-03-04 19:00', actedAt: parseInstant('2027-03-05 00:20') },
      { slot: '2027-03-05 07:00' },
      { slot: '2027-03-05 07:00', actedAt: parseInstant('2027-03-05 07:10'), userId: MEMBER_ID, answer: 'sameDose' },
      { slot: '2027-03-05 19:00', action: 'skipped' },
    ]);

    const { series, givenEntries } = getGlucoseCurve(data, 'pet-1', glucose, '2027-03-05', TIME_ZONE);

    expect(series.points).toHaveLength(3);
    expect(givenEntries.map(({ actedAt }) => actedAt)).toEqual(
      ['2027-03-05 00:20', '2027-03-05 07:00'].map(parseInstant),
    );
  });
});
