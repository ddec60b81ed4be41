import type { DecimalError, DecimalSeparator } from '../../domain/parseDecimal';

export function getDecimalErrorMessage(error: DecimalError, decimalSeparator: DecimalSeparator): string {
  switch (error) {
    case 'empty':
      return 'Enter a number.';
    case 'invalid':
      return `Enter a number, such as 2, 0${decimalSeparator}5 or 1/2.`;
    case 'ambiguous':
      return `That could be read two ways. Write it like 1500, 1${decimalSeparator}5 or 1 1/2.`;
  }
}
