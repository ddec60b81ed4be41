import { commitDraft, commitLog, commitScheduleEdit, getDose, getMedication } from '../../../dev/testing/doseFixtures';
import {
  buildChange,
  buildHousehold,
  buildHouseholdData,
  buildLogDraft,
  buildMedication,
  commitChange,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { getDoseStatus, listDoseEntries, listDosesOnDate } from '../doses/dose';
import { type ConflictAnswer, type DoseReport, listDuplicateEntries } from '../doses/doseEntry';
import { type HouseholdData, mergeDocuments } from '../householdData';
import { applyChange, applyPendingChanges } from './applyChange';
import type { ChangeDraft } from './change';

const NOON = '2027-03-08 12:00';

function buildData(stockCount = 10, doseAmount = 1) {
  return buildHouseholdData({ medications: [buildMedication({ stockCount }, { doseAmount })] });
}

const getMorningDose = (data: HouseholdData) => getDose(data, '2027-03-08 07:00');
const getMorningStatus = (data: HouseholdData) => getDoseStatus(getMorningDose(data), parseInstant('2027-03-08 08:00'));
const getStock = (data: HouseholdData) => getMedication(data).stockCount;
const listAuthors = (data: HouseholdData) => getMorningDose(data).entries.map(({ byUserId }) => byUserId);
const getEntry = (data: HouseholdData, userId: string) =>
  getMorningDose(data).entries.find(({ byUserId }) => byUserId === userId)!;

function logMorningDose(data: HouseholdData, userId: string, report: Partial<DoseReport> = {}) {
  return commitLog(data, getMorningDose(data), '2027-03-08 07:05', userId, report);
}

function undoMorningDose(data: HouseholdData, userId: string) {
  return commitDraft(data, { ...getEntry(data, userId), type: 'undoDose' }, NOON, userId);
}

function correctMorningDose(data: HouseholdData, userId: string, report: Partial<DoseReport>) {
  return commitDraft(data, { ...getEntry(data, userId), ...report, type: 'correctDose' }, NOON, userId);
}

function answerConflict(data: HouseholdData, userId: string, answer: ConflictAnswer) {
  return commitDraft(data, { ...getEntry(data, userId), type: 'answerConflict', answer }, NOON, userId);
}

describe('logging', () => {
  it('deducts unitsPerDose for Given', () => {
    expect(getStock(logMorningDose(buildData(30, 1.5), OWNER_ID))).toBe(28.5);
  });

  it('deducts nothing for Skip', () => {
    expect(getStock(logMorningDose(buildData(), OWNER_ID, { action: 'skipped' }))).toBe(10);
  });

  it('deducts only the amount given', () => {
    const data = logMorningDose(buildData(1000, 100), OWNER_ID, { amount: 60 });

    expect(getEntry(data, OWNER_ID)).toMatchObject({ amount: 60, doseAmount: 100 });
    expect(getStock(data)).toBe(940);
  });

  it('keeps the real time of a dose that is entered late', () => {
    const actedAt = parseInstant('2027-03-08 07:05');

    const data = commitLog(buildData(), getMorningDose(buildData()), '2027-03-08 21:30', OWNER_ID, { actedAt });

    expect(getEntry(data, OWNER_ID).actedAt).toBe(actedAt);
    expect(getDoseStatus(getMorningDose(data), parseInstant('2027-03-08 21:30'))).toBe('given');
  });

  it('refuses a time in the future', () => {
    const change = buildChange(buildLogDraft(getMorningDose(buildData())), parseInstant('2027-03-08 06:00'));

    expect(applyChange(buildData(), change, OWNER_ID, change.createdAt)).toEqual({
      status: 'refused',
      reason: 'timeInFuture',
    });
  });

  it("refuses a slotId that is not the medication's", () => {
    const slot = { ...getMorningDose(buildData()), slotId: 'medication-2_20270308_0700' };
    const change = buildChange(buildLogDraft(slot), parseInstant(NOON));

    expect(applyChange(buildData(), change, OWNER_ID, change.createdAt)).toEqual({
      status: 'refused',
      reason: 'invalidRequest',
    });
  });

  it('accepts a log over a plan limit and with no stock', () => {
    const data = mergeDocuments(buildData(0), { households: [buildHousehold({ tier: 'free' })] });

    expect(getMorningStatus(logMorningDose(data, MEMBER_ID))).toBe('given');
  });

  it('keeps a log that arrives after its medication was deleted', () => {
    const deletedData = commitDraft(buildData(), { type: 'deleteMedication', medicationId: 'medication-1' }, NOON);

    expect(getMorningStatus(commitLog(deletedData, getMorningDose(buildData()), NOON))).toBe('given');
  });

  it('keeps both logs when an edit gives two different doses the same slotId', () => {
    const movedData = commitScheduleEdit(logMorningDose(buildData(), OWNER_ID), '2027-03-08 07:10', {
      times: ['08:00', '19:00'],
    });
    const editedData = commitScheduleEdit(movedData, '2027-03-08 07:20', { times: ['07:00', '08:00', '19:00'] });
    const addedDose = listDosesOnDate(editedData, '2027-03-08', TIME_ZONE).find(({ entries }) => entries.length === 0)!;

    const data = commitLog(editedData, addedDose, NOON);

    expect(listDosesOnDate(data, '2027-03-08', TIME_ZONE).map(({ entries }) => entries.length)).toEqual([1, 1, 0]);
  });
});

describe('conflicts', () => {
  const twiceLoggedData = logMorningDose(logMorningDose(buildData(), MEMBER_ID), OWNER_ID);

  it('returns the stored log to the later writer', () => {
    const data = logMorningDose(buildData(), MEMBER_ID);
    const change = buildChange(buildLogDraft(getMorningDose(data)), parseInstant(NOON));

    expect(applyChange(data, change, OWNER_ID, change.createdAt)).toMatchObject({
      status: 'conflict',
      storedLog: { byUserId: MEMBER_ID },
    });
  });

  it('returns the Given, not the Skip before it, to a third writer', () => {
    const data = logMorningDose(logMorningDose(buildData(), OWNER_ID, { action: 'skipped' }), MEMBER_ID);
    const change = buildChange(buildLogDraft(getMorningDose(data)), parseInstant(NOON));

    expect(applyChange(data, change, OWNER_ID, change.createdAt)).toMatchObject({
      status: 'conflict',
      storedLog: { action: 'given', byUserId: MEMBER_ID },
    });
  });

  it('keeps a losing Given as a duplicate, without deducting stock', () => {
    expect(listDuplicateEntries(getMorningDose(twiceLoggedData).entries)).toMatchObject([{ byUserId: OWNER_ID }]);
    expect(getStock(twiceLoggedData)).toBe(9);
  });

  it('stores no losing Skip', () => {
    expect(
      listAuthors(logMorningDose(logMorningDose(buildData(), MEMBER_ID), OWNER_ID, { action: 'skipped' })),
    ).toEqual([MEMBER_ID]);
  });

  it('clears the duplicate on the answer sameDose', () => {
    expect(listDuplicateEntries(getMorningDose(answerConflict(twiceLoggedData, OWNER_ID, 'sameDose')).entries)).toEqual(
      [],
    );
  });

  it('deducts a second dose on the answer givenToo', () => {
    expect(getStock(answerConflict(twiceLoggedData, OWNER_ID, 'givenToo'))).toBe(8);
  });

  it('counts a Given after a Skip as one given dose', () => {
    const data = logMorningDose(logMorningDose(buildData(), OWNER_ID, { action: 'skipped' }), MEMBER_ID);

    expect(listAuthors(data)).toEqual([OWNER_ID, MEMBER_ID]);
    expect(getMorningStatus(data)).toBe('given');
    expect(getStock(data)).toBe(9);
  });

  it('asks again when a Skip that another member gave is corrected to Given', () => {
    const skippedData = logMorningDose(buildData(), OWNER_ID, { action: 'skipped' });
    const givenData = commitDraft(
      skippedData,
      { ...buildLogDraft(getMorningDose(skippedData)), answer: 'givenAfterSkip' },
      NOON,
      MEMBER_ID,
    );

    const data = correctMorningDose(givenData, OWNER_ID, { action: 'given' });

    expect(getEntry(data, MEMBER_ID).answer).toBeNull();
    expect(getStock(data)).toBe(9);
  });

  it('does not take a Given after a Skip as a second dose when that Skip was corrected first', () => {
    const givenData = logMorningDose(buildData(), OWNER_ID);
    const draft = { ...buildLogDraft(getMorningDose(givenData)), answer: 'givenAfterSkip' as const };
    const change = buildChange(draft, parseInstant(NOON));

    const data = commitChange(givenData, change, MEMBER_ID);

    expect(applyChange(givenData, change, MEMBER_ID, change.createdAt).status).toBe('conflict');
    expect(getEntry(data, MEMBER_ID).answer).toBeNull();
    expect(getStock(data)).toBe(9);
  });

  it('treats logs under the old and the new time as one dose', () => {
    const oldSlot = getMorningDose(buildData());
    const movedData = commitScheduleEdit(buildData(), '2027-03-08 06:30', { times: ['08:00', '19:00'] });
    const loggedData = commitLog(movedData, getDose(movedData, '2027-03-08 08:00'), '2027-03-08 08:00');

    const data = commitLog(loggedData, oldSlot, NOON, MEMBER_ID);

    expect(listDosesOnDate(data, '2027-03-08', TIME_ZONE).map(({ entries }) => entries.length)).toEqual([2, 0]);
  });
});

describe('undo and corrections', () => {
  it('reopens the dose and restores the stock', () => {
    const data = undoMorningDose(logMorningDose(buildData(30, 1.5), MEMBER_ID), MEMBER_ID);

    expect(getMorningStatus(data)).toBe('due');
    expect(getStock(data)).toBe(30);
  });

  it('restores only the stock that was actually deducted', () => {
    const data = logMorningDose(buildData(0.5, 1.5), OWNER_ID);

    expect(getStock(data)).toBe(0);
    expect(getStock(undoMorningDose(data, OWNER_ID))).toBe(0.5);
  });

  it('promotes the next entry when the winning log is undone', () => {
    const data = undoMorningDose(logMorningDose(logMorningDose(buildData(), OWNER_ID), MEMBER_ID), OWNER_ID);

    expect(getMorningDose(data).entries).toMatchObject([{ kind: 'log', byUserId: MEMBER_ID, stockDeducted: 1 }]);
    expect(getStock(data)).toBe(9);
  });

  it('accepts a new log over a tombstone with a higher version', () => {
    const entry = getEntry(logMorningDose(buildData(), OWNER_ID), OWNER_ID);
    const undoneData = mergeDocuments(buildData(), { doseLogs: [{ ...entry, version: 7, deletedAt: 1 }] });

    expect(listAuthors(logMorningDose(undoneData, MEMBER_ID))).toEqual([MEMBER_ID]);
  });

  it('adjusts the stock to a corrected amount', () => {
    expect(getStock(correctMorningDose(logMorningDose(buildData(1000, 100), OWNER_ID), OWNER_ID, { amount: 60 }))).toBe(
      940,
    );
  });

  it.each([
    [1, 30],
    [2.5, 29.5],
  ])('deducts only the increase from a later refill when a dose of 2 is corrected to %d', (amount, expectedStock) => {
    const refill = { type: 'refillMedication', medicationId: 'medication-1', quantity: 30 } as const;
    const refilledData = commitDraft(logMorningDose(buildData(0, 2), OWNER_ID), refill, NOON);

    expect(getStock(correctMorningDose(refilledData, OWNER_ID, { amount }))).toBe(expectedStock);
  });

  it('restores the stock when Given is corrected to Skip', () => {
    expect(getStock(correctMorningDose(logMorningDose(buildData(), OWNER_ID), OWNER_ID, { action: 'skipped' }))).toBe(
      10,
    );
  });

  it('keeps a Given whose original Skip lost to another log', () => {
    const offlineEntry = getEntry(logMorningDose(buildData(), OWNER_ID, { action: 'skipped' }), OWNER_ID);
    const serverData = logMorningDose(buildData(), MEMBER_ID);

    const data = commitDraft(serverData, { ...offlineEntry, type: 'correctDose', action: 'given' }, NOON);

    expect(listAuthors(data)).toEqual([MEMBER_ID, OWNER_ID]);
  });

  it.each(['undoDose', 'correctDose', 'answerConflict'] as const)(
    "refuses the owner's %s on a member's log",
    (type) => {
      const data = logMorningDose(buildData(), MEMBER_ID);
      const draft = { ...getEntry(data, MEMBER_ID), type, answer: 'sameDose' } as ChangeDraft;
      const change = buildChange(draft, parseInstant(NOON));

      expect(applyChange(data, change, OWNER_ID, change.createdAt)).toEqual({ status: 'refused', reason: 'notAuthor' });
    },
  );
});

describe('a pending log that the server has already applied', () => {
  const change = buildChange(buildLogDraft(getMorningDose(buildData())), parseInstant(NOON));
  const serverData = commitChange(buildData(), change);

  it('does not conflict with itself', () => {
    expect(
      listDoseEntries(applyPendingChanges(serverData, [change], OWNER_ID), getMorningDose(serverData)),
    ).toHaveLength(1);
  });

  it('deducts stock once when the medication arrives before the log', () => {
    const partlySyncedData = mergeDocuments(buildData(), { medications: [getMedication(serverData)] });

    expect(getStock(applyPendingChanges(partlySyncedData, [change], OWNER_ID))).toBe(9);
  });
});
