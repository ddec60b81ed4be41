import { uniq } from 'es-toolkit/array/uniq';

import { applyChange } from '../../domain/changes/applyChange';
import { type Change, type ChangeDraft, changeSchema } from '../../domain/changes/change';
import { createAsNeededSlot } from '../../domain/doses/asNeeded';
import { getDoseSlot, listDoseEntries } from '../../domain/doses/dose';
import {
  type DoseAction,
  type DoseEntry,
  type DoseReport,
  type DoseSlot,
  getDoseAddress,
} from '../../domain/doses/doseEntry';
import { mergeDocuments } from '../../domain/householdData';
import { getLocalDate, getMonth, getUtcMonth, type Month } from '../../domain/time';
import type { ChangeActions, LogDoseOptions, SubmitResult } from '../appClient';
import { listDocuments } from '../backend/documentSchemas';
import { isFulfilled } from '../promises';
import type { HouseholdSession } from '../session/householdSession';
import { getDocumentMonth } from '../storage/shards';
import { updateState } from '../store';
import { type ActionContext, createFailure, withSession } from './actionContext';

type Draft = ChangeDraft & { changeId?: string };

function listDraftMonths(draft: ChangeDraft): Month[] {
  if ('date' in draft) return [getMonth(draft.date)];
  const isMetricDraft = draft.type === 'createMetric' || draft.type === 'updateMetric';
  return isMetricDraft ? [getUtcMonth(draft.fields.recordedAt)] : [];
}

/** Runs `action` synchronously when `months` are loaded. Otherwise it would not see a dose's other entries. */
async function withMonths(
  { serverCopy }: HouseholdSession,
  months: Month[],
  action: () => Promise<SubmitResult>,
): Promise<SubmitResult> {
  const isLoaded = serverCopy.isLoaded(months);
  return isLoaded || (await isFulfilled(serverCopy.loadHistory(months))) ? action() : createFailure('storageFailed');
}

async function enqueueChanges(session: HouseholdSession, changes: Change[]): Promise<SubmitResult> {
  let view = session.getView();
  const months = changes.flatMap(listDraftMonths);
  for (const change of changes) {
    const outcome = applyChange(view, change, session.user.id, change.createdAt);
    if (outcome.status === 'refused') return createFailure(outcome.reason);
    view = mergeDocuments(view, outcome.writes);
    months.push(...listDocuments(outcome.writes).flatMap((document) => getDocumentMonth(document) ?? []));
  }
  if (!(await session.queue.append(changes, uniq(months)))) return createFailure('storageFailed');
  void session.uploader.flush();
  return { isSuccess: true, changeId: changes.at(-1)?.changeId ?? '' };
}

/** Returns the id of an earlier log that this one would repeat. */
function findRepeatedLogId(
  session: HouseholdSession,
  slot: DoseSlot,
  action: DoseAction,
  changeId: string | undefined,
): string | undefined {
  const view = session.getView();
  const isKnownChange =
    session.queue.changes.some(({ payload }) => payload.changeId === changeId) ||
    view.doseEntriesByDate[slot.date]?.some(({ logId }) => logId === changeId);
  if (isKnownChange) return changeId;
  const isOwnEntry = (entry: DoseEntry): boolean => entry.byUserId === session.user.id && entry.action === action;
  return listDoseEntries(view, slot).find(isOwnEntry)?.logId;
}

export function createChangeActions(context: ActionContext): ChangeActions {
  const { clock, createId } = context.dependencies;

  /** Stores all of `drafts` in one write, or none. */
  async function submitDrafts(session: HouseholdSession, drafts: Draft[], createdAt: number): Promise<SubmitResult> {
    const envelope = { createdAt, deviceId: context.getDeviceId() };
    const changes = drafts.flatMap(
      (draft) => changeSchema.safeParse({ ...draft, ...envelope, changeId: draft.changeId ?? createId() }).data ?? [],
    );
    if (changes.length < drafts.length) return createFailure('invalidRequest');
    const result = withMonths(session, changes.flatMap(listDraftMonths), () => enqueueChanges(session, changes));
    updateState(context.store, { nowMs: createdAt });
    return result;
  }

  async function logDose(
    session: HouseholdSession,
    slot: DoseSlot,
    action: DoseAction,
    options: LogDoseOptions,
  ): Promise<SubmitResult> {
    const repeatedLogId = findRepeatedLogId(session, slot, action, options.changeId);
    if (repeatedLogId !== undefined) {
      const isStored = await session.queue.waitUntilStored(repeatedLogId);
      return isStored ? { isSuccess: true, changeId: repeatedLogId } : createFailure('storageFailed');
    }
    const nowMs = clock.getNowMs();
    const draft: Draft = {
      type: 'logDose',
      ...getDoseSlot(slot),
      action,
      actedAt: options.actedAt ?? nowMs,
      isTimeApproximate: options.isTimeApproximate ?? false,
      amount: options.amount ?? slot.doseAmount,
      note: options.note ?? null,
      answer: options.answer ?? null,
      changeId: options.changeId,
    };
    return submitDrafts(session, [draft], nowMs);
  }

  /** An entry's `date` never changes, so an as-needed dose that moves to another day is logged anew. */
  function listCorrectionDrafts(session: HouseholdSession, entry: DoseEntry, report: DoseReport): Draft[] {
    const timeZone = session.getTimeZone();
    const medication = session.getView().medications[entry.medicationId];
    const hasNewDate = report.actedAt !== entry.actedAt && getLocalDate(report.actedAt, timeZone) !== entry.date;
    if (!entry.isAsNeeded || !medication || !hasNewDate) {
      return [{ ...getDoseSlot(entry), ...report, type: 'correctDose', logId: entry.logId }];
    }
    const { doseAmount, doseUnit, unitsPerDose } = entry;
    const slot = createAsNeededSlot(medication, entry.doseTimeId, report.actedAt, timeZone);
    return [
      { type: 'undoDose', logId: entry.logId, ...getDoseAddress(entry) },
      { ...report, ...slot, doseAmount, doseUnit, unitsPerDose, type: 'logDose', answer: null },
    ];
  }

  return {
    submitChange: (draft) => withSession(context, (session) => submitDrafts(session, [draft], clock.getNowMs())),
    logDose: (slot, action, options = {}) =>
      withSession(context, (session) =>
        withMonths(session, [getMonth(slot.date)], () => logDose(session, slot, action, options)),
      ),
    correctDose: (entry, report) =>
      withSession(context, (session) =>
        submitDrafts(session, listCorrectionDrafts(session, entry, report), clock.getNowMs()),
      ),
  };
}
