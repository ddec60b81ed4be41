import { commitDraft, commitLog, commitScheduleEdit, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildDoseTimes,
  buildHouseholdData,
  buildMedication,
  LOCALE,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { getDoseAddress } from '../doses/doseEntry';
import { createFormatter } from '../format';
import type { HouseholdData } from '../householdData';
import type { Schedule, TaperPhase } from '../medications/schedule';
import { getLocalDate, getLocalTime, MINUTE_MS } from '../time';
import { getReminderSchedule, type ReminderSchedule, type ReminderScheduleInput } from './reminderSchedule';
import { snoozeTiming } from './timing';

const formatter = createFormatter(LOCALE, TIME_ZONE);

function computeSchedule(data: HouseholdData, dateAndTime: string, overrides: Partial<ReminderScheduleInput> = {}) {
  return getReminderSchedule({
    data,
    formatter,
    deviceTimeZone: TIME_ZONE,
    nowMs: parseInstant(dateAndTime),
    leadTimeMinutes: 0,
    isFollowUpEnabled: true,
    pendingLimit: 300,
    timings: {},
    pushes: {},
    pendingChangeIds: [],
    ...overrides,
  });
}

function buildData(schedule: Partial<Schedule>) {
  return buildHouseholdData({ medications: [buildMedication({}, schedule)] });
}

function listSummaries({ upcoming }: ReminderSchedule) {
  return upcoming.map(
    ({ kind, fireAtMs }) =>
      `${getLocalDate(fireAtMs, TIME_ZONE).slice(5)} ${getLocalTime(fireAtMs, TIME_ZONE)} ${kind}`,
  );
}

describe('the reminder window', () => {
  it('names the pet, medication, amount, time and instructions', () => {
    const data = buildHouseholdData({ medications: [buildMedication({ instructions: 'After food' })] });

    const [reminder, followUp] = computeSchedule(data, '2027-03-08 06:00').upcoming;

    expect(reminder).toMatchObject({ title: 'Miso · Insulin', body: '2 units at 07:00. After food' });
    expect(followUp?.body).toBe('Not logged yet: 2 units at 07:00. Check that nobody has given it before you do.');
  });

  it('applies the lead time to the reminder and not to the follow-up', () => {
    const schedule = computeSchedule(buildHouseholdData(), '2027-03-08 06:00', { leadTimeMinutes: 15 });

    expect(listSummaries(schedule).slice(0, 2)).toEqual(['03-08 06:45 reminder', '03-08 07:30 followUp']);
  });

  it('covers 14 days, then asks to open the app when the next dose is due', () => {
    const summaries = listSummaries(
      computeSchedule(buildHouseholdData(), '2027-03-08 06:00', { isFollowUpEnabled: false }),
    );

    expect(summaries).toHaveLength(29);
    expect(summaries.slice(-2)).toEqual(['03-21 19:00 reminder', '03-22 07:00 windowEnd']);
  });

  it('keeps the nearest of nine doses a day within 64 notifications, and ends with the request to open the app', () => {
    const medications = ['a', 'b', 'c'].map((id) =>
      buildMedication({ id }, { times: buildDoseTimes('07:00', '13:00', '19:00') }),
    );

    const summaries = listSummaries(
      computeSchedule(buildHouseholdData({ medications }), '2027-03-08 06:00', { pendingLimit: 64 }),
    );

    expect(summaries).toHaveLength(63);
    expect(summaries[0]).toBe('03-08 07:00 reminder');
    expect(summaries.slice(-2)).toEqual(['03-11 13:00 reminder', '03-11 13:01 windowEnd']);
  });

  it('asks to open the app for a monthly dose beyond the window', () => {
    const data = buildData({ repeat: 'monthly', everyN: 1, times: buildDoseTimes('09:00') });

    expect(listSummaries(computeSchedule(data, '2027-03-08 06:00'))).toEqual(['04-01 09:00 windowEnd']);
  });

  it('has no final notice after a course that ends within the window', () => {
    const schedule = computeSchedule(buildData({ endDate: '2027-03-08' }), '2027-03-08 12:00');

    expect(listSummaries(schedule)).toEqual(['03-08 19:00 reminder', '03-08 19:30 followUp']);
  });

  it("keeps the follow-up of yesterday's last dose after midnight", () => {
    const schedule = computeSchedule(buildData({ times: buildDoseTimes('23:45') }), '2027-03-09 00:05');

    expect(listSummaries(schedule)[0]).toBe('03-09 00:15 followUp');
  });

  it("has no follow-up of yesterday's last dose once the medication is stopped", () => {
    const data = commitScheduleEdit(buildData({ times: buildDoseTimes('23:45') }), '2027-03-09 00:05', {
      active: false,
    });

    const schedule = computeSchedule(data, '2027-03-09 00:05');

    expect(schedule.upcoming).toEqual([]);
    expect(schedule.elapsedTimeById.size).toBe(0);
  });

  it.each([
    ['2027-03-14', '02:30', '2027-03-14T07:30:00Z', '2 units at 03:30'],
    ['2027-11-07', '01:30', '2027-11-07T05:30:00Z', '2 units at 01:30'],
  ])('fires once on %s for a dose at %s that daylight saving skips or repeats', (date, time, instant, body) => {
    const data = buildData({ times: buildDoseTimes(time), endDate: date });

    const { upcoming } = computeSchedule(data, `${date} 00:00`, { isFollowUpEnabled: false });

    expect(upcoming).toMatchObject([{ fireAtMs: Date.parse(instant), body }]);
  });

  it("gives each reminder of a taper its phase's amount", () => {
    const createPhase = (
      doseAmount: number,
      lengthDays: number,
      times: string[],
      everyN: number | null,
    ): TaperPhase => ({
      doseAmount,
      unitsPerDose: doseAmount,
      lengthDays,
      times: buildDoseTimes(...times),
      repeat: everyN ? 'everyN' : 'daily',
      everyN,
      weekdays: null,
    });
    const data = buildData({
      repeat: 'taper',
      doseUnit: 'tablet',
      startDate: '2027-03-01',
      phases: [
        createPhase(1, 5, ['08:00', '20:00'], null),
        createPhase(1, 5, ['08:00'], null),
        createPhase(0.5, 9, ['08:00'], 2),
      ],
    });

    const { upcoming } = computeSchedule(data, '2027-03-09 06:00', { isFollowUpEnabled: false });

    expect(upcoming.map(({ body }) => body)).toEqual([
      ...Array<string>(2).fill('1 tablet at 08:00'),
      ...Array<string>(5).fill('0.5 tablet at 08:00'),
    ]);
  });

  it('says "home time" on a phone that is away from the pinned zone', () => {
    const { upcoming } = computeSchedule(buildHouseholdData(), '2027-03-08 06:00', { deviceTimeZone: 'Asia/Tokyo' });

    expect(upcoming[0]).toMatchObject({
      fireAtMs: parseInstant('2027-03-08 07:00'),
      body: '2 units at 07:00 home time',
    });
  });
});

describe('a dose that is already due', () => {
  const data = buildHouseholdData();
  const dose = getDose(data, '2027-03-08 07:00');
  const { timings } = computeSchedule(data, '2027-03-08 06:00');

  it('does not repeat a reminder that has fired', () => {
    expect(listSummaries(computeSchedule(data, '2027-03-08 07:10', { timings }))[0]).toBe('03-08 07:30 followUp');
  });

  it('keeps its reminder when a longer lead time would put it in the past', () => {
    const schedule = computeSchedule(data, '2027-03-08 06:50', { timings, leadTimeMinutes: 30 });

    expect(listSummaries(schedule)[0]).toBe('03-08 07:00 reminder');
  });

  it('gets its reminder back a minute after an undo', () => {
    const loggedData = commitLog(data, dose, '2027-03-08 07:05');
    const logId = getDose(loggedData, '2027-03-08 07:00').entries[0]?.logId ?? '';
    const undoneData = commitDraft(
      loggedData,
      { type: 'undoDose', logId, ...getDoseAddress(dose) },
      '2027-03-08 08:00',
    );
    const silenced = computeSchedule(loggedData, '2027-03-08 07:05', { timings });

    const schedule = computeSchedule(undoneData, '2027-03-08 08:00', { timings: silenced.timings });

    expect(listSummaries(silenced)[0]).toBe('03-08 19:00 reminder');
    expect(listSummaries(schedule).slice(0, 2)).toEqual(['03-08 08:01 reminder', '03-08 08:16 followUp']);
  });

  it('is announced again when its amount changes', () => {
    const editedData = commitScheduleEdit(data, '2027-03-08 07:10', { doseAmount: 3 });

    const [reminder] = computeSchedule(editedData, '2027-03-08 07:10', { timings }).upcoming;

    expect(reminder).toMatchObject({ fireAtMs: parseInstant('2027-03-08 07:11'), body: '3 units at 07:00' });
  });

  it.each([
    ['07:00', ['03-08 07:10 snooze', '03-08 07:30 followUp']],
    ['07:25', ['03-08 07:35 snooze', '03-08 07:50 followUp']],
    ['07:40', ['03-08 07:50 snooze', '03-08 19:00 reminder']],
  ])('snoozed at %s, has one follow-up in all and none during the snooze', (time, expectedSummaries) => {
    const timing = snoozeTiming(dose, timings[dose.key], 10 * MINUTE_MS, parseInstant(`2027-03-08 ${time}`));

    const schedule = computeSchedule(data, `2027-03-08 ${time}`, { timings: { [dose.key]: timing } });

    expect(listSummaries(schedule).slice(0, 2)).toEqual(expectedSummaries);
  });

  it('can be snoozed days later', () => {
    const timing = snoozeTiming(dose, undefined, 10 * MINUTE_MS, parseInstant('2027-03-11 12:00'));

    const schedule = computeSchedule(data, '2027-03-11 12:00', { timings: { [dose.key]: timing } });

    expect(listSummaries(schedule)[0]).toBe('03-11 12:10 snooze');
  });

  it("leaves the screen before the evening's dose is due", () => {
    expect(computeSchedule(data, '2027-03-08 12:00', { timings }).elapsedTimeById.size).toBe(2);
    expect(computeSchedule(data, '2027-03-08 18:45', { timings }).elapsedTimeById.size).toBe(0);
  });
});
