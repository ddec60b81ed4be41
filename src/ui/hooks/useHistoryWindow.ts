import { useMemo } from 'react';

import { getHistoryWindow } from '../../domain/plans';
import type { DateRange } from '../../domain/time';
import { usePlan } from './useHousehold';
import { useToday } from './useTime';

/** Returns the dates that the plan shows. The result is stable until the day or the plan changes. */
export function useHistoryWindow(): DateRange {
  const plan = usePlan();
  const today = useToday();
  return useMemo(() => getHistoryWindow(plan, today), [plan, today]);
}
