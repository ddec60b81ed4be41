import type { User } from '../../domain/household';

export const DEVICE_KEY = 'dosetail/device';
export const USER_KEY = 'dosetail/user';
export const HOUSEHOLD_ROOT_PREFIX = 'dosetail/household/';

/** These keys are relative to `getHouseholdPrefix`. */
export const QUEUE_KEY = 'queue';
export const SYNC_STATE_KEY = 'syncState';
export const GIVEN_MONTHS_KEY = 'givenMonths';
export const HOUSEHOLD_PREFERENCES_KEY = 'preferences';

/** Every key with this prefix is erased when the user signs out or changes household. */
export function getHouseholdPrefix(user: Pick<User, 'id' | 'householdId'>): string {
  return `${HOUSEHOLD_ROOT_PREFIX}${user.id}_${user.householdId}/`;
}
