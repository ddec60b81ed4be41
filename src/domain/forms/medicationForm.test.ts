import { buildDoseTimes } from '../../../dev/testing/fixtures';
import { scheduleSchema } from '../medications/schedule';
import { parseMedicationValues } from './medicationForm';
import {
  addDoseTime,
  createMedicationValues,
  createPhaseValues,
  CUSTOM_UNIT,
  getStartDateForRepeat,
  type MedicationValues,
} from './medicationValues';

const VALUES: MedicationValues = { ...createMedicationValues('2027-03-01'), name: 'Phenobarbital', doseAmount: '1' };
const PHASE = { ...createPhaseValues(VALUES), doseAmount: '10', lengthDays: '5' };

function parseValues(values: Partial<MedicationValues>) {
  return parseMedicationValues({ ...VALUES, ...values }, '.');
}

describe('parseMedicationValues', () => {
  it('makes a twice-daily tablet from a name, an amount and two times', () => {
    const { issues, fields, schedule } = parseValues({ name: ' Phenobarbital ', times: ['20:00', '08:00'] });

    expect(issues).toEqual([]);
    expect(fields).toEqual({
      name: 'Phenobarbital',
      form: 'pill',
      instructions: null,
      stockCount: null,
      refillThreshold: null,
    });
    expect(schedule).toEqual({
      doseAmount: 1,
      doseUnit: 'tablet',
      unitsPerDose: 1,
      times: buildDoseTimes('08:00', '20:00'),
      repeat: 'daily',
      everyN: null,
      weekdays: null,
      phases: null,
      minIntervalHours: null,
      startDate: '2027-03-01',
      endDate: null,
      anchorDate: null,
      active: true,
    });
  });

  it.each(['0.5', '.5', '0,5', '1/2', '½', ' 0.5 '])('reads the amount %j as 0.5', (doseAmount) => {
    expect(parseValues({ doseAmount }).schedule).toMatchObject({ doseAmount: 0.5, unitsPerDose: 0.5 });
  });

  it.each([
    [' Tablets ', 'tablet'],
    ['ml', 'mL'],
    [' mcg ', 'mcg'],
  ])('stores the typed unit %j as %s', (customUnit, doseUnit) => {
    expect(parseValues({ unitChoice: CUSTOM_UNIT, customUnit }).schedule.doseUnit).toBe(doseUnit);
  });

  it.each<Partial<MedicationValues>>([
    { repeat: 'everyN', everyNDays: ' 3 ' },
    { repeat: 'weekdays', weekdays: [6, 0] },
    { repeat: 'monthly', everyNMonths: '12' },
    { repeat: 'asNeeded', minIntervalHours: '7,5' },
    { repeat: 'taper', doseAmount: '', phases: [PHASE] },
  ])('makes a $repeat schedule that the server accepts', (values) => {
    const { issues, schedule } = parseValues(values);

    expect(issues).toEqual([]);
    expect(scheduleSchema.parse(schedule)).toEqual(schedule);
  });

  it.each<[string, Partial<MedicationValues>]>([
    ['name', { name: '  ' }],
    ['name', { name: 'a'.repeat(61) }],
    ['doseAmount', { doseAmount: '0' }],
    ['customUnit', { unitChoice: CUSTOM_UNIT }],
    ['everyNDays', { repeat: 'everyN', everyNDays: '1.5' }],
    ['everyNMonths', { repeat: 'monthly', everyNMonths: '13' }],
    ['weekdays', { repeat: 'weekdays' }],
    ['times', { times: ['08:00', '08:00'] }],
    ['minIntervalHours', { repeat: 'asNeeded', minIntervalHours: '0' }],
    ['phases.1.lengthDays', { repeat: 'taper', phases: [PHASE, { ...PHASE, lengthDays: '' }] }],
    ['endDate', { endDate: '2027-02-28' }],
    ['instructions', { instructions: 'a'.repeat(501) }],
    ['stockCount', { stockCount: '1,000' }],
    ['stockCount', { refillThreshold: '5' }],
    ['refillThreshold', { stockCount: '30', refillThreshold: 'five' }],
    ['stockUse', { stockUse: { text: '0.5', doseAmount: '5', doseUnit: 'mg' } }],
  ])('reports an issue at %s only (case %#)', (fieldName, values) => {
    expect(parseValues(values).issues.map((issue) => issue.fieldName)).toEqual([fieldName]);
  });

  it('ignores the fields that the repeat rule does not use', () => {
    const phases = [{ ...PHASE, doseAmount: '' }];

    expect(parseValues({ everyNDays: 'x', everyNMonths: '', minIntervalHours: '0', phases }).issues).toEqual([]);
  });

  it('scales the stock use of the first phase to the others', () => {
    const { schedule } = parseValues({
      repeat: 'taper',
      unitChoice: 'mg',
      phases: [PHASE, { ...PHASE, doseAmount: '2.5' }],
      stockUse: { text: '2', doseAmount: '10', doseUnit: 'mg' },
    });

    expect(schedule.phases?.map(({ unitsPerDose }) => unitsPerDose)).toEqual([2, 0.5]);
  });
});

describe('addDoseTime', () => {
  it.each([
    [['08:00'], ['08:00', '20:00']],
    [['19:30'], ['07:30', '19:30']],
    [
      ['08:00', '20:00'],
      ['08:00', '14:00', '20:00'],
    ],
    [
      ['08:00', '08:10'],
      ['08:00', '08:10', '09:00'],
    ],
  ])('extends %j to %j', (times, expectedTimes) => {
    expect(addDoseTime(times)).toEqual(expectedTimes);
  });
});

describe('getStartDateForRepeat', () => {
  it('starts a new taper of an old medication today', () => {
    expect(getStartDateForRepeat(VALUES, VALUES, 'taper', '2027-06-01')).toBe('2027-06-01');
  });

  it('restores the start date with the original repeat rule', () => {
    const values: MedicationValues = { ...VALUES, repeat: 'taper', startDate: '2027-06-01' };

    expect(getStartDateForRepeat(values, VALUES, 'daily', '2027-06-01')).toBe('2027-03-01');
  });

  it('keeps a date that the user chose', () => {
    expect(getStartDateForRepeat({ ...VALUES, startDate: '2027-05-20' }, VALUES, 'taper', '2027-06-01')).toBe(
      '2027-05-20',
    );
  });
});
