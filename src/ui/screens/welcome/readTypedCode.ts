import { SIGN_IN_CODE_LENGTH } from '../../../domain/household';
import { normalizeTypedText } from '../../../domain/typedText';

/**
 * Returns the code that the boxes show after an edit changes the input from `previousCode` to `text`. Digits that do
 * not fit start a new code, so pasting `654 321` after `12` gives `654321`, and typing `7` after `123456` gives `7`.
 */
export function readTypedCode(previousCode: string, text: string): string {
  const digits = normalizeTypedText(text).replace(/\D/g, '');
  const isOverflow = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  return (isOverflow ? digits.slice(previousCode.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
}
