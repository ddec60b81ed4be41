import { buildDoseTimes } from '../../../dev/testing/fixtures';
import { assignDoseTimeIds } from './doseTimes';

it.each([
  ['an unchanged time', ['07:00', '19:00'], ['19:00', '23:00'], ['t1900', 't0700']],
  ['times that shift together', ['07:00', '09:00'], ['10:00', '12:00'], ['t0700', 't0900']],
  ['a time that moves across midnight', ['11:00', '23:00'], ['00:00', '12:00'], ['t2300', 't1100']],
  ['the nearer time when one is removed', ['07:00', '19:00'], ['18:00'], ['t1900']],
  ['the nearer time when one is added', ['19:00'], ['08:00', '20:00'], ['t0800', 't1900']],
])('keeps the id of %s', (_, previousTimes, times, expectedIds) => {
  expect(assignDoseTimeIds(buildDoseTimes(...previousTimes), times).map(({ doseTimeId }) => doseTimeId)).toEqual(
    expectedIds,
  );
});
