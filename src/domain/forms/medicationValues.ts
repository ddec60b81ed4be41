import { maxBy } from 'es-toolkit/array/maxBy';
import { windowed } from 'es-toolkit/array/windowed';
import { range } from 'es-toolkit/math/range';

import { getCurrentSchedule, type Medication, type MedicationForm } from '../medications/medication';
import type { Dosing, Repeat, Schedule, TaperPhase } from '../medications/schedule';
import type { DecimalSeparator } from '../parseDecimal';
import type { LocalDate, LocalTime } from '../time';
import { normalizeUnit, UNITS_BY_FORM } from './medicationUnits';
import { formatEditableNumber } from './numberText';

/** Numbers are text as typed. A field that the repeat rule does not use keeps its text and is ignored. */
export interface DosingValues {
  doseAmount: string;
  repeat: Repeat;
  everyNDays: string;
  weekdays: number[];
  times: LocalTime[];
}

export interface PhaseValues extends DosingValues {
  repeat: TaperPhase['repeat'];
  lengthDays: string;
}

/** The stock that a dose of `doseAmount` `doseUnit` uses, such as half a tablet for 5 mg. Blank means `doseAmount`. */
export interface StockUse {
  text: string;
  doseAmount: string;
  doseUnit: string;
}

export interface MedicationValues extends DosingValues {
  name: string;
  form: MedicationForm;
  /** A unit, or `CUSTOM_UNIT` to use `customUnit`. */
  unitChoice: string;
  customUnit: string;
  everyNMonths: string;
  minIntervalHours: string;
  phases: PhaseValues[];
  startDate: LocalDate;
  endDate: LocalDate | null;
  instructions: string;
  stockCount: string;
  stockUse: StockUse;
  refillThreshold: string;
}

/** Longer than `LIMITS.unitLength`, so it is never a stored unit. */
export const CUSTOM_UNIT = 'unit-typed-by-the-user';

const DEFAULT_TIMES = ['08:00'];
const DAY_MINUTES = 24 * 60;
/** These rules count from the start date. */
export const ANCHORED_REPEATS: Repeat[] = ['everyN', 'monthly', 'taper'];

function getDosingValues(dosing: Dosing, decimalSeparator: DecimalSeparator): DosingValues {
  return {
    doseAmount: formatEditableNumber(dosing.doseAmount, decimalSeparator),
    repeat: dosing.repeat,
    everyNDays: String(dosing.repeat === 'everyN' ? dosing.everyN : 2),
    weekdays: dosing.weekdays ?? [],
    times: dosing.times.length > 0 ? dosing.times.map(({ time }) => time) : DEFAULT_TIMES,
  };
}

/** The amount is blank, because the app never suggests a dose. */
export function createMedicationValues(today: LocalDate): MedicationValues {
  return {
    name: '',
    form: 'pill',
    doseAmount: '',
    unitChoice: UNITS_BY_FORM.pill[0],
    customUnit: '',
    repeat: 'daily',
    everyNDays: '2',
    everyNMonths: '1',
    weekdays: [],
    times: DEFAULT_TIMES,
    minIntervalHours: '',
    phases: [],
    startDate: today,
    endDate: null,
    instructions: '',
    stockCount: '',
    stockUse: { text: '', doseAmount: '', doseUnit: '' },
    refillThreshold: '',
  };
}

function getStockUse(schedule: Schedule, decimalSeparator: DecimalSeparator): StockUse {
  const { doseAmount, unitsPerDose } = schedule.phases?.[0] ?? schedule;
  return {
    text: formatEditableNumber(unitsPerDose === doseAmount ? null : unitsPerDose, decimalSeparator),
    doseAmount: formatEditableNumber(doseAmount, decimalSeparator),
    doseUnit: schedule.doseUnit,
  };
}

export function getMedicationValues(medication: Medication, decimalSeparator: DecimalSeparator): MedicationValues {
  const schedule = getCurrentSchedule(medication);
  return {
    ...getDosingValues(schedule, decimalSeparator),
    // After a taper, the first phase's amount would be a wrong default.
    ...(schedule.repeat === 'taper' && { doseAmount: '' }),
    name: medication.name,
    form: medication.form,
    unitChoice: schedule.doseUnit,
    customUnit: '',
    everyNMonths: String(schedule.repeat === 'monthly' ? schedule.everyN : 1),
    minIntervalHours: formatEditableNumber(schedule.minIntervalHours, decimalSeparator),
    phases: (schedule.phases ?? []).map((phase) => ({
      ...getDosingValues(phase, decimalSeparator),
      repeat: phase.repeat,
      lengthDays: String(phase.lengthDays),
    })),
    startDate: schedule.startDate,
    endDate: schedule.endDate,
    instructions: medication.instructions ?? '',
    stockCount: formatEditableNumber(medication.stockCount, decimalSeparator),
    stockUse: getStockUse(schedule, decimalSeparator),
    refillThreshold: formatEditableNumber(medication.refillThreshold, decimalSeparator),
  };
}

export function getDoseUnit({ unitChoice, customUnit }: MedicationValues): string {
  return unitChoice === CUSTOM_UNIT ? normalizeUnit(customUnit) : unitChoice;
}

/** Returns the amount that `stockUse` refers to: a taper's is that of its first phase. */
export function getReferenceAmount(values: MedicationValues): string {
  return (values.repeat === 'taper' ? values.phases[0] : values)?.doseAmount ?? '';
}

/** Returns a phase with the timing of `previous` and no amount or length. */
export function createPhaseValues({ repeat, everyNDays, weekdays, times }: DosingValues): PhaseValues {
  const phaseRepeat = repeat === 'everyN' || repeat === 'weekdays' ? repeat : 'daily';
  return { doseAmount: '', lengthDays: '', repeat: phaseRepeat, everyNDays, weekdays, times };
}

/** Returns the phases that the form has after `taper` is chosen. */
export function getInitialPhases(values: MedicationValues): PhaseValues[] {
  if (values.phases.length > 0) return values.phases;
  return [{ ...createPhaseValues(values), doseAmount: values.doseAmount }, createPhaseValues(values)];
}

/**
 * Returns the start date after `repeat` is chosen. A new rule that counts from the start date begins today: from last
 * year's date, a taper would already be over. A date that the user chose is kept.
 */
export function getStartDateForRepeat(
  values: MedicationValues,
  initialValues: MedicationValues,
  repeat: Repeat,
  today: LocalDate,
): LocalDate {
  const getDefaultDate = (candidate: Repeat): LocalDate => {
    const isRestart = candidate !== initialValues.repeat && ANCHORED_REPEATS.includes(candidate);
    return isRestart && initialValues.startDate < today ? today : initialValues.startDate;
  };
  return values.startDate === getDefaultDate(values.repeat) ? getDefaultDate(repeat) : values.startDate;
}

/** Returns `times` in order with one more: 12 hours after a single time, otherwise in the middle of the longest gap. */
export function addDoseTime(times: LocalTime[]): LocalTime[] {
  const minutes = [...times].sort().map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  const [gapStart = 0, gapEnd = 0] = maxBy(windowed(minutes, 2), ([start = 0, end = 0]) => end - start) ?? [];
  const preferredMinute =
    minutes.length === 1 ? (minutes[0] ?? 0) + DAY_MINUTES / 2 : Math.round((gapStart + gapEnd) / 60) * 30;
  const candidateTimes = range(times.length + 1).map((hourOffset) => {
    const minute = (preferredMinute + hourOffset * 60) % DAY_MINUTES;
    return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
  });
  return [...times, ...candidateTimes.filter((time) => !times.includes(time)).slice(0, 1)].sort();
}
