import { useCallback } from 'react';

import { getDoseAddress, type DoseAddress } from '../../../domain/doses/doseEntry';
import { useClient, useShowFailure } from '../../hooks';
import { useToast } from '../../primitives';

/** Returns a stable function that removes one of the user's entries, and resolves to whether that was stored. */
export function useUndoEntry(): (address: DoseAddress, logId: string) => Promise<boolean> {
  const client = useClient();
  const showToast = useToast();
  const showFailure = useShowFailure();
  return useCallback(
    async (address, logId) => {
      const result = await client.submitChange({ type: 'undoDose', logId, ...getDoseAddress(address) });
      if (result.isSuccess) showToast({ message: 'Entry removed' });
      else showFailure(result.reason);
      return result.isSuccess;
    },
    [client, showToast, showFailure],
  );
}
