export { useAction, useShowFailure } from './useAction';
export { useAppState, useClient } from './useClient';
export { useHistory } from './useHistory';
export { useHistoryWindow } from './useHistoryWindow';
export { useCanEdit, useHouseholdData, useHouseholdSelector, useIsOwner, usePlan, useUser } from './useHousehold';
export { usePetColors } from './usePetColors';
export { useFormatter, useNowMs, useTimeZone, useToday } from './useTime';
export { useWeekRowInset } from './useWeekRowInset';
