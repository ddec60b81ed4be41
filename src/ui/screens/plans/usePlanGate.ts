import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { getPlanUsage } from '../../../domain/householdData';
import { getBlockingLimit, getPlan, type PlanLimit } from '../../../domain/plans';
import { useHouseholdSelector, useShowFailure } from '../../hooks';

/**
 * Returns a handler that calls `onAllowed` if the plan has room under `limit`. Otherwise it opens Plans, and calls
 * `onAllowed` when the user returns with a plan that has room.
 */
export function usePlanGate(limit: PlanLimit, onAllowed: () => void): () => void {
  const showFailure = useShowFailure();
  const blockingLimit = useHouseholdSelector((data, { nowMs }) =>
    getBlockingLimit(getPlan(data.household, nowMs), getPlanUsage(data, nowMs), limit),
  );
  const blockedActionRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const blockedAction = blockedActionRef.current;
      blockedActionRef.current = null;
      if (!blockingLimit) blockedAction?.();
    }, [blockingLimit]),
  );

  return () => {
    if (!blockingLimit) return onAllowed();
    blockedActionRef.current = onAllowed;
    showFailure(blockingLimit);
  };
}
