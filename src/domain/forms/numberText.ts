import { range } from 'es-toolkit/math/range';

import { LIMITS } from '../fields';
import { type DecimalSeparator, parseDecimal } from '../parseDecimal';

export interface NumberRule {
  min: number;
  max: number;
  isInteger?: boolean;
  /** The message for a blank field. */
  emptyMessage: string;
  /** Replaces the generic message for a number outside the range. */
  rangeMessage?: string;
}

export type NumberResult = { value: number } | { message: string };

export const AMOUNT_RULE: NumberRule = { min: 0.001, max: LIMITS.quantity, emptyMessage: 'Enter an amount.' };

const MAX_DENOMINATOR = 16;

/** Returns text that `parseDecimal` reads back as exactly `value`: `0.5`, `1/3` or `1 2/3`. Null is a blank field. */
export function formatEditableNumber(value: number | null, decimalSeparator: DecimalSeparator): string {
  if (value === null) return '';
  const decimalText = String(value).replace('.', decimalSeparator);
  if (Number(value.toFixed(4)) === value) return decimalText;

  const whole = Math.floor(value);
  const getNumerator = (denominator: number): number => Math.round((value - whole) * denominator);
  const denominator = range(2, MAX_DENOMINATOR + 1).find(
    (candidate) => whole + getNumerator(candidate) / candidate === value,
  );
  if (denominator === undefined) return decimalText;
  return `${whole > 0 ? `${whole} ` : ''}${getNumerator(denominator)}/${denominator}`;
}

/** Parses a typed number and checks it against `rule`. The message is for the user. */
export function parseNumberText(text: string, rule: NumberRule, decimalSeparator: DecimalSeparator): NumberResult {
  const formatNumber = (value: number): string => formatEditableNumber(value, decimalSeparator);
  const rangeText = `from ${formatNumber(rule.min)} to ${formatNumber(rule.max)}`;
  const rangeMessage = rule.rangeMessage ?? `Enter a ${rule.isInteger ? 'whole ' : ''}number ${rangeText}.`;
  const result = parseDecimal(text, decimalSeparator);

  if ('value' in result) {
    const { value } = result;
    if (value === 0 && rule.min > 0 && !rule.isInteger && !rule.rangeMessage)
      return { message: 'Enter a number above 0.' };
    const isAllowed = value >= rule.min && value <= rule.max && (!rule.isInteger || Number.isInteger(value));
    return isAllowed ? result : { message: rangeMessage };
  }
  if (result.error === 'empty') return { message: rule.emptyMessage };
  if (result.error === 'ambiguous') {
    const exampleText = /[/⁄]/.test(text) ? `1 1/2 or ${formatNumber(1.5)}` : `1000 or ${formatNumber(1.5)}`;
    return { message: `“${text.trim()}” can be read in two ways. Write it like ${exampleText}.` };
  }
  return { message: rule.isInteger ? rangeMessage : `Enter just a number, like 2, ${formatNumber(0.5)} or 1/2.` };
}
