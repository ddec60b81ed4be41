import { getDoseSlot, listDoseEntries } from '../doses/dose';
import { type DoseEntry, type DoseReport, findDecidingEntry, isSameDose } from '../doses/doseEntry';
import { getSlotId } from '../doses/slots';
import { isLive } from '../fields';
import type { DocumentSet } from '../householdData';
import type { Medication } from '../medications/medication';
import type { Change, ChangeOfType } from './change';
import { updateDoseStock } from './doseStock';
import { finalizeMedication } from './medicationChanges';
import { acceptChange, type ChangeContext, type ChangeOutcome, createDocumentFields, refuseChange } from './outcome';

type DoseChange = ChangeOfType<'logDose' | 'correctDose' | 'undoDose' | 'answerConflict'>;

export function isDoseChange(change: Change): change is DoseChange {
  return 'doseTimeId' in change;
}

interface DoseContext extends ChangeContext {
  medication: Medication;
  /** The live entries of the dose, the winning log first. */
  entries: DoseEntry[];
  /** Every entry on the dose's date, tombstones included. */
  dateEntries: DoseEntry[];
  changeId: string;
}

function getReport({ action, actedAt, isTimeApproximate, amount, note }: DoseReport): DoseReport {
  return { action, actedAt, isTimeApproximate, amount, note };
}

/** Returns the writes that replace the dose's entries with `editedEntries`, and the stock that follows. */
function getDoseWrites(context: DoseContext, editedEntries: DoseEntry[]): DocumentSet {
  const { medication, entries, changeId, nowMs } = context;
  const { stockCount, entries: finalEntries } = updateDoseStock(medication.stockCount, entries, editedEntries);
  const tombstones = entries
    .filter((entry) => !finalEntries.some(({ id }) => id === entry.id))
    .map((entry) => ({ ...entry, note: null, deletedAt: nowMs }));
  const writtenEntries = [...finalEntries.filter((entry) => !entries.includes(entry)), ...tombstones];
  const hasStockChange = stockCount !== medication.stockCount && !medication.recentChangeIds.includes(changeId);
  return {
    doseLogs: writtenEntries.filter(({ kind }) => kind === 'log'),
    doseConflicts: writtenEntries.filter(({ kind }) => kind === 'conflict'),
    medications: hasStockChange ? [finalizeMedication(context, { ...medication, stockCount }, changeId)] : [],
  };
}

/** A log's id is its `slotId`, unless an edit has given that `slotId` to a different dose that is already logged. */
function getLogDocumentId({ dateEntries }: DoseContext, change: ChangeOfType<'logDose'>): string {
  const isTaken = (id: string): boolean => dateEntries.some((entry) => entry.id === id && isLive(entry));
  return isTaken(change.slotId) ? `${change.slotId}_${change.changeId}` : change.slotId;
}

function logDose(context: DoseContext, change: ChangeOfType<'logDose'>, logId: string): ChangeOutcome {
  const { entries, dateEntries, medication, author, nowMs } = context;
  const baseSlotId = getSlotId(change.medicationId, change.date, change.time);
  if (![baseSlotId, `${baseSlotId}_${change.doseTimeId}`].includes(change.slotId))
    return refuseChange('invalidRequest');
  if (dateEntries.some((entry) => entry.logId === logId)) return acceptChange();

  const storedLog = findDecidingEntry(entries);
  if (storedLog && change.action === 'skipped') return { status: 'conflict', storedLog, writes: {} };

  const isGiven = storedLog?.action === 'given';
  const id = storedLog ? `${baseSlotId}_conflict_${logId}` : getLogDocumentId(context, change);
  const entry: DoseEntry = {
    ...createDocumentFields(context, id),
    ...getDoseSlot(change),
    ...getReport(change),
    // A pending log must outrank the tombstone that it replaces.
    version: dateEntries.find((candidate) => candidate.id === id)?.version ?? 0,
    kind: storedLog ? 'conflict' : 'log',
    logId,
    petId: medication.petId,
    byUserId: author.userId,
    deviceId: change.deviceId,
    serverReceivedAt: nowMs,
    stockDeducted: 0,
    // Only an author who knew of a Given has said whether this is a second dose.
    answer: isGiven && change.answer !== 'givenAfterSkip' ? change.answer : null,
  };
  const writes = getDoseWrites(context, [...entries, entry]);
  const isKnownToAuthor = (isGiven ? entry.answer : change.answer) !== null;
  return storedLog && !isKnownToAuthor ? { status: 'conflict', storedLog, writes } : acceptChange(writes);
}

/** When the winning log is undone, the next entry moves into its document, so a dose that was given never reopens. */
function undoEntry(context: DoseContext, entry: DoseEntry): ChangeOutcome {
  const [nextEntry, ...laterEntries] = context.entries.filter((candidate) => candidate !== entry);
  if (!nextEntry) return acceptChange(getDoseWrites(context, []));
  const firstEntry: DoseEntry =
    entry.kind === 'log'
      ? { ...nextEntry, kind: 'log', id: entry.id, version: entry.version, answer: null }
      : nextEntry;
  return acceptChange(getDoseWrites(context, [firstEntry, ...laterEntries]));
}

function editEntry(context: DoseContext, entry: DoseEntry, fields: Partial<DoseEntry>): ChangeOutcome {
  const editedEntries = context.entries.map((candidate) => (candidate === entry ? { ...entry, ...fields } : candidate));
  return acceptChange(getDoseWrites(context, editedEntries));
}

/** A Skip that lost to another log is not stored. If its author had corrected it to Given meanwhile, that is kept. */
function correctMissingEntry(context: DoseContext, change: ChangeOfType<'correctDose'>): ChangeOutcome {
  const wasUndone = context.dateEntries.some((entry) => entry.logId === change.logId && isSameDose(entry, change));
  if (wasUndone || change.action === 'skipped') return refuseChange('entryNotFound');
  return logDose(context, { ...change, type: 'logDose', answer: null }, change.logId);
}

/** Logging is never refused for the plan, the stock or the schedule, and works for a stopped or deleted medication. */
export function applyDoseChange(changeContext: ChangeContext, change: DoseChange): ChangeOutcome {
  const { data, author } = changeContext;
  const medication = data.medications[change.medicationId];
  if (!medication) return refuseChange('medicationNotFound');
  if (data.pets[medication.petId]?.deletedAt) return refuseChange('petNotFound');
  if ('actedAt' in change && change.actedAt > change.createdAt) return refuseChange('timeInFuture');

  const context: DoseContext = {
    ...changeContext,
    medication,
    entries: listDoseEntries(data, change),
    dateEntries: data.doseEntriesByDate[change.date] ?? [],
    changeId: change.changeId,
  };
  if (change.type === 'logDose') return logDose(context, change, change.changeId);

  const entry = context.entries.find(({ logId }) => logId === change.logId);
  if (!entry) return change.type === 'correctDose' ? correctMissingEntry(context, change) : acceptChange();
  if (entry.byUserId !== author.userId) return refuseChange('notAuthor');

  switch (change.type) {
    case 'undoDose':
      return undoEntry(context, entry);
    case 'correctDose':
      return editEntry(context, entry, getReport(change));
    case 'answerConflict':
      return editEntry(context, entry, { answer: change.answer });
  }
}
