import { commitDraft, commitLog, commitScheduleEdit, getDose, getMedication } from '../../../dev/testing/doseFixtures';
import {
  buildChange,
  buildDoseTimes,
  buildHousehold,
  buildHouseholdData,
  buildMedication,
  buildMembership,
  buildMetric,
  buildPet,
  buildSchedule,
  commitChange,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import type { Household } from '../household';
import { type DocumentSet, type HouseholdData, listMetrics } from '../householdData';
import { getCurrentSchedule, getEffectiveFrom } from '../medications/medication';
import { getSchedulePatch } from '../medications/medicationPatch';
import type { Schedule } from '../medications/schedule';
import { applyChange, applyPendingChanges } from './applyChange';
import type { ChangeDraft } from './change';

const NOON = '2027-03-08 12:00';
const NOON_MS = parseInstant(NOON);
const effectiveFrom = getEffectiveFrom(NOON_MS, TIME_ZONE);

const CREATE_PET: ChangeDraft = { type: 'createPet', petId: 'pet-new', fields: buildPet() };
const CREATE_MEDICATION: ChangeDraft = {
  type: 'createMedication',
  medicationId: 'medication-new',
  petId: 'pet-1',
  fields: buildMedication(),
  schedule: buildSchedule(),
  effectiveFrom,
};
const REFILL: ChangeDraft = { type: 'refillMedication', medicationId: 'medication-1', quantity: 30 };
const APPLY_TEMPLATE: ChangeDraft = { type: 'setPetCondition', petId: 'pet-1', condition: 'diabetes', isEnabled: true };
const REMOVE_EPILEPSY_TEMPLATE: ChangeDraft = { ...APPLY_TEMPLATE, condition: 'epilepsy', isEnabled: false };

function buildScheduleDraft(schedule: Partial<Schedule>): ChangeDraft {
  return { type: 'updateMedication', medicationId: 'medication-1', fields: {}, schedule, effectiveFrom };
}

function buildMetricDraft(fields: Parameters<typeof buildMetric>[0] = {}): ChangeDraft {
  return { type: 'createMetric', metricId: 'metric-new', petId: 'pet-1', fields: buildMetric(fields) };
}

function buildSoloData(household: Partial<Household>, documents: DocumentSet = {}) {
  return buildHouseholdData({
    households: [buildHousehold(household)],
    memberships: [buildMembership()],
    ...documents,
  });
}

/** Returns the refusal reason, or the status when the change is not refused. */
function getOutcomeLabel(data: HouseholdData, draft: ChangeDraft, userId = OWNER_ID) {
  const outcome = applyChange(data, buildChange(draft, NOON_MS), userId, NOON_MS);
  return outcome.status === 'refused' ? outcome.reason : outcome.status;
}

describe('roles', () => {
  it.each([CREATE_PET, CREATE_MEDICATION, REFILL, APPLY_TEMPLATE])(
    'refuses $type from a member without canEdit',
    (draft) => {
      expect(getOutcomeLabel(buildHouseholdData(), draft, MEMBER_ID)).toBe('notEditor');
    },
  );

  it('accepts a metric from a member without canEdit', () => {
    expect(getOutcomeLabel(buildHouseholdData(), buildMetricDraft(), MEMBER_ID)).toBe('applied');
  });

  it('refuses a removed member', () => {
    expect(
      getOutcomeLabel(buildHouseholdData({ memberships: [buildMembership({ deletedAt: 1 })] }), buildMetricDraft()),
    ).toBe('notMember');
  });

  it("refuses a member's time zone change", () => {
    expect(
      getOutcomeLabel(
        buildHouseholdData(),
        { type: 'setTimeZone', timeZone: 'UTC', isTimeZonePinned: true },
        MEMBER_ID,
      ),
    ).toBe('notOwner');
  });

  it("refuses the owner's deletion of a member's metric", () => {
    const data = buildHouseholdData({ metrics: [buildMetric({ byUserId: MEMBER_ID })] });

    expect(getOutcomeLabel(data, { type: 'deleteMetric', metricId: 'metric-1', petId: 'pet-1' })).toBe('notAuthor');
  });
});

it("keeps a pet's other template and its entries when one template is removed", () => {
  const data = buildHouseholdData({ pets: [buildPet({ conditions: ['epilepsy'] })], metrics: [buildMetric()] });

  const editedData = commitDraft(commitDraft(data, APPLY_TEMPLATE, NOON), REMOVE_EPILEPSY_TEMPLATE, NOON);

  expect(editedData.pets['pet-1']?.conditions).toEqual(['diabetes']);
  expect(listMetrics(editedData, 'pet-1')).toHaveLength(1);
});

describe('plan limits', () => {
  const activeMedications = ['a', 'b', 'c'].map((id) => buildMedication({ id }));

  it('refuses a second pet on Free', () => {
    expect(getOutcomeLabel(buildSoloData({ tier: 'free' }), CREATE_PET)).toBe('petLimit');
  });

  it('treats an expired tier as Free', () => {
    expect(getOutcomeLabel(buildSoloData({ tier: 'care', tierExpiresAt: NOON_MS }), CREATE_PET)).toBe('petLimit');
  });

  it('refuses a fourth active medication on Free', () => {
    expect(
      getOutcomeLabel(buildSoloData({ tier: 'free' }, { medications: activeMedications }), CREATE_MEDICATION),
    ).toBe('medicationLimit');
  });

  it('does not count stopped and ended medications', () => {
    const medications = [
      ...activeMedications.slice(1),
      buildMedication({ id: 'stopped' }, { active: false }),
      buildMedication({ id: 'ended' }, { endDate: '2027-03-07' }),
    ];

    expect(getOutcomeLabel(buildSoloData({ tier: 'free' }, { medications }), CREATE_MEDICATION)).toBe('applied');
  });

  it.each([
    ['resuming', { active: false }, { active: true }],
    ['extending', { endDate: '2027-03-07' }, { endDate: null }],
  ])('checks %s a medication like adding one', (_, schedule, patch) => {
    const data = buildSoloData(
      { tier: 'free' },
      { medications: [...activeMedications, buildMedication({}, schedule)] },
    );

    expect(getOutcomeLabel(data, buildScheduleDraft(patch))).toBe('medicationLimit');
  });

  it.each([CREATE_MEDICATION, buildMetricDraft()])(
    'refuses $type while the household is over another limit',
    (draft) => {
      expect(getOutcomeLabel(buildHouseholdData({ households: [buildHousehold({ tier: 'free' })] }), draft)).toBe(
        'memberLimit',
      );
    },
  );

  it('accepts a dose change while the household is over a limit', () => {
    const data = buildHouseholdData({ households: [buildHousehold({ tier: 'free' })] });

    expect(getOutcomeLabel(data, buildScheduleDraft({ doseAmount: 3 }))).toBe('applied');
  });

  it.each([
    ['free', buildMetricDraft({ type: 'water_ml', unit: 'mL', value: 200 }), 'waterLogging'],
    ['pro', buildMetricDraft({ type: 'water_ml', unit: 'mL', value: 200 }), 'applied'],
    ['pro', buildMetricDraft({ type: 'glucose', unit: 'mg/dL', value: 200 }), 'conditionTemplates'],
    ['pro', APPLY_TEMPLATE, 'conditionTemplates'],
    ['care', APPLY_TEMPLATE, 'applied'],
  ] as const)('on %s answers paid change %# with the expected result', (tier, draft, expected) => {
    expect(getOutcomeLabel(buildSoloData({ tier }), draft)).toBe(expected);
  });
});

describe('medication edits', () => {
  it("merges two members' edits of different fields", () => {
    const original = buildSchedule();
    const amountPatch = getSchedulePatch(original, { ...original, doseAmount: 3 });
    const timesPatch = getSchedulePatch(original, { ...original, times: buildDoseTimes('07:00') });

    const data = commitDraft(
      commitDraft(buildHouseholdData(), buildScheduleDraft(amountPatch), NOON),
      buildScheduleDraft(timesPatch),
      NOON,
    );

    expect(getCurrentSchedule(getMedication(data))).toMatchObject({ doseAmount: 3, times: [{ time: '07:00' }] });
  });

  it('sends an amount together with its unit', () => {
    expect(getSchedulePatch(buildSchedule(), { ...buildSchedule(), doseAmount: 3 })).toEqual({
      doseAmount: 3,
      doseUnit: 'unit',
      unitsPerDose: 2,
    });
  });

  it('refuses an edit that would end before it starts', () => {
    expect(getOutcomeLabel(buildHouseholdData(), buildScheduleDraft({ endDate: '2026-12-31' }))).toBe(
      'invalidSchedule',
    );
  });

  it('applies a late offline edit from the time of the newer edit', () => {
    const newerData = commitScheduleEdit(buildHouseholdData(), '2027-03-10 12:00', { doseAmount: 3 });

    const data = applyChange(
      newerData,
      buildChange(buildScheduleDraft({ doseAmount: 4 }), NOON_MS),
      OWNER_ID,
      parseInstant('2027-03-11 12:00'),
    );

    expect(data).toMatchObject({
      writes: { medications: [{ scheduleVersions: [{}, {}, { effectiveFrom: { date: '2027-03-10' } }] }] },
    });
  });

  it('is not delayed by an edit from a phone whose clock was ahead', () => {
    const skewedData = commitScheduleEdit(buildHouseholdData(), '2028-01-01 12:00', { doseAmount: 3 });

    expect(getDose(commitScheduleEdit(skewedData, NOON, { doseAmount: 4 }), '2027-03-08 19:00').doseAmount).toBe(4);
  });

  it('is not delayed by an earlier edit from a zone that is ahead', () => {
    const tokyoFrom = getEffectiveFrom(parseInstant('2027-03-08 11:00'), 'Asia/Tokyo');
    const tokyoData = commitDraft(
      buildHouseholdData(),
      {
        type: 'updateMedication',
        medicationId: 'medication-1',
        fields: {},
        schedule: { doseAmount: 3 },
        effectiveFrom: tokyoFrom,
      },
      '2027-03-08 11:00',
    );

    expect(getDose(commitScheduleEdit(tokyoData, NOON, { doseAmount: 4 }), '2027-03-08 19:00').doseAmount).toBe(4);
  });

  it('counts a refill once while it is both applied and still queued', () => {
    const change = buildChange(REFILL, NOON_MS);

    expect(
      getMedication(applyPendingChanges(commitChange(buildHouseholdData(), change), [change], OWNER_ID)).stockCount,
    ).toBe(30);
  });
});

it("drops a deleted pet's medications, logs and metrics", () => {
  const metricData = buildHouseholdData({ metrics: [buildMetric()] });
  const loggedData = commitLog(metricData, getDose(metricData, '2027-03-08 07:00'), NOON);

  const data = commitDraft(loggedData, { type: 'deletePet', petId: 'pet-1' }, NOON);

  expect([data.medications, data.doseEntriesByDate, data.metricsByMonth]).toEqual([
    {},
    { '2027-03-08': [] },
    { '2027-01': [] },
  ]);
});

it('keeps one entry when a metric moves to another month', () => {
  const draft: ChangeDraft = {
    type: 'updateMetric',
    metricId: 'metric-1',
    petId: 'pet-1',
    fields: buildMetric({ recordedAt: NOON_MS }),
  };

  const data = commitDraft(buildHouseholdData({ metrics: [buildMetric()] }), draft, NOON);

  expect(listMetrics(data, 'pet-1')).toMatchObject([{ recordedAt: NOON_MS, value: 4.2 }]);
});
