import { randomUUID } from 'node:crypto';
import type { Household, Membership } from '../../src/domain/household';
import { createHouseholdData, type HouseholdData, mergeDocuments } from '../../src/domain/householdData';
import type { Medication } from '../../src/domain/medications/medication';
import type { Schedule } from '../../src/domain/medications/schedule';
import type { Metric } from '../../src/domain/metrics/metric';
import type { Pet } from '../../src/domain/pet';
import { addDays, getInstantMs, getLocalDate } from '../../src/domain/time';
import {
  buildHousehold,
  buildMedication,
  buildMembership,
  buildMetric,
  buildPet,
  TIME_ZONE,
} from '../testing/fixtures';
import { getSeedUserId, MEMBER_NAMES } from './accounts';

export interface MedicationSpec extends Partial<Medication> {
  schedule?: Partial<Schedule>;
}

export interface PetSpec extends Partial<Pet> {
  medications?: MedicationSpec[];
  metrics?: Partial<Metric>[];
}

/** Omitted fields take the defaults of `dev/testing/fixtures.ts`. Every id starts with the household's id. */
export interface HouseholdSpec extends Partial<Household> {
  /** The first is the owner. The default is Ana alone; `[{}, {}]` adds Ben, who cannot edit. */
  members?: Partial<Membership>[];
  pets?: PetSpec[];
  nowMs?: number;
  /** How many days before `nowMs` the household and its medications were created. The default is 0. */
  historyDays?: number;
}

export function buildSeedHousehold(spec: HouseholdSpec = {}): HouseholdData {
  const { members = [{}], pets = [], nowMs = Date.now(), historyDays = 0, ...householdFields } = spec;
  const { id: householdId = randomUUID(), timeZone = TIME_ZONE } = spec;
  const startDate = addDays(getLocalDate(nowMs, timeZone), -historyDays);
  const createdAt = getInstantMs(startDate, '00:00', timeZone);
  const commonFields = { householdId, updatedAt: createdAt };

  const memberships = members.map((member, index) =>
    buildMembership({
      ...commonFields,
      userId: getSeedUserId(householdId, index),
      displayName: MEMBER_NAMES[index] ?? `Member ${index + 1}`,
      role: index === 0 ? 'owner' : 'member',
      canEdit: index === 0,
      joinedAt: createdAt + index,
      ...member,
    }),
  );
  const ownerId = memberships[0]?.userId;
  if (!ownerId) throw new Error('members must not be empty');

  const household = buildHousehold({ ...commonFields, ownerId, createdAt, ...householdFields });
  return pets.reduce(
    (data, { medications = [], metrics = [], ...petFields }, petIndex) => {
      const { id: petId = `${householdId}-pet-${petIndex + 1}` } = petFields;
      return mergeDocuments(data, {
        pets: [
          buildPet({ ...commonFields, id: petId, colorIndex: petIndex, createdAt: createdAt + petIndex, ...petFields }),
        ],
        medications: medications.map(({ schedule, ...fields }, index) =>
          buildMedication(
            { ...commonFields, id: `${petId}-med-${index + 1}`, petId, createdAt: createdAt + index, ...fields },
            { startDate, ...schedule },
          ),
        ),
        metrics: metrics.map((fields, index) =>
          buildMetric({
            ...commonFields,
            id: `${petId}-metric-${index + 1}`,
            petId,
            byUserId: ownerId,
            recordedAt: nowMs,
            ...fields,
          }),
        ),
      });
    },
    mergeDocuments(createHouseholdData(household), { memberships }),
  );
}
