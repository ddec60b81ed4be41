import { useEffect, useState } from 'react';

import type { Offer } from '../../../data/dependencies';
import { useClient } from '../../hooks';
import { useIsSlow } from '../../hooks/useIsSlow';

export interface Offers {
  status: 'loading' | 'slow' | 'failed' | 'unavailable' | 'ready';
  offers: Offer[];
  reload: () => void;
}

/** Loads the store's prices when the screen opens. */
export function useOffers(): Offers {
  const { billing } = useClient().dependencies;
  const [attempt, setAttempt] = useState({});
  const [result, setResult] = useState<Offer[] | 'failed' | null>(null);
  const isSlow = useIsSlow(result ? null : attempt);

  useEffect(() => {
    let isCurrent = true;
    void billing
      .getOffers()
      .catch(() => 'failed' as const)
      .then((offers) => isCurrent && setResult(offers));
    return () => {
      isCurrent = false;
    };
  }, [billing, attempt]);

  const reload = (): void => {
    setResult(null);
    setAttempt({});
  };

  if (!result) return { status: isSlow ? 'slow' : 'loading', offers: [], reload };
  if (result === 'failed') return { status: 'failed', offers: [], reload };
  return { status: result.length > 0 ? 'ready' : 'unavailable', offers: result, reload };
}
