import assert from 'node:assert/strict';

import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { ChangeResult } from '../../src/domain/api';
import type { DoseEntry } from '../../src/domain/doses/doseEntry';
import type { ServerDocuments } from './serverDocuments';
import type { SavedAction, Simulation } from './simulation';

function findAnswer({ network }: Simulation, { changeId }: SavedAction): ChangeResult | undefined {
  return network.answers.find((answer) => answer.changeId === changeId);
}

/** A Skip that loses a conflict is not stored; its author is told instead. */
function listAcceptedActions(simulation: Simulation): SavedAction[] {
  return simulation.savedActions.filter((action) => {
    const status = findAnswer(simulation, action)?.status;
    const isSkip = 'action' in action.draft && action.draft.action === 'skipped';
    return status === 'applied' || (status === 'conflict' && !isSkip);
  });
}

function listLiveEntries({ doseLogs, doseConflicts }: ServerDocuments): DoseEntry[] {
  return [...doseLogs, ...doseConflicts].filter(({ deletedAt }) => deletedAt === null);
}

function groupByDose(entries: DoseEntry[]): DoseEntry[][] {
  return Object.values(groupBy(entries, (entry) => `${entry.medicationId} ${entry.date} ${entry.doseTimeId}`));
}

/** Deleting a pet erases the markers that hold its logs, so a repeat of such a change is then refused. */
function isRefusedForDeletedPet(answer: ChangeResult): boolean {
  return answer.status === 'refused' && ['petNotFound', 'medicationNotFound'].includes(answer.reason);
}

function assertStableAnswers({ network }: Simulation): void {
  for (const [changeId, answers] of Object.entries(groupBy(network.answers, (answer) => answer.changeId))) {
    const comparedAnswers = answers.filter(
      (answer) => answers[0]?.status !== 'conflict' || !isRefusedForDeletedPet(answer),
    );
    const statuses = uniq(comparedAnswers.map(({ status }) => status));
    assert.equal(statuses.length, 1, `change ${changeId} was answered with statuses ${statuses.join(', ')}`);
  }
}

/** A removed member's notices leave with the household, and one notice counts the changes that were never accepted. */
function assertUsersInformed(simulation: Simulation): void {
  for (const phone of simulation.phones) {
    const actions = simulation.savedActions.filter((action) => action.phone === phone);
    const { notices } = phone.state;
    if (phone.hasLeftHousehold) {
      const unansweredCount = actions.filter((action) => !findAnswer(simulation, action)).length;
      const notice = notices.find((candidate) => 'unsentChangeCount' in candidate);
      assert.ok(notice, `${phone.user.displayName} has no removal notice`);
      assert.ok(notice.unsentChangeCount >= unansweredCount, `unsentChangeCount is below ${unansweredCount}`);
      continue;
    }
    for (const action of actions) {
      const noticeKind = notices.find(({ id }) => id === action.changeId)?.kind ?? 'applied';
      assert.ok(
        simulation.network.answers.some(
          ({ changeId, status }) => changeId === action.changeId && status === noticeKind,
        ),
        `${action.draft.type} ${action.changeId} is shown as ${noticeKind}, which the server never answered`,
      );
    }
  }
}

/** The live entries are exactly those that replaying each author's accepted actions leaves. */
function assertDoseEntries(actions: SavedAction[], server: ServerDocuments): void {
  const expectedByLogId = new Map<string, string>();
  for (const { changeId, draft, phone } of actions) {
    if (draft.type === 'undoDose') expectedByLogId.delete(draft.logId);
    if (draft.type !== 'logDose' && draft.type !== 'correctDose') continue;
    if (!server.medications.some(({ id }) => id === draft.medicationId)) continue;
    const logId = draft.type === 'logDose' ? changeId : draft.logId;
    expectedByLogId.set(logId, [logId, phone.user.id, draft.action, draft.amount, draft.note].join(' '));
  }
  const actual = listLiveEntries(server).map((entry) =>
    [entry.logId, entry.byUserId, entry.action, entry.amount, entry.note].join(' '),
  );
  assert.deepEqual(actual.sort(), [...expectedByLogId.values()].sort(), 'the dose entries differ from the actions');
}

function assertOneWinningLog(server: ServerDocuments): void {
  for (const entries of groupByDose(listLiveEntries(server))) {
    const logCount = entries.filter(({ kind }) => kind === 'log').length;
    assert.equal(logCount, 1, `the dose of slot ${entries[0]?.slotId} has ${logCount} winning logs`);
  }
}

/** Counts in integer thousandths and uses none of the app's stock code. No run brings a stock near 0. */
function assertStock({ initialData }: Simulation, actions: SavedAction[], server: ServerDocuments): void {
  const toThousandths = (quantity: number): number => Math.round(quantity * 1000);
  const administeredEntries = groupByDose(listLiveEntries(server)).flatMap((entries) =>
    sortBy(entries, [({ kind }) => (kind === 'log' ? 0 : 1), 'serverReceivedAt', 'version'])
      .filter(({ action }) => action === 'given')
      .filter(({ answer }, index) => index === 0 || answer === 'givenToo'),
  );
  for (const { id, name, stockCount } of server.medications) {
    const refilled = sumBy(actions, ({ draft }) =>
      draft.type === 'refillMedication' && draft.medicationId === id ? toThousandths(draft.quantity) : 0,
    );
    const used = sumBy(administeredEntries, ({ medicationId, unitsPerDose, amount, doseAmount }) =>
      medicationId === id ? toThousandths((unitsPerDose * amount) / doseAmount) : 0,
    );
    const expected = toThousandths(initialData.medications[id]?.stockCount ?? 0) + refilled - used;
    assert.equal(
      stockCount,
      expected / 1000,
      `the stockCount of ${name} is ${stockCount}, expected ${expected / 1000}`,
    );
  }
}

/** An edit from a clock that is ahead is dated in the future, so a later edit may replace it. */
function assertScheduleEdits(actions: SavedAction[], server: ServerDocuments): void {
  for (const { draft, skewMs } of actions) {
    if (draft.type !== 'updateMedication') continue;
    const versions = server.medications.find(({ id }) => id === draft.medicationId)?.scheduleVersions;
    const count = versions?.filter(({ schedule }) => schedule.doseAmount === draft.schedule.doseAmount).length ?? 1;
    assert.ok(count === 1 || (count === 0 && skewMs > 0), `a schedule edit is in ${count} schedule versions`);
  }
}

function assertPetsAndMetrics(actions: SavedAction[], server: ServerDocuments): void {
  const deletedPetIds = uniq(actions.flatMap(({ draft }) => (draft.type === 'deletePet' ? [draft.petId] : [])));
  const expectedMetricIds = actions.flatMap(({ draft }) =>
    draft.type === 'createMetric' && !deletedPetIds.includes(draft.petId) ? [draft.metricId] : [],
  );
  assert.deepEqual(
    server.pets.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id),
    deletedPetIds,
    'the deleted pets differ from the actions',
  );
  assert.deepEqual(server.metrics.map(({ id }) => id).sort(), expectedMetricIds.sort(), 'the metrics differ');
}

/** Every action shown as saved took effect once, or its user was told why not. Nothing else took effect. */
export function assertActionInvariants(simulation: Simulation, server: ServerDocuments): void {
  const acceptedActions = listAcceptedActions(simulation);
  assertStableAnswers(simulation);
  assertUsersInformed(simulation);
  assertDoseEntries(acceptedActions, server);
  assertOneWinningLog(server);
  assertStock(simulation, acceptedActions, server);
  assertScheduleEdits(acceptedActions, server);
  assertPetsAndMetrics(acceptedActions, server);
}
