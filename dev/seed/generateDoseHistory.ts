import { partition } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { createAsNeededSlot } from '../../src/domain/doses/asNeeded';
import type { DoseEntry, DoseSlot } from '../../src/domain/doses/doseEntry';
import { listSlots } from '../../src/domain/doses/slots';
import { LIMITS } from '../../src/domain/fields';
import { type HouseholdData, listMedications, listMembers, mergeDocuments } from '../../src/domain/householdData';
import { getCurrentSchedule, type Medication } from '../../src/domain/medications/medication';
import { DAY_MS, getInstantMs, getLocalDate, listDates, type LocalDate, MINUTE_MS } from '../../src/domain/time';
import { buildChange, buildLogDraft, commitChange } from '../testing/fixtures';
import type { Random } from './random';

/** A slot stays due for this long, so that Today has something to log. */
const MAX_LOG_DELAY_MINUTES = 25;
/** Recent doses are all given once, so that Today opens without a warning. */
const REGULAR_PERIOD_MS = 2 * DAY_MS;
const PERCENT_CHANCES = { missed: 1.5, skipped: 1.5, loggedTwice: 0.6, asNeeded: 8 };
const SKIP_NOTES = ['Would not eat', 'At the vet', 'Vomited earlier', null];

interface SeedLog {
  draft: ReturnType<typeof buildLogDraft>;
  userId: string;
}

function drawLogs(slot: DoseSlot, userIds: string[], nowMs: number, random: Random): SeedLog[] {
  if (slot.scheduledAt + MAX_LOG_DELAY_MINUTES * MINUTE_MS > nowMs) return [];
  const userId = random.pickItem(userIds);
  const actedAt = slot.scheduledAt + random.getInteger(-5, MAX_LOG_DELAY_MINUTES) * MINUTE_MS;
  const givenLog = { draft: buildLogDraft(slot, { actedAt }), userId };
  if (slot.isAsNeeded || nowMs - slot.scheduledAt < REGULAR_PERIOD_MS) return [givenLog];

  if (random.isDrawn(PERCENT_CHANCES.missed)) return [];
  if (random.isDrawn(PERCENT_CHANCES.skipped)) {
    return [{ draft: buildLogDraft(slot, { actedAt, action: 'skipped', note: random.pickItem(SKIP_NOTES) }), userId }];
  }
  const otherUserId = userIds.find((candidate) => candidate !== userId);
  if (!otherUserId || !random.isDrawn(PERCENT_CHANCES.loggedTwice)) return [givenLog];
  const secondDraft = buildLogDraft(slot, { actedAt: actedAt + 18 * MINUTE_MS });
  return [
    givenLog,
    { draft: { ...secondDraft, answer: random.pickItem(['givenToo', 'sameDose']) }, userId: otherUserId },
  ];
}

function drawSlots(medication: Medication, date: LocalDate, timeZone: string, random: Random): readonly DoseSlot[] {
  const isAsNeeded = getCurrentSchedule(medication).repeat === 'asNeeded';
  if (!isAsNeeded) return listSlots(medication, date, timeZone);
  if (!random.isDrawn(PERCENT_CHANCES.asNeeded)) return [];
  return [createAsNeededSlot(medication, 'seed', getInstantMs(date, '14:10', timeZone), timeZone)];
}

/**
 * Logs the doses from the household's creation until shortly before `nowMs`, through the production reducer.
 * Each medication keeps its `stockCount`, which stands for the stock after these logs and any refills.
 */
export function addDoseHistory(data: HouseholdData, nowMs: number, random: Random): HouseholdData {
  const { timeZone, createdAt } = data.household;
  const userIds = listMembers(data).map(({ userId }) => userId);
  const medications = listMedications(data);
  const fullyStockedData: HouseholdData = {
    ...data,
    medications: mapValues(data.medications, (medication) => ({
      ...medication,
      stockCount: medication.stockCount === null ? null : LIMITS.quantity,
    })),
  };

  function generateEntries(slot: DoseSlot): DoseEntry[] {
    const loggedData = drawLogs(slot, userIds, nowMs, random).reduce((currentData, { draft, userId }) => {
      const changeId = `seed-${random.getInteger(0, Number.MAX_SAFE_INTEGER)}`;
      return commitChange(currentData, buildChange(draft, draft.actedAt, changeId), userId);
    }, fullyStockedData);
    return loggedData.doseEntriesByDate[slot.date] ?? [];
  }

  const entries = listDates({ startDate: getLocalDate(createdAt, timeZone), endDate: getLocalDate(nowMs, timeZone) })
    .flatMap((date) => medications.flatMap((medication) => drawSlots(medication, date, timeZone, random)))
    .flatMap(generateEntries);
  const [doseLogs, doseConflicts] = partition(entries, ({ kind }) => kind === 'log');
  return mergeDocuments(data, { doseLogs, doseConflicts });
}
