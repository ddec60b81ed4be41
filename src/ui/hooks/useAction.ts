import { useCallback, useRef, useState } from 'react';

import type { ActionResult, FailureReason } from '../../data/appClient';
import { isPlanRestriction } from '../../domain/refusal';
import { navigationRef } from '../navigation/navigationRef';
import { useToast } from '../primitives';
import { getFailureMessage } from '../text';

/** Returns a stable function that opens Plans for a plan restriction, and shows any other reason as a toast. */
export function useShowFailure(): (reason: FailureReason) => void {
  const showToast = useToast();
  return useCallback(
    (reason) => {
      if (isPlanRestriction(reason)) navigationRef.navigate('Plans', { restriction: reason });
      else showToast({ message: getFailureMessage(reason), tone: 'danger' });
    },
    [showToast],
  );
}

interface Action {
  /** Resolves to true on success. A call made while another is running, as by a double tap, resolves to false. */
  runAction: (action: () => Promise<ActionResult>) => Promise<boolean>;
  isRunning: boolean;
}

/** Runs one client action at a time and shows its failure. */
export function useAction(): Action {
  const showFailure = useShowFailure();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useCallback<Action['runAction']>(
    async (action) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        const result = await action();
        if (!result.isSuccess) showFailure(result.reason);
        return result.isSuccess;
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showFailure],
  );
  return { runAction, isRunning };
}
