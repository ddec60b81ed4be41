import { getPlanUsage } from '../../../domain/householdData';
import { getBlockingLimit, getPlan, type PlanLimit } from '../../../domain/plans';
import { useHouseholdSelector, useShowFailure } from '../../hooks';

/** Returns a handler that calls `onAllowed` if the plan has room under `limit`, and otherwise opens Plans. */
export function usePlanGate(limit: PlanLimit, onAllowed: () => void): () => void {
  const showFailure = useShowFailure();
  const blockingLimit = useHouseholdSelector((data, { nowMs }) =>
    getBlockingLimit(getPlan(data.household, nowMs), getPlanUsage(data, nowMs), limit),
  );
  return blockingLimit ? () => showFailure(blockingLimit) : onAllowed;
}
