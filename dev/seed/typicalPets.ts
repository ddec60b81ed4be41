import { getEffectiveFrom, type ScheduleVersion } from '../../src/domain/medications/medication';
import type { Schedule, TaperPhase } from '../../src/domain/medications/schedule';
import { addDays, getInstantMs, type LocalDate, type LocalTime } from '../../src/domain/time';
import { buildDoseTimes, buildSchedule, TIME_ZONE } from '../testing/fixtures';
import type { MedicationSpec, PetSpec } from './buildSeedHousehold';

const DOSE_CHANGE_AGE_DAYS = 18;
const TAPER_AGE_DAYS = 6;

function buildVersion(date: LocalDate, schedule: Partial<Schedule>): ScheduleVersion {
  const instantMs = getInstantMs(date, '00:00', TIME_ZONE);
  return { effectiveFrom: getEffectiveFrom(instantMs, TIME_ZONE), schedule: buildSchedule(schedule) };
}

function buildPhase(lengthDays: number, doseAmount: number, times: LocalTime[], everyN: number | null): TaperPhase {
  const repeat = everyN === null ? 'daily' : 'everyN';
  const doseTimes = buildDoseTimes(...times);
  return { lengthDays, doseAmount, unitsPerDose: doseAmount, times: doseTimes, repeat, everyN, weekdays: null };
}

function buildFleaTreatment(): MedicationSpec {
  return {
    name: 'Flea treatment',
    form: 'other',
    instructions: 'On the skin between the shoulder blades',
    stockCount: 3,
    refillThreshold: 1,
    schedule: { repeat: 'monthly', everyN: 1, doseAmount: 1, doseUnit: 'pipette', times: buildDoseTimes('18:00') },
  };
}

function buildDiabeticCat(startDate: LocalDate, today: LocalDate): PetSpec {
  const changeDate = addDays(today, -DOSE_CHANGE_AGE_DAYS);
  const changedVersions = changeDate > startDate ? [buildVersion(changeDate, { startDate, doseAmount: 2.5 })] : [];
  const insulin: MedicationSpec = {
    name: 'Insulin',
    form: 'injection',
    instructions: 'After the meal. Roll the vial, do not shake it.',
    stockCount: 215,
    stockCapacity: 400,
    refillThreshold: 50,
    scheduleVersions: [buildVersion(startDate, { startDate, doseAmount: 2 }), ...changedVersions],
  };
  return {
    name: 'Miso',
    species: 'cat',
    birthDate: '2015-04-12',
    conditions: ['diabetes'],
    medications: [insulin, buildFleaTreatment()],
  };
}

function buildEpilepticDog(startDate: LocalDate, today: LocalDate): PetSpec {
  const tablet = { doseAmount: 1, doseUnit: 'tablet' };
  const taperStartDate = addDays(today, -TAPER_AGE_DAYS);
  const phases = [
    buildPhase(5, 1, ['08:00', '20:00'], null),
    buildPhase(5, 1, ['08:00'], null),
    buildPhase(9, 0.5, ['08:00'], 2),
  ];
  const medications: MedicationSpec[] = [
    {
      name: 'Phenobarbital',
      form: 'pill',
      instructions: 'With food',
      stockCount: 38,
      stockCapacity: 60,
      refillThreshold: 14,
      schedule: { ...tablet, times: buildDoseTimes('08:00', '20:00') },
    },
    {
      name: 'Levetiracetam',
      form: 'pill',
      stockCount: 24,
      stockCapacity: 90,
      refillThreshold: 21,
      schedule: { ...tablet, times: buildDoseTimes('06:30', '14:30', '22:30') },
    },
    {
      name: 'Prednisolone',
      form: 'pill',
      stockCount: 9,
      stockCapacity: 20,
      createdAt: getInstantMs(taperStartDate > startDate ? taperStartDate : startDate, '00:01', TIME_ZONE),
      schedule: { ...tablet, repeat: 'taper', times: [], phases, startDate: taperStartDate },
    },
    buildFleaTreatment(),
  ];
  return {
    name: 'Bruno',
    species: 'dog',
    birthDate: '2020-09-03',
    weightUnit: 'lb',
    conditions: ['epilepsy'],
    medications,
  };
}

function buildSeniorCat(): PetSpec {
  const medications: MedicationSpec[] = [
    {
      name: 'Subcutaneous fluids',
      form: 'injection',
      instructions: 'Warm the bag first',
      stockCount: 1400,
      stockCapacity: 2000,
      refillThreshold: 400,
      schedule: { repeat: 'everyN', everyN: 2, doseAmount: 100, doseUnit: 'mL', times: buildDoseTimes('19:00') },
    },
    {
      name: 'Maropitant',
      form: 'pill',
      instructions: 'For nausea',
      stockCount: 6,
      schedule: { repeat: 'asNeeded', minIntervalHours: 24, doseAmount: 0.5, doseUnit: 'tablet', times: [] },
    },
    {
      name: 'Vitamin B12',
      form: 'liquid',
      schedule: { repeat: 'weekdays', weekdays: [6], doseAmount: 0.25, doseUnit: 'mL', times: buildDoseTimes('10:00') },
    },
    buildFleaTreatment(),
  ];
  return {
    name: 'Olive',
    species: 'cat',
    birthDate: '2011-06-20',
    conditions: ['kidneyDisease', 'hyperthyroidism'],
    medications,
  };
}

/** Returns three pets with every kind of regimen, about 9 doses a day. Each `stockCount` is the stock as of `today`. */
export function buildTypicalPets(startDate: LocalDate, today: LocalDate): PetSpec[] {
  return [buildDiabeticCat(startDate, today), buildEpilepticDog(startDate, today), buildSeniorCat()];
}
