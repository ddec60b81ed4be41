import { LOCALE, parseInstant, TIME_ZONE } from '../../../../dev/testing/fixtures';
import { createFormatter } from '../../../domain/format';
import { createDoseFormSchema, createGivenReport, getDoseFormValues, type DoseFormValues } from './doseForm';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const initialReport = {
  ...createGivenReport(1 / 3, parseInstant('2027-03-08 07:02') + 41_000),
  isTimeApproximate: true,
};

function parseForm(edits: Partial<DoseFormValues>) {
  const schema = createDoseFormSchema(initialReport, formatter, () => parseInstant('2027-03-08 21:30'));
  return schema.safeParse({ ...getDoseFormValues(initialReport, formatter), ...edits });
}

it('keeps the exact time and amount when only a note is added', () => {
  expect(parseForm({ note: ' Spat half out ' }).data).toEqual({ ...initialReport, note: 'Spat half out' });
});

it('treats an edited time as exact', () => {
  expect(parseForm({ time: '15:05' }).data).toMatchObject({
    actedAt: Date.parse('2027-03-08T20:05:00Z'),
    isTimeApproximate: false,
  });
});

it('reads an amount with a decimal comma', () => {
  expect(parseForm({ amount: ' 0,5 ' }).data?.amount).toBe(0.5);
});

it('ignores the hidden amount of a skipped dose', () => {
  expect(parseForm({ action: 'skipped', amount: 'none' }).data).toMatchObject({ action: 'skipped', amount: 1 / 3 });
});

it.each([
  ['time', { time: '21:31' }],
  ['amount', { amount: '0' }],
  ['amount', { amount: '1,000' }],
  ['note', { note: 'x'.repeat(501) }],
])('reports an invalid %s on its own field', (field, edits) => {
  expect(parseForm(edits).error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
