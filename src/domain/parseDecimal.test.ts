import { parseDecimal } from './parseDecimal';

it.each([
  ['0.5', 0.5],
  ['.5', 0.5],
  ['0,5', 0.5],
  ['0,125', 0.125],
  ['5.', 5],
  [' 2 ', 2],
  ['\u00a02,25\u00a0', 2.25],
  ['1/2', 0.5],
  ['1 / 4', 0.25],
  ['3/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['1.000', 1],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['１２．５', 12.5],
  ['١٢٫٥', 12.5],
])('reads %j as %d when the decimal separator is a point', (text, value) => {
  expect(parseDecimal(text, '.')).toEqual({ value });
});

it.each([
  ['1,000', 1],
  ['2.5', 2.5],
  ['0.250', 0.25],
])('reads %j as %d when the decimal separator is a comma', (text, value) => {
  expect(parseDecimal(text, ',')).toEqual({ value });
});

it.each([
  ['1,000', '.'],
  ['12,500', '.'],
  ['1.250', ','],
  ['11/2', '.'],
] as const)('reports %j as ambiguous when the decimal separator is %j', (text, decimalSeparator) => {
  expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'ambiguous' });
});

it.each(['abc', '.', '-1', '1e3', '0x10', '1/0', '0/0', '1.2.3', '1..5', '1 2', '2²', '5 mg', '1.5/2', 'Infinity'])(
  'reports %j as invalid',
  (text) => {
    expect(parseDecimal(text, '.')).toEqual({ error: 'invalid' });
  },
);

it('reports blank text as empty', () => {
  expect(parseDecimal('  ', '.')).toEqual({ error: 'empty' });
});
