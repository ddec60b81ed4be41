import { pick } from 'es-toolkit/object';
import { z } from 'zod';

import { doseActionSchema, type DoseReport } from '../../../domain/doses/doseEntry';
import { amountSchema, LIMITS, noteSchema } from '../../../domain/fields';
import type { Formatter } from '../../../domain/format';
import { parseDecimal } from '../../../domain/parseDecimal';
import { getInstantMs, getLocalDate, getLocalTime } from '../../../domain/time';
import { getDecimalErrorMessage, getFailureMessage } from '../../text';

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
    amount: formatter.formatNumber(report.amount),
    note: report.note ?? '',
  };
}

/**
 * Turns the form into a report. The fields show rounded values, so one that was not edited keeps the exact value of
 * `initialReport`: adding a note does not turn 1/3 of a tablet into 0.3333.
 */
export function createDoseFormSchema(
  initialReport: DoseReport,
  formatter: Formatter,
  getNowMs: () => number,
): z.ZodType<DoseReport, DoseFormValues> {
  const initialValues = getDoseFormValues(initialReport, formatter);
  const { decimalSeparator } = formatter.locale;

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

    if (values.action === 'given' && values.amount !== initialValues.amount) {
      const amount = parseDecimal(values.amount, decimalSeparator);
      if ('error' in amount) addIssue('amount', getDecimalErrorMessage(amount.error, decimalSeparator));
      else if (amountSchema.safeParse(amount.value).success) report.amount = amount.value;
      else addIssue('amount', `Enter an amount above 0 and up to ${LIMITS.quantity}.`);
    }

    if (!noteSchema.safeParse(report.note).success)
      addIssue('note', `Keep the note to ${LIMITS.noteLength} characters.`);
    return report;
  });
}
