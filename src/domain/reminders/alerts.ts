import { getDoseSlot, listDoseEntries } from '../doses/dose';
import { type DoseEntry, type DoseSlot, listDuplicateEntries, listGivenEntries } from '../doses/doseEntry';
import { describeConflict, describeEntry } from '../doses/doseText';
import { isLive } from '../fields';
import { listMedications } from '../householdData';
import { getCurrentSchedule, getMedicationStatus } from '../medications/medication';
import { formatStock } from '../medications/supplyText';
import { getPlan } from '../plans';
import { DAY_MS, getLocalDate } from '../time';
import type { LocalNotification } from './notification';
import { describeMedication, type TextContext } from './reminderText';

/** An older double dose is left to its banner, so that a new installation does not announce the whole history. */
const DUPLICATE_ALERT_MAX_AGE_MS = 3 * DAY_MS;

/** The id contains `refillAlertCount`, so each crossing of the threshold is a different alert. */
export function listRefillAlerts({ data, formatter }: TextContext, nowMs: number): LocalNotification[] {
  if (!getPlan(data.household, nowMs).hasRefillAlerts) return [];
  const today = getLocalDate(nowMs, formatter.timeZone);
  return listMedications(data)
    .filter((medication) => medication.isRefillAlertActive && getMedicationStatus(medication, today) === 'active')
    .map((medication) => ({
      id: `refill_${medication.id}_${medication.refillAlertCount}`,
      kind: 'refill',
      title: `Running low: ${describeMedication(data, medication.id)}`,
      body: `${formatStock(medication.stockCount ?? 0, getCurrentSchedule(medication), formatter)} left. Time to arrange a refill.`,
      fireAtMs: null,
      dose: null,
    }));
}

/** Every alert about the losing entry `logId` has one id, so the user hears of it once. */
function createDoseAlert(
  context: TextContext,
  logId: string,
  slot: DoseSlot,
  text: Pick<LocalNotification, 'title' | 'body'>,
): LocalNotification {
  const dose = { householdId: context.data.household.id, slot: getDoseSlot(slot) };
  return { id: `conflict_${logId}`, kind: 'conflict', ...text, fireAtMs: null, dose };
}

/** Tells the author of the change `changeId` that `storedLog` came first. */
export function createConflictAlert(context: TextContext, changeId: string, storedLog: DoseEntry): LocalNotification {
  const { data, formatter } = context;
  const isLoggedTwice = listDuplicateEntries(listDoseEntries(data, storedLog)).some(({ logId }) => logId === changeId);
  const nextStep = isLoggedTwice ? 'Logged twice. Tap to say whether it was the same dose.' : 'Tap for details.';
  return createDoseAlert(context, changeId, storedLog, {
    title: describeConflict(data, storedLog, formatter),
    body: `${describeMedication(data, storedLog.medicationId)}. ${nextStep}`,
  });
}

function findDuplicateAlert(context: TextContext, entry: DoseEntry, userId: string): LocalNotification | null {
  const { data, formatter } = context;
  const entries = listDoseEntries(data, entry);
  const givenEntries = listGivenEntries(entries);
  const [firstEntry] = givenEntries;
  if (!firstEntry || !listDuplicateEntries(entries).includes(entry)) return null;

  // An author who has answered already knows.
  if (entry.byUserId === userId) return entry.answer ? null : createConflictAlert(context, entry.logId, firstEntry);
  if (!givenEntries.some(({ byUserId }) => byUserId === userId)) return null;
  return createDoseAlert(context, entry.logId, entry, {
    title: `Logged twice: ${describeMedication(data, entry.medicationId)}`,
    body: [firstEntry, entry].map((given) => `${describeEntry(data, given, formatter)}.`).join(' '),
  });
}

/** Returns an alert for each recent second Given on a dose that `userId` also logged as given. */
export function listDuplicateAlerts(context: TextContext, userId: string, nowMs: number): LocalNotification[] {
  const isRecentConflict = (entry: DoseEntry): boolean =>
    entry.kind === 'conflict' && isLive(entry) && nowMs - entry.serverReceivedAt < DUPLICATE_ALERT_MAX_AGE_MS;
  return Object.values(context.data.doseEntriesByDate)
    .flatMap((entries) => entries.filter(isRecentConflict))
    .flatMap((entry) => findDuplicateAlert(context, entry, userId) ?? []);
}

/** Tells the user that the action `changeId` on `reminder` was not saved. */
export function createFailureAlert(
  changeId: string,
  reminder: Pick<LocalNotification, 'title' | 'dose'>,
): LocalNotification {
  return {
    id: `failure_${changeId}`,
    kind: 'failure',
    title: `Not saved: ${reminder.title}`,
    body: 'Your answer to this reminder could not be saved. Open Dosetail to log the dose.',
    fireAtMs: null,
    dose: reminder.dose,
  };
}
