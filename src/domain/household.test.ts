import { emailSchema, inviteCodeSchema, signInCodeSchema } from './household';

it('ignores case and surrounding spaces in an e-mail address', () => {
  expect(emailSchema.parse('  Ana@Example.COM ')).toBe('ana@example.com');
});

it('rejects an e-mail address that contains a line break', () => {
  expect(emailSchema.safeParse('ana@example.com\nBcc: ben@example.com').success).toBe(false);
});

it.each([' ab2c-d3ef ', 'AB2C D3EF', 'ab2c–d3ef'])('normalizes the invite code %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('AB2CD3EF');
});

it.each(['012 345', '012-345\n', '０１２３４５'])('normalizes the sign-in code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});
