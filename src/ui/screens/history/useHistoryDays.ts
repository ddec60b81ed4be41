import { useMemo } from 'react';

import { getMonthRange, type HistoryDay, listHistoryDays } from '../../../domain/history/historyMonth';
import { clampRange } from '../../../domain/history/ranges';
import type { Month } from '../../../domain/time';
import { useHistory, useHistoryWindow, useHouseholdData, useNowMs, useTimeZone } from '../../hooks';

interface HistoryDays {
  /** Empty until the month is loaded, because a logged dose would read as missed before then. */
  days: HistoryDay[];
  history: ReturnType<typeof useHistory>;
}

/** Loads and computes only `month`. */
export function useHistoryDays(month: Month, petId: string, medicationId: string | undefined): HistoryDays {
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  const window = useHistoryWindow();
  const range = useMemo(() => clampRange(getMonthRange(month), window), [month, window]);
  const history = useHistory(range);
  const isReady = history.status === 'ready';
  const days = useMemo(
    () => (isReady ? listHistoryDays(data, { month, window, filter: { petId, medicationId } }, nowMs, timeZone) : []),
    [isReady, data, month, window, petId, medicationId, nowMs, timeZone],
  );
  return { days, history };
}
