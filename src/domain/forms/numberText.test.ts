import { AMOUNT_RULE, formatEditableNumber, parseNumberText } from './numberText';

describe('parseNumberText', () => {
  it.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter a number above 0.'],
    ['-1', 'Enter just a number, like 2, 0.5 or 1/2.'],
    ['2 tablets', 'Enter just a number, like 2, 0.5 or 1/2.'],
    ['100001', 'Enter a number from 0.001 to 100000.'],
    ['1,000', '“1,000” can be read in two ways. Write it like 1000 or 1.5.'],
    ['11/2', '“11/2” can be read in two ways. Write it like 1 1/2 or 1.5.'],
  ])('explains why %j is not an amount', (text, message) => {
    expect(parseNumberText(text, AMOUNT_RULE, '.')).toEqual({ message });
  });

  it('writes its examples with the decimal comma of the phone', () => {
    expect(parseNumberText('half', AMOUNT_RULE, ',')).toEqual({ message: 'Enter just a number, like 2, 0,5 or 1/2.' });
  });

  it('refuses a fraction for an integer rule', () => {
    const rule = { min: 1, max: 365, isInteger: true, emptyMessage: 'Enter the number of days.' };

    expect(parseNumberText('2.5', rule, '.')).toEqual({ message: 'Enter a whole number from 1 to 365.' });
  });
});

describe('formatEditableNumber', () => {
  it.each([
    [0.5, '0,5'],
    [1.125, '1,125'],
    [1 / 3, '1/3'],
    [1 + 2 / 3, '1 2/3'],
    [0.123456, '0,123456'],
  ])('writes %d as %s, which parses to the same number', (value, text) => {
    expect(formatEditableNumber(value, ',')).toBe(text);
    expect(parseNumberText(text, AMOUNT_RULE, ',')).toEqual({ value });
  });
});
