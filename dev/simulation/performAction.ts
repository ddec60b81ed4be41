import type { SubmitResult } from '../../src/data/appClient';
import type { ChangeDraft } from '../../src/domain/changes/change';
import { type Dose, getDoseSlot, listDoses } from '../../src/domain/doses/dose';
import { getDoseAddress } from '../../src/domain/doses/doseEntry';
import { type HouseholdData, listMedications, listPets } from '../../src/domain/householdData';
import { assignDoseTimeIds } from '../../src/domain/medications/doseTimes';
import { getCurrentSchedule, getEffectiveFrom } from '../../src/domain/medications/medication';
import { addDays, getLocalDate } from '../../src/domain/time';
import { buildLogDraft, TIME_ZONE } from '../testing/fixtures';
import type { SimulatedPhone } from './simulatedPhone';
import { selectItem, type Simulation } from './simulation';
import type { Action } from './steps';

/** A few doses, so that the phones often log the same one. Tomorrow's have reminders. */
function listCandidateDoses(data: HouseholdData): Dose[] {
  const today = getLocalDate(Date.now(), TIME_ZONE);
  const doses = listDoses(data, { startDate: today, endDate: addDays(today, 1) }, TIME_ZONE);
  return doses.filter(({ time }) => time < '12:00');
}

/** Returns null when the phone shows nothing that `action` applies to. */
function createDraft(
  action: Action,
  phone: SimulatedPhone,
  data: HouseholdData,
  stepIndex: number,
): ChangeDraft | null {
  const nowMs = phone.client.dependencies.clock.getNowMs();
  const index = 'index' in action ? action.index : 0;
  const doses = listCandidateDoses(data);
  const dose = selectItem(doses, index);
  const ownEntries = doses.flatMap(({ entries }) => entries).filter(({ byUserId }) => byUserId === phone.user.id);
  const entry = selectItem(ownEntries, index);
  const medication = selectItem(listMedications(data), index);
  const pets = listPets(data);

  switch (action.type) {
    case 'log': {
      if (!dose) return null;
      const answer = action.isGivenToo && dose.entries.length > 0 ? 'givenToo' : null;
      return { ...buildLogDraft(dose, { actedAt: nowMs }), answer };
    }
    case 'skip':
      return dose ? buildLogDraft(dose, { action: 'skipped', actedAt: nowMs }) : null;
    case 'undo':
      return entry ? { type: 'undoDose', logId: entry.logId, ...getDoseAddress(entry) } : null;
    case 'correct': {
      if (!entry) return null;
      const report = { action: action.action, amount: action.amount, actedAt: nowMs, note: `Step ${stepIndex}` };
      return { ...getDoseSlot(entry), ...report, type: 'correctDose', logId: entry.logId, isTimeApproximate: false };
    }
    case 'editSchedule': {
      if (!medication) return null;
      const times = assignDoseTimeIds(getCurrentSchedule(medication).times, [action.morningTime, '19:00']);
      // The amount identifies this edit among the schedule versions.
      const doseAmount = 10 + stepIndex;
      const schedule = { times, doseAmount, unitsPerDose: doseAmount / 10 };
      const effectiveFrom = getEffectiveFrom(nowMs, TIME_ZONE);
      return { type: 'updateMedication', medicationId: medication.id, fields: {}, schedule, effectiveFrom };
    }
    case 'refill':
      return medication ? { type: 'refillMedication', medicationId: medication.id, quantity: action.quantity } : null;
    case 'logMetric': {
      const pet = selectItem(pets, index);
      const fields = { type: 'weight', value: 4, unit: 'kg', durationSec: null, severity: null, note: null } as const;
      const metricId = phone.client.dependencies.createId();
      return pet ? { type: 'createMetric', metricId, petId: pet.id, fields: { ...fields, recordedAt: nowMs } } : null;
    }
    case 'deletePet':
      return pets[1] ? { type: 'deletePet', petId: pets[1].id } : null;
    case 'removeMember':
      return null;
  }
}

function submitDraft({ client }: SimulatedPhone, draft: ChangeDraft): Promise<SubmitResult> {
  if (draft.type !== 'logDose') return client.submitChange(draft);
  return client.logDose(draft, draft.action, { actedAt: draft.actedAt, answer: draft.answer ?? undefined });
}

export async function performAction(
  simulation: Simulation,
  phone: SimulatedPhone,
  action: Action,
  stepIndex: number,
): Promise<void> {
  const { phones, savedActions } = simulation;
  if (action.type === 'removeMember') {
    const member = selectItem(phones.slice(1), action.index);
    if (member) await phones[0]?.client.removeMember(member.user.id);
    return;
  }
  const { data, isFirstSyncComplete } = phone.state;
  const draft = data && isFirstSyncComplete && createDraft(action, phone, data, stepIndex);
  if (!draft) return;

  const result = await submitDraft(phone, draft);
  if (!result.isSuccess) return;
  // Repeating one's own log returns the id of the first.
  const isRepeat = savedActions.some(({ changeId }) => changeId === result.changeId);
  if (!isRepeat) savedActions.push({ phone, changeId: result.changeId, draft, skewMs: phone.skewMs });
}
