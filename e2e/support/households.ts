import { randomUUID } from 'node:crypto';
import { buildSeedHousehold, type HouseholdSpec } from '../../dev/seed/buildSeedHousehold';
import { generateHousehold, type GeneratorOptions } from '../../dev/seed/generateHousehold';
import { writeHousehold } from '../../dev/seed/writeHousehold';
import type { User } from '../../src/domain/household';
import type { HouseholdData } from '../../src/domain/householdData';
import { DEFAULT_NOW_MS } from './testClock';

const DEFAULT_HISTORY_DAYS = 35;

export interface TestHousehold {
  data: HouseholdData;
  users: User[];
  owner: User;
  /** The second member. Reading it throws if the household has only its owner. */
  readonly member: User;
}

/** Changes the data before it is written, for example with `commitChange` or `addDoseHistory`. */
type EditData = (data: HouseholdData) => HouseholdData;

async function saveHousehold(data: HouseholdData): Promise<TestHousehold> {
  const users = await writeHousehold(data);
  const getUser = (index: number): User => {
    const user = users[index];
    if (!user) throw new Error(`Household ${data.household.id} has no member at index ${index}`);
    return user;
  };
  return {
    data,
    users,
    owner: getUser(0),
    get member() {
      return getUser(1);
    },
  };
}

/** Writes a household with new ids. The default is Ana alone on Care, with no pets. */
export function createHousehold(spec: HouseholdSpec = {}, editData: EditData = (data) => data): Promise<TestHousehold> {
  return saveHousehold(editData(buildSeedHousehold({ nowMs: DEFAULT_NOW_MS, ...spec })));
}

/** Writes the generated household of Ana and Ben, with new ids. */
export function createTypicalHousehold(
  options: Partial<GeneratorOptions> = {},
  editData: EditData = (data) => data,
): Promise<TestHousehold> {
  const defaults = { id: randomUUID(), nowMs: DEFAULT_NOW_MS, historyDays: DEFAULT_HISTORY_DAYS };
  return saveHousehold(editData(generateHousehold({ ...defaults, ...options })));
}
