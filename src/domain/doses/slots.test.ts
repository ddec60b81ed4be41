import { commitDraft, commitLog, commitScheduleEdit, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildDoseTimes,
  buildHouseholdData,
  buildMedication,
  buildMembership,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import type { HouseholdData } from '../householdData';
import { getEffectiveFrom } from '../medications/medication';
import type { Schedule, TaperPhase } from '../medications/schedule';
import { listDoses } from './dose';

function buildData(schedule: Partial<Schedule> = {}) {
  return buildHouseholdData({ medications: [buildMedication({}, { times: buildDoseTimes('07:00'), ...schedule })] });
}

function listDoseDates(data: HouseholdData, startDate: string, endDate: string) {
  return listDoses(data, { startDate, endDate }, TIME_ZONE).map(({ date }) => date);
}

function describeDay(data: HouseholdData, date: string) {
  return listDoses(data, { startDate: date, endDate: date }, TIME_ZONE).map(
    ({ time, doseAmount }) => `${doseAmount} at ${time}`,
  );
}

describe('repeat rules', () => {
  it('builds slotId from the medication, date and wall-clock time', () => {
    expect(getDose(buildData(), '2027-03-08 07:00').slotId).toBe('medication-1_20270308_0700');
  });

  it('includes the start and end dates', () => {
    const data = buildData({ startDate: '2027-03-01', endDate: '2027-03-02' });

    expect(listDoseDates(data, '2027-02-27', '2027-03-05')).toEqual(['2027-03-01', '2027-03-02']);
  });

  it('anchors every N days to the start date, across daylight saving', () => {
    const data = buildData({ repeat: 'everyN', everyN: 3, startDate: '2027-03-10' });

    expect(listDoseDates(data, '2027-03-01', '2027-03-17')).toEqual(['2027-03-10', '2027-03-13', '2027-03-16']);
  });

  it('uses only the chosen weekdays', () => {
    const data = buildData({ repeat: 'weekdays', weekdays: [0, 3] });

    expect(listDoseDates(data, '2027-03-01', '2027-03-08')).toEqual(['2027-03-03', '2027-03-07']);
  });

  it('returns to the 31st after a shorter month', () => {
    const data = buildData({ repeat: 'monthly', everyN: 1, startDate: '2027-01-31' });

    expect(listDoseDates(data, '2027-01-01', '2027-03-31')).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  it('repeats every N months', () => {
    const data = buildData({ repeat: 'monthly', everyN: 3, startDate: '2027-01-15' });

    expect(listDoseDates(data, '2027-01-01', '2027-08-31')).toEqual(['2027-01-15', '2027-04-15', '2027-07-15']);
  });

  it('has no slots for an as-needed medication', () => {
    expect(listDoseDates(buildData({ repeat: 'asNeeded' }), '2027-03-01', '2027-03-08')).toEqual([]);
  });

  it('leaves 2.5 of 20 tablets after the 20 doses of a three-phase taper', () => {
    const phase: TaperPhase = {
      lengthDays: 5,
      doseAmount: 1,
      unitsPerDose: 1,
      times: buildDoseTimes('08:00'),
      repeat: 'daily',
      everyN: null,
      weekdays: null,
    };
    const phases: TaperPhase[] = [
      { ...phase, times: buildDoseTimes('08:00', '20:00') },
      phase,
      { ...phase, lengthDays: 9, doseAmount: 0.5, unitsPerDose: 0.5, repeat: 'everyN', everyN: 2 },
    ];
    const data = buildHouseholdData({
      medications: [buildMedication({ stockCount: 20 }, { repeat: 'taper', phases, startDate: '2027-03-01' })],
    });

    const doses = listDoses(data, { startDate: '2027-02-01', endDate: '2027-04-30' }, TIME_ZONE);
    const loggedData = doses.reduce((current, dose) => commitLog(current, dose, `${dose.date} ${dose.time}`), data);

    expect(doses.map(({ doseAmount }) => doseAmount)).toEqual([...Array(15).fill(1), ...Array(5).fill(0.5)]);
    expect(loggedData.medications['medication-1']?.stockCount).toBe(2.5);
  });

  it('has no doses before the day that the medication was added', () => {
    const medication = buildMedication(
      { createdAt: parseInstant('2027-03-08 12:00') },
      { times: buildDoseTimes('07:00') },
    );

    expect(listDoseDates(buildHouseholdData({ medications: [medication] }), '2027-03-01', '2027-03-08')).toEqual([
      '2027-03-08',
    ]);
  });
});

describe('edits', () => {
  it('keeps the time and amount of past days', () => {
    const data = commitScheduleEdit(buildData(), '2027-03-10 06:00', { times: ['08:00'], doseAmount: 2.5 });

    expect(describeDay(data, '2027-03-09')).toEqual(['2 at 07:00']);
    expect(describeDay(data, '2027-03-10')).toEqual(['2.5 at 08:00']);
  });

  it('adds no dose today when the time of a logged dose moves later', () => {
    const loggedData = commitLog(buildData(), getDose(buildData(), '2027-03-10 07:00'), '2027-03-10 07:00');

    const data = commitScheduleEdit(loggedData, '2027-03-10 07:30', { times: ['08:00'] });

    expect(describeDay(data, '2027-03-10')).toEqual(['2 at 07:00']);
    expect(describeDay(data, '2027-03-11')).toEqual(['2 at 08:00']);
  });

  it("keeps today's time when the new time has long passed", () => {
    const data = commitScheduleEdit(buildData({ times: buildDoseTimes('19:00') }), '2027-03-10 12:00', {
      times: ['06:00'],
    });

    expect(describeDay(data, '2027-03-10')).toEqual(['2 at 19:00']);
  });

  it('keeps a missed dose as it was', () => {
    const data = commitScheduleEdit(buildData(), '2027-03-10 12:00', { times: ['13:00'], doseAmount: 3 });

    expect(describeDay(data, '2027-03-10')).toEqual(['2 at 07:00']);
  });

  it('applies a new amount to a dose that is still due', () => {
    const data = commitScheduleEdit(buildData(), '2027-03-10 07:10', { doseAmount: 1 });

    expect(describeDay(data, '2027-03-10')).toEqual(['1 at 07:00']);
  });

  it('adds a new time today only if it would not be missed at once', () => {
    const data = commitScheduleEdit(buildData(), '2027-03-10 15:00', { times: ['01:00', '07:00', '19:00'] });

    expect(describeDay(data, '2027-03-10')).toEqual(['2 at 07:00', '2 at 19:00']);
  });

  it('has no doses between a stop and a resume', () => {
    const stoppedData = commitScheduleEdit(buildData(), '2027-03-02 12:00', { active: false });

    const data = commitScheduleEdit(stoppedData, '2027-03-05 12:00', { active: true });

    expect(listDoseDates(data, '2027-03-01', '2027-03-06')).toEqual(['2027-03-01', '2027-03-02', '2027-03-06']);
  });

  it('keeps a log visible after an edit removes its slot', () => {
    const loggedData = commitLog(buildData(), getDose(buildData(), '2027-03-10 07:00'), '2027-03-10 07:00');

    const data = commitScheduleEdit(loggedData, '2027-03-10 07:30', { active: false });

    expect(getDose(data, '2027-03-10 07:00').entries).toHaveLength(1);
  });

  it('restarts an every-N-days count without a dose on the restart day', () => {
    const scheduledData = buildData({ repeat: 'everyN', everyN: 3, startDate: '2027-03-01' });

    const data = commitScheduleEdit(scheduledData, '2027-03-05 06:00', { anchorDate: '2027-03-05' });

    expect(listDoseDates(data, '2027-03-01', '2027-03-11')).toEqual([
      '2027-03-01',
      '2027-03-04',
      '2027-03-08',
      '2027-03-11',
    ]);
  });
});

describe('an edit from a zone that is ahead of home', () => {
  /** 22:00 on 8 March at home is 12:00 on 9 March in Tokyo. */
  function commitEditFromTokyo(data: HouseholdData, schedule: Partial<Schedule>) {
    const effectiveFrom = getEffectiveFrom(parseInstant('2027-03-08 22:00'), 'Asia/Tokyo');
    const edit = { medicationId: 'medication-1', fields: {}, schedule, effectiveFrom };
    return commitDraft(data, { ...edit, type: 'updateMedication' }, '2027-03-08 22:00');
  }

  it.each([
    [{ doseAmount: 1 }, ['1 at 07:00']],
    [{ active: false }, []],
  ])('applies %j to the next dose at home', (schedule, expectedDoses) => {
    expect(describeDay(commitEditFromTokyo(buildData(), schedule), '2027-03-09')).toEqual(expectedDoses);
  });

  it("keeps the editor's missed dose when the household has no other member", () => {
    const data = buildHouseholdData({ memberships: [buildMembership()] });

    expect(describeDay(commitEditFromTokyo(data, { doseAmount: 1 }), '2027-03-09')).toEqual([
      '2 at 07:00',
      '1 at 19:00',
    ]);
  });
});
