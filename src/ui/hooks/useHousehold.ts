import type { AppState } from '../../data/appState';
import { hasEditPermission, type User } from '../../domain/household';
import { findMember, type HouseholdData } from '../../domain/householdData';
import { getPlan, type Plan } from '../../domain/plans';
import { useAppState } from './useClient';

/** For the signed-in routes, which unmount before the data leaves the store. */
export function useHouseholdSelector<Value>(selector: (data: HouseholdData, state: AppState) => Value): Value {
  return useAppState((state) => {
    if (!state.data) throw new Error(`state.data must not be null in a signed-in route, status is ${state.status}`);
    return selector(state.data, state);
  });
}

export function useHouseholdData(): HouseholdData {
  return useHouseholdSelector((data) => data);
}

export function useUser(): User {
  const user = useAppState((state) => state.user);
  if (!user) throw new Error('state.user must not be null in a signed-in route');
  return user;
}

export function usePlan(): Plan {
  return useHouseholdSelector((data, { nowMs }) => getPlan(data.household, nowMs));
}

export function useCanEdit(): boolean {
  return useHouseholdSelector((data, { user }) => {
    const membership = user && findMember(data, user.id);
    return membership !== null && hasEditPermission(membership);
  });
}

export function useIsOwner(): boolean {
  return useHouseholdSelector((data, { user }) => data.household.ownerId === user?.id);
}
