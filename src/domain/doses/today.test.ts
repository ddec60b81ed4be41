import { commitLog, commitScheduleEdit, getDose, getMedication } from '../../../dev/testing/doseFixtures';
import {
  buildDoseTimes,
  buildHouseholdData,
  buildMedication,
  OWNER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import type { HouseholdData } from '../householdData';
import type { Schedule } from '../medications/schedule';
import { createAsNeededSlot, getAsNeededSummary } from './asNeeded';
import { getDoseStatus } from './dose';
import { getSupply } from './supply';
import { getTodayView, isEarlyDose, listLaunchMonths } from './today';

function buildData(schedule: Partial<Schedule>, stockCount: number | null = null) {
  return buildHouseholdData({ medications: [buildMedication({ stockCount }, schedule)] });
}

function listCarriedOverDates(data: HouseholdData, dateAndTime: string) {
  return getTodayView(data, parseInstant(dateAndTime), TIME_ZONE).carriedOverDoses.map(({ date }) => date);
}

describe('status', () => {
  const dose = getDose(buildHouseholdData(), '2027-03-08 07:00');

  it.each([
    ['2027-03-08 09:59', 'due'],
    ['2027-03-08 10:00', 'missed'],
  ])('of an unlogged 07:00 dose at %s is %s', (dateAndTime, expected) => {
    expect(getDoseStatus(dose, parseInstant(dateAndTime))).toBe(expected);
  });

  it.each([
    ['2027-03-08 04:59', true],
    ['2027-03-08 05:00', false],
  ])('of a 07:00 dose at %s is early: %s', (dateAndTime, expected) => {
    expect(isEarlyDose(dose, parseInstant(dateAndTime))).toBe(expected);
  });

  it('selects the earliest due dose as the next one, passing over a missed one', () => {
    expect(getTodayView(buildHouseholdData(), parseInstant('2027-03-08 12:00'), TIME_ZONE).nextDose?.time).toBe(
      '19:00',
    );
  });
});

describe('carried-over doses', () => {
  const nightlyData = buildData({ times: buildDoseTimes('23:00') });
  const monthlyData = buildData({
    repeat: 'monthly',
    everyN: 1,
    startDate: '2027-01-10',
    times: buildDoseTimes('09:00'),
  });

  it("settles yesterday's 23:00 dose, not today's, when it is logged at 00:20", () => {
    const nowMs = parseInstant('2027-03-09 00:20');
    const { nextDose } = getTodayView(nightlyData, nowMs, TIME_ZONE);

    const view = getTodayView(commitLog(nightlyData, nextDose!, '2027-03-09 00:20'), nowMs, TIME_ZONE);

    expect([...view.carriedOverDoses, ...view.doses].map((dose) => [dose.date, getDoseStatus(dose, nowMs)])).toEqual([
      ['2027-03-08', 'given'],
      ['2027-03-09', 'due'],
    ]);
  });

  it('drops an evening dose once the next one is due', () => {
    expect(listCarriedOverDates(buildHouseholdData(), '2027-03-09 06:59')).toEqual(['2027-03-08']);
    expect(listCarriedOverDates(buildHouseholdData(), '2027-03-09 07:00')).toEqual([]);
  });

  it("omits yesterday's morning dose", () => {
    expect(listCarriedOverDates(buildData({ times: buildDoseTimes('08:00') }), '2027-03-09 06:00')).toEqual([]);
  });

  it('omits an evening dose that was logged on its own day', () => {
    const data = commitLog(nightlyData, getDose(nightlyData, '2027-03-08 23:00'), '2027-03-08 23:05');

    expect(listCarriedOverDates(data, '2027-03-09 00:20')).toEqual([]);
  });

  it('keeps an overdue monthly dose until the next one is due', () => {
    expect(listCarriedOverDates(monthlyData, '2027-02-10 08:59')).toEqual(['2027-01-10']);
    expect(listCarriedOverDates(monthlyData, '2027-02-10 09:00')).toEqual([]);
  });

  it('drops an overdue dose once the next one is given early', () => {
    const data = commitLog(monthlyData, getDose(monthlyData, '2027-02-10 09:00'), '2027-02-10 07:30');

    expect(listCarriedOverDates(data, '2027-02-10 07:30')).toEqual([]);
  });

  it('omits the overdue dose of a stopped medication', () => {
    expect(
      listCarriedOverDates(commitScheduleEdit(monthlyData, '2027-01-12 12:00', { active: false }), '2027-01-13 12:00'),
    ).toEqual([]);
  });

  it('needs the month of the previous quarterly dose at launch', () => {
    const data = buildData({ repeat: 'monthly', everyN: 3, startDate: '2027-01-10' });

    expect(listLaunchMonths(data, '2027-03-20', TIME_ZONE)).toEqual(['2027-03', '2027-01']);
  });
});

describe('as-needed summary', () => {
  function getSummary(logTimes: string[], dateAndTime: string) {
    const data = logTimes.reduce(
      (current, logTime, index) =>
        commitLog(
          current,
          createAsNeededSlot(getMedication(current), `dose-${index}`, parseInstant(logTime), TIME_ZONE),
          logTime,
        ),
      buildData({ repeat: 'asNeeded', minIntervalHours: 8 }),
    );
    return getAsNeededSummary(data, getMedication(data), parseInstant(dateAndTime), TIME_ZONE);
  }

  it('has the author and time of the last dose', () => {
    expect(getSummary(['2027-03-08 14:10'], '2027-03-08 18:00').lastEntry).toMatchObject({
      byUserId: OWNER_ID,
      actedAt: parseInstant('2027-03-08 14:10'),
    });
  });

  it('counts the doses of the last 24 hours, two in one minute included', () => {
    const logTimes = ['2027-03-07 17:00', '2027-03-07 19:00', '2027-03-08 14:10', '2027-03-08 14:10'];

    expect(getSummary(logTimes, '2027-03-08 18:00').countIn24Hours).toBe(3);
  });

  it.each([
    ['2027-03-08 22:09', true],
    ['2027-03-08 22:10', false],
  ])('at %s is within 8 hours of 14:10: %s', (dateAndTime, expected) => {
    expect(getSummary(['2027-03-08 14:10'], dateAndTime).isWithinMinInterval).toBe(expected);
  });
});

describe('supply', () => {
  it.each([
    ['a daily schedule', {}, 20, { kind: 'days', daysLeft: 5 }],
    [
      'an every-2-days schedule',
      { repeat: 'everyN', everyN: 2, startDate: '2027-03-08' },
      20,
      { kind: 'days', daysLeft: 10 },
    ],
    ['a course that ends first', { endDate: '2027-03-10' }, 20, { kind: 'wholeCourse' }],
    ['an as-needed medication', { repeat: 'asNeeded' }, 5, { kind: 'doses', dosesLeft: 2 }],
    ['untracked stock', {}, null, { kind: 'unknown' }],
  ] as const)('follows %s', (_, schedule, stockCount, expected) => {
    const data = buildData(schedule, stockCount);

    expect(getSupply(data, getMedication(data), parseInstant('2027-03-08 06:00'), TIME_ZONE)).toEqual(expected);
  });
});

it("keeps a logged carried-over dose on a phone whose clock is behind the server's", () => {
  const data = buildData({ times: buildDoseTimes('23:00') });
  const loggedData = commitLog(data, getDose(data, '2027-03-08 23:00'), '2027-03-10 00:01');

  expect(listCarriedOverDates(loggedData, '2027-03-09 23:59')).toEqual(['2027-03-08']);
});
