import {
  buildChange,
  buildDoseTimes,
  buildHouseholdData,
  buildLogDraft,
  buildMedication,
  commitChange,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { getLoggedAction, listDosesOnDate } from '../doses/dose';
import type { HouseholdData } from '../householdData';
import { getCurrentSchedule, getEffectiveFrom, type Medication } from '../medications/medication';
import type { Schedule, TaperPhase } from '../medications/schedule';
import { getMedicationEdit } from './medicationEdit';
import { getMedicationPreview } from './medicationPreview';
import { createPhaseValues, getMedicationValues, type MedicationValues, type PhaseValues } from './medicationValues';

const TODAY = '2027-03-08';
const NOW_MS = parseInstant('2027-03-08 07:30');

function buildData(schedule: Partial<Schedule> = {}, fields: Partial<Medication> = {}) {
  return buildHouseholdData({ medications: [buildMedication(fields, schedule)] });
}

function getMedication(data: HouseholdData) {
  return Object.values(data.medications)[0]!;
}

/** `openedData` is the household as it was when the form opened. */
function fillForm(data: HouseholdData, typedValues: Partial<MedicationValues>, openedData = data) {
  const initialMedication = getMedication(openedData);
  const values = { ...getMedicationValues(initialMedication, '.'), ...typedValues };
  const context = {
    data,
    initialMedication,
    today: TODAY,
    nowMs: NOW_MS,
    timeZone: TIME_ZONE,
    decimalSeparator: '.' as const,
  };
  return { edit: getMedicationEdit(values, context), preview: getMedicationPreview(values, context) };
}

function saveForm(data: HouseholdData, typedValues: Partial<MedicationValues>, openedData = data) {
  const { edit } = fillForm(data, typedValues, openedData);
  const effectiveFrom = getEffectiveFrom(NOW_MS, TIME_ZONE);
  return commitChange(
    data,
    buildChange({ type: 'updateMedication', medicationId: 'medication-1', ...edit, effectiveFrom }, NOW_MS),
  );
}

function logFirstDose(data: HouseholdData) {
  return commitChange(data, buildChange(buildLogDraft(listDosesOnDate(data, TODAY, TIME_ZONE)[0]!), NOW_MS));
}

function describeDoses(data: HouseholdData, date = TODAY) {
  return listDosesOnDate(data, date, TIME_ZONE).map(
    ({ time, entries }) => `${time} ${getLoggedAction(entries) ?? 'due'}`,
  );
}

function buildPhase(lengthDays: number, ...times: string[]): TaperPhase {
  return {
    doseAmount: 2,
    unitsPerDose: 2,
    repeat: 'daily',
    everyN: null,
    weekdays: null,
    times: buildDoseTimes(...times),
    lengthDays,
  };
}

function buildPhaseValues(lengthDays: string, ...times: string[]): PhaseValues {
  return { ...createPhaseValues(getMedicationValues(buildMedication(), '.')), doseAmount: '2', lengthDays, times };
}

const TAPER: Partial<Schedule> = {
  repeat: 'taper',
  startDate: '2027-03-06',
  times: [],
  phases: [buildPhase(5, '07:00', '19:00'), buildPhase(5, '09:00')],
};

describe('the changed fields', () => {
  it.each<Partial<Schedule>>([
    { doseAmount: 1 / 3 },
    { doseAmount: 5, doseUnit: 'mg', unitsPerDose: 1 / 3 },
    { repeat: 'everyN', everyN: 2, anchorDate: '2027-03-01', active: false },
    { repeat: 'weekdays', weekdays: [5, 1], times: [{ doseTimeId: 't0600', time: '08:00' }] },
    { repeat: 'asNeeded', times: [], minIntervalHours: 0.5 },
    TAPER,
  ])('are none for an untouched form (case %#)', (schedule) => {
    const data = buildData(schedule, { stockCount: 29.667, refillThreshold: 0, instructions: 'With food' });

    expect(fillForm(data, {}).edit).toEqual({ fields: {}, schedule: {} });
  });

  it('keep a start date of 1 March through three saves', () => {
    const data = ['3', '4', '5'].reduce(
      (savedData, doseAmount) => saveForm(savedData, { doseAmount }),
      buildData({ startDate: '2027-03-01' }),
    );

    expect(getMedicationValues(getMedication(data), '.').startDate).toBe('2027-03-01');
  });

  it('keep an amount of 1/3 exact when only its unit changes', () => {
    const { edit } = fillForm(buildData({ doseAmount: 1 / 3 }), { unitChoice: 'tablet' });

    expect(edit.schedule).toEqual({ doseAmount: 1 / 3, doseUnit: 'tablet', unitsPerDose: 1 / 3 });
  });

  it('do not restore the stock of a dose that was logged while the form was open', () => {
    const openedData = buildData({}, { stockCount: 30 });
    const data = saveForm(logFirstDose(openedData), { name: 'Glargine' }, openedData);

    expect(getMedication(data)).toMatchObject({ name: 'Glargine', stockCount: 28 });
  });

  it('do not undo the times that another member saved while the form was open', () => {
    const openedData = buildData();
    const data = saveForm(saveForm(openedData, { times: ['08:00', '20:00'] }), { doseAmount: '3' }, openedData);

    expect(getCurrentSchedule(getMedication(data))).toMatchObject({
      doseAmount: 3,
      times: [{ time: '08:00' }, { time: '20:00' }],
    });
  });

  it.each([
    [5, 10],
    [0.5, 1],
  ])('scale a stock use of %d to %d when the amount doubles', (unitsPerDose, expectedUnits) => {
    const { edit } = fillForm(buildData({ doseAmount: 5, unitsPerDose }), { doseAmount: '10' });

    expect(edit.schedule.unitsPerDose).toBe(expectedUnits);
  });

  it.each<[Partial<MedicationValues>, string | null]>([
    [{ startDate: '2027-03-09' }, null],
    [{ everyNDays: '3' }, null],
    [{ repeat: 'daily' }, null],
    [{ doseAmount: '3' }, '2027-03-01'],
  ])('of %j leave anchorDate at %s', (typedValues, anchorDate) => {
    const data = saveForm(buildData({ repeat: 'everyN', everyN: 2, anchorDate: '2027-03-01' }), typedValues);

    expect(getCurrentSchedule(getMedication(data)).anchorDate).toBe(anchorDate);
  });
});

describe('a dose that was logged today', () => {
  const loggedTaper = logFirstDose(buildData(TAPER));
  const loggedDaily = logFirstDose(buildData());

  it.each<[string, HouseholdData, Partial<MedicationValues>]>([
    ['its time moves', loggedDaily, { times: ['08:00', '19:00'] }],
    [
      'the schedule becomes a taper',
      loggedDaily,
      { repeat: 'taper', startDate: TODAY, phases: [buildPhaseValues('5', '08:00', '19:00')] },
    ],
    ['a taper becomes daily', loggedTaper, { repeat: 'daily', doseAmount: '2', times: ['08:00', '19:00'] }],
    ['its time moves within a phase', loggedTaper, { phases: [buildPhaseValues('5', '08:00', '19:00')] }],
    [
      'today moves to another phase',
      loggedTaper,
      { phases: [buildPhaseValues('1', '07:00'), buildPhaseValues('5', '09:00', '19:00')] },
    ],
    [
      'its time is removed, then another is added',
      saveForm(loggedDaily, { times: ['19:00'] }),
      { times: ['08:00', '19:00'] },
    ],
    [
      'the schedule is as needed in between',
      saveForm(loggedDaily, { repeat: 'asNeeded' }),
      { repeat: 'daily', times: ['08:00', '19:00'] },
    ],
  ])('stays given and does not come back when %s', (_, data, typedValues) => {
    expect(describeDoses(saveForm(data, typedValues))).toEqual(['07:00 given', '19:00 due']);
  });

  it('stays given when it was logged offline while its time was removed and added again', () => {
    const data = buildData();
    const offlineLog = buildChange(buildLogDraft(listDosesOnDate(data, TODAY, TIME_ZONE)[0]!), NOW_MS);
    const editedData = saveForm(saveForm(data, { times: ['19:00'] }), { times: ['08:00', '19:00'] });

    expect(describeDoses(commitChange(editedData, offlineLog))).toEqual(['07:00 given', '19:00 due']);
  });

  it('does not absorb a remaining dose that moves near it', () => {
    const data = saveForm(saveForm(loggedDaily, { times: ['19:00'] }), { times: ['10:00'] });

    expect(describeDoses(data)).toEqual(['07:00 given', '10:00 due']);
  });

  it('is left out of the preview, which has the new time from tomorrow', () => {
    const { preview } = fillForm(loggedDaily, { times: ['08:00', '19:00'] });

    expect(preview?.nextSlots.map(({ date, time }) => `${date} ${time}`)).toEqual([
      '2027-03-08 19:00',
      '2027-03-09 08:00',
      '2027-03-09 19:00',
    ]);
  });
});

describe('the preview', () => {
  it('needs a typed amount when a taper becomes daily', () => {
    expect(fillForm(buildData(TAPER), { repeat: 'daily' }).preview).toBeNull();
  });

  it('starts with a dose that is due now', () => {
    expect(fillForm(buildData(), { doseAmount: '3' }).preview?.nextSlots[0]).toMatchObject({
      date: TODAY,
      time: '07:00',
      doseAmount: 3,
    });
  });

  it('is null while the amount is invalid', () => {
    expect(fillForm(buildData(), { doseAmount: '1/' }).preview).toBeNull();
  });
});

describe('the gap between doses after an edit', () => {
  const data = buildData({ times: buildDoseTimes('11:00', '23:00') });

  it('is reported when a time moves across midnight', () => {
    expect(fillForm(data, { times: ['00:00', '12:00'] }).preview?.irregularGap).toMatchObject({
      kind: 'short',
      slot: { date: '2027-03-09', time: '00:00' },
      durationMs: 3_600_000,
    });
  });

  it('is not reported when the times move within the day', () => {
    expect(fillForm(data, { times: ['10:00', '22:00'] }).preview?.irregularGap).toBeNull();
  });
});

describe('a long gap', () => {
  it.each([
    ['a missed 00:00 dose moves to 23:00', ['00:00'], ['23:00'], { date: '2027-03-09', time: '23:00' }, 47],
    ['a due 06:00 dose moves to 23:00', ['06:00'], ['23:00'], { date: '2027-03-08', time: '23:00' }, 41],
    ['two times move back across midnight', ['00:00', '12:00'], ['11:00', '23:00'], { date: '2027-03-09' }, 24],
  ])('is reported when %s', (_, storedTimes, times, slot, expectedHours) => {
    const { preview } = fillForm(buildData({ times: buildDoseTimes(...storedTimes) }), { times });

    expect(preview?.irregularGap).toMatchObject({ kind: 'long', slot, durationMs: expectedHours * 3_600_000 });
  });

  it('counts from the time under which a dose was logged', () => {
    const data = logFirstDose(buildData({ times: buildDoseTimes('07:00') }));

    expect(fillForm(data, { times: ['23:00'] }).preview?.irregularGap).toMatchObject({ durationMs: 40 * 3_600_000 });
  });

  it.each<Partial<Schedule>>([
    { times: buildDoseTimes('08:00', '10:00') },
    { repeat: 'everyN', everyN: 2, startDate: '2027-03-07', times: buildDoseTimes('08:00') },
  ])('is not reported for the regular gaps of a schedule (case %#)', (schedule) => {
    expect(fillForm(buildData(schedule), {}).preview?.irregularGap).toBeNull();
  });
});
