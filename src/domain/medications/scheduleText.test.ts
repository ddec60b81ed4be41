import {
  buildDoseTimes,
  buildMedication,
  buildSchedule,
  LOCALE,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import { getEffectiveFrom } from './medication';
import type { Schedule, TaperPhase } from './schedule';
import { describeInactiveStatus, listScheduleChanges } from './scheduleHistory';
import { describeSchedule, summarizeSchedule } from './scheduleText';
import { formatStock } from './supplyText';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const times = buildDoseTimes('08:00');
const phase: TaperPhase = {
  doseAmount: 1,
  unitsPerDose: 1,
  repeat: 'daily',
  everyN: null,
  weekdays: null,
  times,
  lengthDays: 5,
};
const taper = buildSchedule({
  repeat: 'taper',
  doseUnit: 'tablet',
  phases: [phase, { ...phase, doseAmount: 0.5, repeat: 'everyN', everyN: 2, lengthDays: 9 }],
});

function buildEditedMedication(...edits: [string, Partial<Schedule>][]) {
  const medication = buildMedication();
  const versions = edits.map(([date, schedule]) => ({
    effectiveFrom: getEffectiveFrom(parseInstant(`${date} 12:00`), TIME_ZONE),
    schedule: buildSchedule(schedule),
  }));
  return { ...medication, scheduleVersions: [...medication.scheduleVersions, ...versions] };
}

it.each<[Partial<Schedule>, string]>([
  [{}, '2 units twice daily at 07:00 and 19:00'],
  [{ times: buildDoseTimes('06:00', '14:00', '22:00') }, '2 units 3 times daily at 06:00, 14:00 and 22:00'],
  [{ repeat: 'everyN', everyN: 3 }, '2 units twice a day, every 3 days at 07:00 and 19:00'],
  [{ repeat: 'everyN', everyN: 3, times }, '2 units every 3 days at 08:00'],
  [{ repeat: 'weekdays', weekdays: [1, 3, 5], times }, '2 units every Mon, Wed and Fri at 08:00'],
  [{ repeat: 'monthly', everyN: 1, times }, '2 units monthly at 08:00'],
  [{ repeat: 'monthly', everyN: 3, times }, '2 units every 3 months at 08:00'],
  [{ repeat: 'asNeeded', minIntervalHours: 8 }, '2 units as needed, at least 8 h apart'],
  [taper, 'Taper: 1 tablet daily at 08:00 for 5 days, then 0.5 tablet every 2 days at 08:00 for 9 days'],
])('describes schedule %#', (schedule, expectedText) => {
  expect(describeSchedule(buildSchedule(schedule), formatter)).toBe(expectedText);
});

it('summarizes a taper by the phase of the day', () => {
  expect(summarizeSchedule(taper, '2027-01-06', formatter)).toBe('0.5 tablet every 2 days at 08:00, phase 2 of 2');
});

it('omits the unit of a stock that is not counted in the dose unit', () => {
  expect(formatStock(30, buildSchedule({ doseAmount: 5, doseUnit: 'mg', unitsPerDose: 0.5 }), formatter)).toBe('30');
});

it('lists dated changes, without those that only affect the stock', () => {
  const medication = buildEditedMedication(
    ['2027-02-01', { unitsPerDose: 0.02 }],
    ['2027-03-10', { doseAmount: 2.5, times }],
    ['2027-04-01', { doseAmount: 2.5, times, active: false }],
  );

  expect(
    listScheduleChanges(medication, formatter).map(({ effectiveFrom, text }) => [effectiveFrom.date, text]),
  ).toEqual([
    ['2027-03-10', 'Changed to 2.5 units daily at 08:00'],
    ['2027-04-01', 'Stopped'],
  ]);
});

it('dates a stop by the stop itself, not by a later edit', () => {
  const medication = buildEditedMedication(['2027-03-01', { active: false }], ['2027-03-05', { active: false, times }]);

  expect(describeInactiveStatus(medication, '2027-03-08', formatter)).toBe('Stopped on Mar 1, 2027');
});
