import { normalizeTypedText } from './typedText';

export type DecimalSeparator = '.' | ',';
export type DecimalError = 'empty' | 'invalid' | 'ambiguous';
export type DecimalResult = { value: number } | { error: DecimalError };

const FRACTION = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
const SINGLE_SEPARATOR = /^(\d*)([.,]?)(\d*)$/;
const ONE_THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_DIGITS = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Rewrites `1½` as `1 1/2`. A superscript becomes invalid, because `1²` would otherwise read as 12. */
function normalizeNumberText(text: string): string {
  return normalizeTypedText(text.replace(/[¼-¾⅐-⅞]/g, ' $&').replace(/[²³¹⁰-₉]/g, '?'))
    .replace('٫', '.')
    .replace('⁄', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseFraction([, wholeText, numeratorText, denominatorText]: RegExpExecArray): DecimalResult {
  const fraction = Number(numeratorText) / Number(denominatorText);
  if (!Number.isFinite(fraction)) return { error: 'invalid' };
  // `11/2` is more likely a mistyped `1 1/2` than 5.5.
  if (fraction > 1 && (wholeText !== undefined || Number(numeratorText) > 10)) return { error: 'ambiguous' };
  return { value: Number(wholeText ?? 0) + fraction };
}

/**
 * Parses a non-negative number as people type it: `0.5`, `.5`, `0,5`, `1/2`, `½`, `1 1/2` or `1,000.5`.
 * A separator other than `decimalSeparator` that could mark thousands (`1,000` with `.`) is `ambiguous`.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): DecimalResult {
  const numberText = normalizeNumberText(text);
  if (numberText === '') return { error: 'empty' };

  const fractionMatch = FRACTION.exec(numberText);
  if (fractionMatch) return parseFraction(fractionMatch);

  const [, integerDigits, separator, decimalDigits] = SINGLE_SEPARATOR.exec(numberText) ?? [];
  if (integerDigits || decimalDigits) {
    if (separator !== decimalSeparator && ONE_THOUSANDS_GROUP.test(numberText)) return { error: 'ambiguous' };
    const value = Number(`${integerDigits}.${decimalDigits}`);
    return Number.isFinite(value) ? { value } : { error: 'invalid' };
  }

  const [, groupedDigits, groupSeparator, groupedDecimalDigits = ''] = GROUPED_DIGITS.exec(numberText) ?? [];
  if (!groupedDigits) return { error: 'invalid' };
  if (groupSeparator === decimalSeparator && !groupedDecimalDigits) return { error: 'invalid' };
  return { value: Number(`${groupedDigits.replace(/\D/g, '')}.${groupedDecimalDigits}`) };
}
