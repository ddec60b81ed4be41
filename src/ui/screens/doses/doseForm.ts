import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';

import { doseActionSchema, type DoseReport } from '../../../domain/doses/doseEntry';
import { LIMITS, noteSchema } from '../../../domain/fields';
import type { Formatter } from '../../../domain/format';
import { AMOUNT_RULE, formatEditableNumber, parseNumberText } from '../../../domain/forms/numberText';
import { getInstantMs, getLocalDate, getLocalTime } from '../../../domain/time';
import { getFailureMessage } from '../../text';

const valuesSchema = z.object({
  action: doseActionSchema,
  date: z.string(),
  time: z.string(),
  amount: z.string(),
  note: z.string(),
});
export type DoseFormValues = z.infer<typeof valuesSchema>;

export function createGivenReport(amount: number, actedAt: number): DoseReport {
  return { action: 'given', actedAt, isTimeApproximate: false, amount, note: null };
}

export function getDoseFormValues(report: DoseReport, formatter: Formatter): DoseFormValues {
  return {
    action: report.action,
    date: getLocalDate(report.actedAt, formatter.timeZone),
    time: getLocalTime(report.actedAt, formatter.timeZone),
    amount: formatEditableNumber(report.amount, formatter.locale.decimalSeparator),
    note: report.note ?? '',
  };
}

/** Turns the form into a report. A time that was not edited keeps its seconds and its `isTimeApproximate`. */
export function createDoseFormSchema(
  initialReport: DoseReport,
  formatter: Formatter,
  getNowMs: () => number,
): z.ZodType<DoseReport, DoseFormValues> {
  const initialValues = getDoseFormValues(initialReport, formatter);

  return valuesSchema.transform((values, context) => {
    const addIssue = (field: keyof DoseFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const report: DoseReport = {
      ...pick(initialReport, ['actedAt', 'isTimeApproximate', 'amount']),
      action: values.action,
      note: values.note.trim() || null,
    };

    if (values.date !== initialValues.date || values.time !== initialValues.time) {
      report.actedAt = getInstantMs(values.date, values.time, formatter.timeZone);
      report.isTimeApproximate = false;
    }
    if (report.actedAt > getNowMs()) addIssue('time', getFailureMessage('timeInFuture'));

    if (values.action === 'given') {
      const amount = parseNumberText(values.amount, AMOUNT_RULE, formatter.locale.decimalSeparator);
      if ('message' in amount) addIssue('amount', amount.message);
      else report.amount = amount.value;
    }

    if (!noteSchema.safeParse(report.note).success)
      addIssue('note', `Keep the note to ${LIMITS.noteLength} characters.`);
    return report;
  });
}
