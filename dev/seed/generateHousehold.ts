import type { Household } from '../../src/domain/household';
import type { HouseholdData } from '../../src/domain/householdData';
import { addDays, getLocalDate } from '../../src/domain/time';
import { TIME_ZONE } from '../testing/fixtures';
import { MEMBER_NAMES } from './accounts';
import { buildSeedHousehold } from './buildSeedHousehold';
import { addDoseHistory } from './generateDoseHistory';
import { addMetricHistory } from './generateMetricHistory';
import { createRandom } from './random';
import { buildTypicalPets } from './typicalPets';

const SIZES = {
  typical: { memberCount: 2, petGroupCount: 1 },
  large: { memberCount: MEMBER_NAMES.length, petGroupCount: 10 },
};

export interface GeneratorOptions extends Partial<Pick<Household, 'id' | 'timeZone' | 'tier' | 'tierExpiresAt'>> {
  nowMs: number;
  /** `typical` has 2 members and 3 pets; `large` has 10 members and 30 pets. */
  size?: keyof typeof SIZES;
  historyDays?: number;
  seed?: number;
}

/** Returns a household with its dose and metric history. The result depends only on `options`. */
export function generateHousehold(options: GeneratorOptions): HouseholdData {
  const { nowMs, size = 'typical', historyDays = 365, seed = 1, ...householdFields } = options;
  const { memberCount, petGroupCount } = SIZES[size];
  const today = getLocalDate(nowMs, options.timeZone ?? TIME_ZONE);
  const typicalPets = buildTypicalPets(addDays(today, -historyDays), today);
  const pets = Array.from({ length: petGroupCount }, (_, groupIndex) =>
    typicalPets.map((pet) => (groupIndex === 0 ? pet : { ...pet, name: `${pet.name} ${groupIndex + 1}` })),
  ).flat();
  const members = Array.from({ length: memberCount }, () => ({ canEdit: true }));

  const random = createRandom(seed);
  const data = buildSeedHousehold({ id: size, ...householdFields, members, pets, nowMs, historyDays });
  return addMetricHistory(addDoseHistory(data, nowMs, random), nowMs, random);
}
