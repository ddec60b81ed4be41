import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './Confirm';

/**
 * Asks before the route closes while `hasEdits` is true, by any means: back button, swipe or backdrop.
 * Returns `allowLeave`, to call before navigating away after a save or delete.
 */
export function useDiscardGuard(hasEdits: boolean, message = 'What you entered here will not be saved.'): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
