import { commitDraft, commitLog, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildHouseholdData,
  buildLogDraft,
  LOCALE,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import type { HouseholdData } from '../householdData';
import { listDuplicateAlerts } from './alerts';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const dose = getDose(buildHouseholdData(), '2027-03-08 07:00');
const givenData = commitLog(buildHouseholdData(), dose, '2027-03-08 07:02');
const loggedTwiceData = commitLog(givenData, dose, '2027-03-08 07:20', MEMBER_ID);

function listAlerts(data: HouseholdData, userId: string, dateAndTime = '2027-03-08 08:00') {
  return listDuplicateAlerts({ data, formatter, deviceTimeZone: TIME_ZONE }, userId, parseInstant(dateAndTime));
}

function commitGivenToo(data: HouseholdData) {
  return commitDraft(data, { ...buildLogDraft(dose), answer: 'givenToo' }, '2027-03-08 07:20', MEMBER_ID);
}

it('tells both authors of a dose that was logged twice, and nobody else', () => {
  expect(listAlerts(loggedTwiceData, OWNER_ID)).toMatchObject([
    { title: 'Logged twice: Miso · Insulin', body: 'Given by Ana at 07:02. Given by Ben at 07:20.' },
  ]);
  expect(listAlerts(loggedTwiceData, MEMBER_ID)).toMatchObject([{ title: 'Already given by Ana at 07:02' }]);
  expect(listAlerts(loggedTwiceData, 'user-cleo')).toEqual([]);
});

it('tells only the first author when the second chose "I gave it too"', () => {
  const data = commitGivenToo(givenData);

  expect(listAlerts(data, OWNER_ID)).toHaveLength(1);
  expect(listAlerts(data, MEMBER_ID)).toEqual([]);
});

it('tells nobody of a Given after a Skip, until that Skip is corrected to Given', () => {
  const data = commitGivenToo(
    commitLog(buildHouseholdData(), dose, '2027-03-08 07:02', OWNER_ID, { action: 'skipped' }),
  );
  const logId = getDose(data, '2027-03-08 07:00').entries[0]?.logId ?? '';

  const correctedData = commitDraft(data, { ...buildLogDraft(dose), type: 'correctDose', logId }, '2027-03-08 07:30');

  expect([OWNER_ID, MEMBER_ID].map((userId) => listAlerts(data, userId).length)).toEqual([0, 0]);
  expect([OWNER_ID, MEMBER_ID].map((userId) => listAlerts(correctedData, userId).length)).toEqual([1, 1]);
});

it('does not announce an old double dose', () => {
  expect(listAlerts(loggedTwiceData, OWNER_ID, '2027-03-12 08:00')).toEqual([]);
});
