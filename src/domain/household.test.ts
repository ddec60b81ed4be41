import { buildHousehold, buildHouseholdData, parseInstant, TIME_ZONE } from '../../dev/testing/fixtures';
import { emailSchema, getScheduleTimeZone, inviteCodeSchema, signInCodeSchema } from './household';
import { getPlanUsage } from './householdData';

it('ignores case and surrounding spaces in an e-mail address', () => {
  expect(emailSchema.parse('  Ana@Example.COM ')).toBe('ana@example.com');
});

it.each(['o’neil@example.com', 'o’neil＠example.com', "\u202Ao'neil@example.com\u202C"])(
  'normalizes the e-mail address %j',
  (text) => {
    expect(emailSchema.parse(text)).toBe("o'neil@example.com");
  },
);

it('rejects an e-mail address that contains a line break', () => {
  expect(emailSchema.safeParse('ana@example.com\nBcc: ben@example.com').success).toBe(false);
});

it.each([' ab2c-d3ef ', 'AB2C D3EF', 'ab2c–d3ef'])('normalizes the invite code %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('AB2CD3EF');
});

it.each(['012 345', '012-345\n', '０１２３４５', '٠١٢٣٤٥', '\u202A012345\u202C'])(
  'normalizes the sign-in code %j',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('012345');
  },
);

describe("a home zone that the phone's time zone database lacks", () => {
  const household = buildHousehold({ timeZone: 'Mars/Olympus', isTimeZonePinned: true });

  it("is replaced by the phone's zone in the schedule", () => {
    expect(getScheduleTimeZone(household, TIME_ZONE)).toBe(TIME_ZONE);
  });

  it('does not prevent counting the active medications', () => {
    const data = buildHouseholdData({ households: [household] });

    expect(getPlanUsage(data, parseInstant('2027-03-08 12:00')).activeMedicationCount).toBe(1);
  });
});
