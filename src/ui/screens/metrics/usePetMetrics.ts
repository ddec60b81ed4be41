import { useMemo } from 'react';

import { listMetrics } from '../../../domain/householdData';
import type { Metric } from '../../../domain/metrics/metric';
import { getTimeSpan } from '../../../domain/metrics/series';
import { useHistoryWindow, useHouseholdData, useTimeZone } from '../../hooks';

/** Returns a pet's loaded entries from the start of the history window, oldest first. */
export function usePetMetrics(petId: string): Metric[] {
  const data = useHouseholdData();
  const { startMs } = getTimeSpan(useHistoryWindow(), useTimeZone());
  return useMemo(
    () => listMetrics(data, petId).filter(({ recordedAt }) => recordedAt >= startMs),
    [data, petId, startMs],
  );
}
