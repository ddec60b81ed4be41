import { applyChange } from '../../src/domain/changes/applyChange';
import { type Change, type ChangeDraft, changeSchema } from '../../src/domain/changes/change';
import { getDoseSlot } from '../../src/domain/doses/dose';
import type { DoseReport, DoseSlot } from '../../src/domain/doses/doseEntry';
import type { LocaleSettings } from '../../src/domain/format';
import { getMembershipId, type Household, type Membership } from '../../src/domain/household';
import {
  createHouseholdData,
  type DocumentSet,
  type HouseholdData,
  mergeDocuments,
} from '../../src/domain/householdData';
import { assignDoseTimeIds } from '../../src/domain/medications/doseTimes';
import { getEffectiveFrom, type Medication } from '../../src/domain/medications/medication';
import type { DoseTime, Schedule } from '../../src/domain/medications/schedule';
import type { Metric } from '../../src/domain/metrics/metric';
import type { Pet } from '../../src/domain/pet';
import { getInstantMs, type LocalTime } from '../../src/domain/time';

export const TIME_ZONE = 'America/New_York';
export const HOUSEHOLD_ID = 'household-1';
export const OWNER_ID = 'user-ana';
export const MEMBER_ID = 'user-ben';
export const LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: true,
  decimalSeparator: '.',
  firstWeekday: 0,
};

/** Converts `2027-03-08 07:00` in `TIME_ZONE` to epoch milliseconds. */
export function parseInstant(dateAndTime: string): number {
  return getInstantMs(dateAndTime.slice(0, 10), dateAndTime.slice(11), TIME_ZONE);
}

const CREATED_AT = parseInstant('2027-01-01 00:00');
const DOCUMENT_FIELDS = { householdId: HOUSEHOLD_ID, version: 1, updatedAt: CREATED_AT, deletedAt: null };

export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return {
    ...DOCUMENT_FIELDS,
    id: overrides.householdId ?? HOUSEHOLD_ID,
    ownerId: OWNER_ID,
    tier: 'care',
    tierExpiresAt: null,
    createdAt: CREATED_AT,
    timeZone: TIME_ZONE,
    isTimeZonePinned: false,
    ...overrides,
  };
}

/** The default is the owner, Ana. */
export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const { householdId = HOUSEHOLD_ID, userId = OWNER_ID } = overrides;
  return {
    ...DOCUMENT_FIELDS,
    id: getMembershipId(householdId, userId),
    userId,
    displayName: 'Ana',
    role: 'owner',
    canEdit: true,
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPet(overrides: Partial<Pet> = {}): Pet {
  return {
    ...DOCUMENT_FIELDS,
    id: 'pet-1',
    name: 'Miso',
    species: 'cat',
    birthDate: null,
    weightUnit: 'kg',
    photoUri: null,
    conditions: [],
    colorIndex: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDoseTimes(...times: LocalTime[]): DoseTime[] {
  return assignDoseTimeIds([], times);
}

/** The default is 2 units daily at 07:00 and 19:00, from 1 January 2027. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    doseAmount: 2,
    doseUnit: 'unit',
    unitsPerDose: overrides.doseAmount ?? 2,
    times: buildDoseTimes('07:00', '19:00'),
    repeat: 'daily',
    everyN: null,
    weekdays: null,
    phases: null,
    minIntervalHours: null,
    startDate: '2027-01-01',
    endDate: null,
    anchorDate: null,
    active: true,
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<Medication> = {}, schedule: Partial<Schedule> = {}): Medication {
  const createdAt = overrides.createdAt ?? CREATED_AT;
  return {
    ...DOCUMENT_FIELDS,
    id: 'medication-1',
    petId: 'pet-1',
    name: 'Insulin',
    form: 'injection',
    instructions: null,
    stockCount: null,
    refillThreshold: null,
    stockCapacity: overrides.stockCount ?? null,
    isRefillAlertActive: false,
    refillAlertCount: 0,
    recentChangeIds: [],
    createdAt,
    scheduleVersions: [{ effectiveFrom: getEffectiveFrom(createdAt, TIME_ZONE), schedule: buildSchedule(schedule) }],
    ...overrides,
  };
}

export function buildMetric(overrides: Partial<Metric> = {}): Metric {
  return {
    ...DOCUMENT_FIELDS,
    id: 'metric-1',
    petId: 'pet-1',
    type: 'weight',
    value: 4.2,
    unit: 'kg',
    durationSec: null,
    severity: null,
    recordedAt: CREATED_AT,
    note: null,
    byUserId: OWNER_ID,
    ...overrides,
  };
}

/** The default is a Care household with Ana, Ben (who cannot edit), one pet and one medication. */
export function buildHouseholdData(documents: DocumentSet = {}): HouseholdData {
  return mergeDocuments(createHouseholdData(buildHousehold()), {
    memberships: [
      buildMembership(),
      buildMembership({
        userId: MEMBER_ID,
        displayName: 'Ben',
        role: 'member',
        canEdit: false,
        joinedAt: CREATED_AT + 1,
      }),
    ],
    pets: [buildPet()],
    medications: [buildMedication()],
    ...documents,
  });
}

let changeCount = 0;

export function buildChange(draft: ChangeDraft, createdAt: number, changeId = `change-${++changeCount}`): Change {
  return changeSchema.parse({ ...draft, changeId, createdAt, deviceId: 'device-1' });
}

/** The default is Given at the scheduled time, with the planned amount. */
export function buildLogDraft(
  slot: DoseSlot,
  report: Partial<DoseReport> = {},
): Extract<ChangeDraft, { type: 'logDose' }> {
  return {
    type: 'logDose',
    ...getDoseSlot(slot),
    action: 'given',
    actedAt: slot.scheduledAt,
    isTimeApproximate: false,
    amount: slot.doseAmount,
    note: null,
    answer: null,
    ...report,
  };
}

/** Applies `change` as `userId` at its `createdAt`, and throws if it is refused. */
export function commitChange(data: HouseholdData, change: Change, userId = OWNER_ID): HouseholdData {
  const outcome = applyChange(data, change, userId, change.createdAt);
  if (outcome.status === 'refused') throw new Error(`change ${change.type} was refused with reason ${outcome.reason}`);
  return mergeDocuments(data, outcome.writes);
}
