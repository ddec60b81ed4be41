import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { LIMITS } from '../fields';
import { assignDoseTimeIds } from '../medications/doseTimes';
import type { MedicationFields } from '../medications/medication';
import type { Dosing, Schedule, TaperPhase } from '../medications/schedule';
import { roundQuantity } from '../medications/stock';
import { type DecimalSeparator, parseDecimal } from '../parseDecimal';
import { type DosingValues, getDoseUnit, getReferenceAmount, type MedicationValues } from './medicationValues';
import { AMOUNT_RULE, formatEditableNumber, type NumberRule, parseNumberText } from './numberText';

export interface FormIssue {
  /** The field's path, such as `phases.1.doseAmount`. */
  fieldName: string;
  message: string;
}

/** `fields` and `schedule` are valid only when `issues` is empty. Issues are in the order of the form's fields. */
export interface ParsedMedication {
  fields: MedicationFields;
  schedule: Schedule;
  issues: FormIssue[];
  /** True when the amounts, timing and dates have no issue, so that the schedule can be previewed. */
  isScheduleComplete: boolean;
}

interface FieldReader {
  addIssue(fieldName: string, message: string): void;
  /** Returns `rule.min` after recording an issue. */
  readNumber(fieldName: string, text: string, rule: NumberRule): number;
  readOptionalNumber(fieldName: string, text: string, rule: NumberRule): number | null;
  readText(fieldName: string, text: string, maxLength: number, emptyMessage?: string): string;
}

const QUANTITY_RULE: NumberRule = { ...AMOUNT_RULE, min: 0 };
const INTERVAL_RULE: NumberRule = { ...AMOUNT_RULE, max: LIMITS.minIntervalHours };

function createCountRule(max: number, unitName: string): NumberRule {
  return { min: 1, max, isInteger: true, emptyMessage: `Enter the number of ${unitName}.` };
}

function createFieldReader(issues: FormIssue[], decimalSeparator: DecimalSeparator): FieldReader {
  const addIssue: FieldReader['addIssue'] = (fieldName, message) => issues.push({ fieldName, message });
  const readNumber: FieldReader['readNumber'] = (fieldName, text, rule) => {
    const result = parseNumberText(text, rule, decimalSeparator);
    if ('value' in result) return result.value;
    addIssue(fieldName, result.message);
    return rule.min;
  };
  return {
    addIssue,
    readNumber,
    readOptionalNumber: (fieldName, text, rule) => (text.trim() === '' ? null : readNumber(fieldName, text, rule)),
    readText: (fieldName, text, maxLength, emptyMessage) => {
      const trimmedText = text.trim();
      if (trimmedText === '' && emptyMessage) addIssue(fieldName, emptyMessage);
      if (trimmedText.length > maxLength) addIssue(fieldName, `Use at most ${maxLength} characters.`);
      return trimmedText;
    },
  };
}

type Timing = Pick<Dosing, 'everyN' | 'weekdays' | 'times'>;

function readTiming(reader: FieldReader, values: DosingValues, prefix: string): Timing {
  const { repeat, everyNDays, weekdays, times } = values;
  const dayCountRule = createCountRule(LIMITS.everyNDays, 'days');
  const everyN = repeat === 'everyN' ? reader.readNumber(`${prefix}everyNDays`, everyNDays, dayCountRule) : null;
  if (repeat === 'weekdays' && weekdays.length === 0) reader.addIssue(`${prefix}weekdays`, 'Choose at least one day.');
  if (repeat !== 'asNeeded' && repeat !== 'taper' && uniq(times).length < times.length) {
    reader.addIssue(`${prefix}times`, 'Two doses have the same time. Change or remove one.');
  }
  return {
    everyN,
    weekdays: repeat === 'weekdays' ? [...weekdays].sort() : null,
    times: assignDoseTimeIds([], uniq(times)),
  };
}

function readPhases(reader: FieldReader, values: MedicationValues): TaperPhase[] {
  const lengthRule = createCountRule(LIMITS.phaseLengthDays, 'days');
  return values.phases.map((phase, phaseIndex) => {
    const prefix = `phases.${phaseIndex}.`;
    const doseAmount = reader.readNumber(`${prefix}doseAmount`, phase.doseAmount, AMOUNT_RULE);
    const lengthDays = reader.readNumber(`${prefix}lengthDays`, phase.lengthDays, lengthRule);
    return {
      ...readTiming(reader, phase, prefix),
      repeat: phase.repeat,
      doseAmount,
      unitsPerDose: doseAmount,
      lengthDays,
    };
  });
}

function readSchedule(reader: FieldReader, values: MedicationValues): Schedule {
  const { repeat, startDate } = values;
  const isTaper = repeat === 'taper';
  const typedAmount = isTaper ? 0 : reader.readNumber('doseAmount', values.doseAmount, AMOUNT_RULE);
  const doseUnit = reader.readText('customUnit', getDoseUnit(values), LIMITS.unitLength, 'Enter a unit.');
  const monthCountRule = createCountRule(LIMITS.everyNMonths, 'months');
  const monthCount =
    repeat === 'monthly' ? reader.readNumber('everyNMonths', values.everyNMonths, monthCountRule) : null;
  const timing = readTiming(reader, values, '');
  const minIntervalHours =
    repeat === 'asNeeded'
      ? reader.readOptionalNumber('minIntervalHours', values.minIntervalHours, INTERVAL_RULE)
      : null;
  const phases = isTaper ? readPhases(reader, values) : null;
  const endDate = isTaper ? null : values.endDate;
  if (endDate !== null && endDate < startDate) reader.addIssue('endDate', 'Choose a date on or after the start date.');

  const doseAmount = phases?.[0]?.doseAmount ?? typedAmount;
  return {
    ...timing,
    everyN: monthCount ?? timing.everyN,
    doseAmount,
    doseUnit,
    unitsPerDose: doseAmount,
    repeat,
    phases,
    minIntervalHours,
    startDate,
    endDate,
    anchorDate: null,
    active: true,
  };
}

/** Keeps the ratio of stock to amount. 6 decimal places remove floating-point noise, as in 0.1 × 3. */
function scaleStockUse(unitsPerDose: number, referenceAmount: number, doseAmount: number): number {
  if (doseAmount === referenceAmount) return unitsPerDose;
  return Math.min(LIMITS.quantity, Number(((unitsPerDose * doseAmount) / referenceAmount).toFixed(6)));
}

/** Returns the stock use of the current amount: half a tablet typed for 5 mg reads `1` once the amount is 10 mg. */
export function getStockUseText(values: MedicationValues, decimalSeparator: DecimalSeparator): string {
  const { text, doseAmount } = values.stockUse;
  const [unitsPerDose, referenceAmount, currentAmount] = [text, doseAmount, getReferenceAmount(values)].map((part) => {
    const result = parseDecimal(part, decimalSeparator);
    return 'value' in result ? result.value : 0;
  });
  if (!unitsPerDose || !referenceAmount || !currentAmount || referenceAmount === currentAmount) return text;
  return formatEditableNumber(scaleStockUse(unitsPerDose, referenceAmount, currentAmount), decimalSeparator);
}

function applyStockUse(schedule: Schedule, unitsPerDose: number | null): Schedule {
  if (unitsPerDose === null) return schedule;
  const phases = schedule.phases?.map((phase) => ({
    ...phase,
    unitsPerDose: scaleStockUse(unitsPerDose, schedule.doseAmount, phase.doseAmount),
  }));
  return { ...schedule, unitsPerDose, phases: phases ?? null };
}

export function parseMedicationValues(values: MedicationValues, decimalSeparator: DecimalSeparator): ParsedMedication {
  const issues: FormIssue[] = [];
  const reader = createFieldReader(issues, decimalSeparator);
  const readQuantity = (fieldName: 'stockCount' | 'refillThreshold'): number | null => {
    const quantity = reader.readOptionalNumber(fieldName, values[fieldName], QUANTITY_RULE);
    return quantity === null ? null : roundQuantity(quantity);
  };

  const name = reader.readText('name', values.name, LIMITS.medicationNameLength, "Enter the medication's name.");
  const nameIssueCount = issues.length;
  const schedule = readSchedule(reader, values);
  const isScheduleComplete = issues.length === nameIssueCount;
  const instructions = reader.readText('instructions', values.instructions, LIMITS.noteLength) || null;

  const stockCount = readQuantity('stockCount');
  if (stockCount === null && values.refillThreshold.trim() !== '') {
    reader.addIssue('stockCount', 'Enter the stock, or clear the refill level.');
  }
  const unitsPerDose = reader.readOptionalNumber('stockUse', getStockUseText(values, decimalSeparator), QUANTITY_RULE);
  if (unitsPerDose !== null && values.stockUse.doseUnit !== schedule.doseUnit) {
    reader.addIssue('stockUse', 'The unit changed. Type this again, or clear it to use the dose amount.');
  }
  const refillThreshold = readQuantity('refillThreshold');

  return {
    fields: { name, form: values.form, instructions, stockCount, refillThreshold },
    schedule: applyStockUse(schedule, unitsPerDose),
    issues,
    isScheduleComplete,
  };
}

export function createMedicationFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<MedicationValues, MedicationValues> {
  return z.custom<MedicationValues>().superRefine((values, context) => {
    for (const { fieldName, message } of parseMedicationValues(values, decimalSeparator).issues) {
      context.addIssue({ code: 'custom', path: fieldName.split('.'), message });
    }
  });
}
