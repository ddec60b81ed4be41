import { readTypedCode } from './readTypedCode';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deletion', '123', '12', '12'],
  ['a paste with a space', '', ' 654 321 ', '654321'],
  ['a paste with words', '', 'Your code is 654-321.', '654321'],
  ['a paste after typed digits', '12', '12654321', '654321'],
  ['a digit typed after a full code', '123456', '1234567', '7'],
  ['full-width digits', '', '６５４３２１', '654321'],
  ['Arabic-Indic digits', '', '٦٥٤٣٢١', '654321'],
  ['a letter', '12', '12a', '12'],
])('reads %s', (_, previousCode, text, expectedCode) => {
  expect(readTypedCode(previousCode, text)).toBe(expectedCode);
});
