import fc from 'fast-check';

import { commitScheduleEdit, getMedication } from '../../../dev/testing/doseFixtures';
import { buildDoseTimes, buildHouseholdData, buildMedication } from '../../../dev/testing/fixtures';
import type { HouseholdData } from '../householdData';
import { getCurrentSchedule } from '../medications/medication';
import type { Schedule } from '../medications/schedule';
import { addDays, listDates } from '../time';
import { listSlots } from './slots';

const RUN_OPTIONS = { seed: 20270314, numRuns: 300 };
const TIME_ZONES = ['America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kolkata'];
/** The day before a daylight-saving transition in one of `TIME_ZONES`. */
const TRANSITION_EVES = [
  '2027-03-13',
  '2027-03-27',
  '2027-04-03',
  '2027-09-04',
  '2027-10-02',
  '2027-10-30',
  '2027-11-06',
];

const timeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`);
const timesArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 6 });
const ruleArbitrary: fc.Arbitrary<Partial<Omit<Schedule, 'times'>>> = fc.oneof(
  fc.constant({ repeat: 'daily' as const }),
  fc.record({ repeat: fc.constant('everyN' as const), everyN: fc.integer({ min: 2, max: 4 }) }),
  fc.record({
    repeat: fc.constant('weekdays' as const),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({
    repeat: fc.constant('monthly' as const),
    everyN: fc.constant(1),
    startDate: fc.constantFrom('2027-01-04', '2027-01-14', '2027-01-31'),
  }),
  timesArbitrary.map((times) => {
    const phase = { doseAmount: 1, unitsPerDose: 1, times: buildDoseTimes(...times), everyN: 2, weekdays: null };
    const phases = [
      { ...phase, repeat: 'daily' as const, lengthDays: 72 },
      { ...phase, repeat: 'everyN' as const, lengthDays: 365 },
    ];
    return { repeat: 'taper' as const, phases };
  }),
);
const patchArbitrary = fc.oneof(
  ruleArbitrary,
  fc.record({ times: timesArbitrary }),
  fc.record({ doseAmount: fc.integer({ min: 1, max: 9 }) }),
  fc.record({ active: fc.boolean() }),
);

/** A medication with up to 6 edits in the 3 days around a transition. */
const historyArbitrary = fc
  .record({
    firstDate: fc.constantFrom(...TRANSITION_EVES),
    rule: ruleArbitrary,
    times: timesArbitrary,
    edits: fc.array(fc.record({ dayOffset: fc.nat(2), time: timeArbitrary, patch: patchArbitrary }), { maxLength: 6 }),
  })
  .map(({ firstDate, rule, times, edits }) => {
    const medication = buildMedication({}, { ...rule, times: buildDoseTimes(...times) });
    const data = edits
      .map(({ dayOffset, time, patch }) => ({ dateAndTime: `${addDays(firstDate, dayOffset)} ${time}`, patch }))
      .sort((first, second) => first.dateAndTime.localeCompare(second.dateAndTime))
      .reduce(
        (current, { dateAndTime, patch }) => commitScheduleEdit(current, dateAndTime, patch),
        buildHouseholdData({ medications: [medication] }),
      );
    return { data, lastEditDate: addDays(firstDate, 2) };
  });
const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);

function listSlotsAround(data: HouseholdData, date: string, timeZone: string) {
  const dates = listDates({ startDate: addDays(date, -4), endDate: addDays(date, 2) });
  return dates.flatMap((slotDate) => listSlots(getMedication(data), slotDate, timeZone));
}

it('gives every slot a unique id', () => {
  fc.assert(
    fc.property(historyArbitrary, timeZoneArbitrary, ({ data, lastEditDate }, timeZone) => {
      const slotIds = listSlotsAround(data, lastEditDate, timeZone).map(({ slotId }) => slotId);

      expect(new Set(slotIds).size).toBe(slotIds.length);
    }),
    RUN_OPTIONS,
  );
});

it('derives the same slot ids in every zone', () => {
  fc.assert(
    fc.property(historyArbitrary, timeZoneArbitrary, ({ data, lastEditDate }, timeZone) => {
      const listSlotIds = (zone: string) =>
        listSlotsAround(data, lastEditDate, zone)
          .map(({ slotId }) => slotId)
          .sort();

      expect(listSlotIds(timeZone)).toEqual(listSlotIds('UTC'));
    }),
    RUN_OPTIONS,
  );
});

it('changes no past day with any edit', () => {
  fc.assert(
    fc.property(
      historyArbitrary,
      timeArbitrary,
      patchArbitrary,
      timeZoneArbitrary,
      (history, editTime, patch, timeZone) => {
        const { data, lastEditDate } = history;
        const listPastSlots = (source: HouseholdData) =>
          listSlotsAround(source, lastEditDate, timeZone).filter(({ date }) => date < lastEditDate);

        const editedData = commitScheduleEdit(data, `${lastEditDate} ${editTime}`, patch, `${lastEditDate} 23:59`);

        expect(listPastSlots(editedData)).toEqual(listPastSlots(data));
      },
    ),
    RUN_OPTIONS,
  );
});

it('neither adds nor removes a dose on any day when times move', () => {
  const sixTimesArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 6, maxLength: 6 });

  fc.assert(
    fc.property(
      historyArbitrary,
      timeArbitrary,
      sixTimesArbitrary,
      timeZoneArbitrary,
      (history, editTime, newTimes, timeZone) => {
        const { data, lastEditDate } = history;
        const times = newTimes.slice(0, getCurrentSchedule(getMedication(data)).times.length);
        const listDoseKeys = (source: HouseholdData) =>
          listSlotsAround(source, lastEditDate, timeZone)
            .map(({ date, doseTimeId }) => `${date} ${doseTimeId}`)
            .sort();

        const editedData = commitScheduleEdit(data, `${lastEditDate} ${editTime}`, { times }, `${lastEditDate} 23:59`);

        expect(listDoseKeys(editedData)).toEqual(listDoseKeys(data));
      },
    ),
    RUN_OPTIONS,
  );
});
