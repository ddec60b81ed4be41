import { describeAge } from './petText';

it.each([
  ['2027-03-07', '1 day'],
  ['2027-02-08', '4 weeks'],
  ['2026-12-08', '3 months'],
  ['2025-03-09', '23 months'],
  ['2025-03-08', '2 years'],
  ['2015-03-09', '11 years'],
])('describes a pet born on %s as %s on 8 March 2027', (birthDate, expectedText) => {
  expect(describeAge(birthDate, '2027-03-08')).toBe(expectedText);
});
