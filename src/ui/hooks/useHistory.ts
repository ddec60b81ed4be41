import { useEffect, useState } from 'react';

import { RECENT_DAY_COUNT } from '../../domain/doses/today';
import { addDays, listMonths, type DateRange } from '../../domain/time';
import { useAppState, useClient } from './useClient';
import { useToday } from './useTime';

const RETRY_SYNC_TIMEOUT_MS = 15_000;

interface History {
  status: 'loading' | 'error' | 'ready';
  /** The cause of `error`, for an `ErrorState`. */
  errorMessage: string;
  retry: () => void;
}

/**
 * Loads the dose entries and metrics of a range into the household data. Until `status` is `ready`, a logged dose in the
 * range can look unlogged, so show no dose status before then.
 */
export function useHistory({ startDate, endDate }: DateRange): History {
  const client = useClient();
  const isRecent = startDate >= addDays(useToday(), -RECENT_DAY_COUNT);
  const isDownloaded = useAppState((state) => state.isFirstSyncComplete && (isRecent || state.isHistoryComplete));
  const isOffline = useAppState((state) => state.isOffline);
  const loadedMonths = useAppState((state) => state.loadedMonths);
  const isLoaded = listMonths({ startDate, endDate }).every((month) => loadedMonths.includes(month));
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);
  const requestKey = `${startDate}/${endDate}/${attemptIndex}`;

  useEffect(() => {
    void client.loadHistory({ startDate, endDate }).then(({ isSuccess }) => {
      if (!isSuccess) setFailedRequestKey(requestKey);
    });
  }, [client, startDate, endDate, requestKey]);

  const hasReadFailure = failedRequestKey === requestKey;
  const pendingStatus = hasReadFailure || (!isDownloaded && isOffline) ? 'error' : 'loading';
  return {
    status: isDownloaded && isLoaded && !hasReadFailure ? 'ready' : pendingStatus,
    errorMessage: hasReadFailure
      ? "The records on this phone couldn't be read. Nothing has been lost."
      : "This phone hasn't downloaded these records yet. Connect to the internet to get them.",
    retry: () => {
      setAttemptIndex(attemptIndex + 1);
      void client.synchronize(RETRY_SYNC_TIMEOUT_MS);
    },
  };
}
