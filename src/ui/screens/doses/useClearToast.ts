import { useEffect } from 'react';

import { useToast } from '../../primitives';

/** Hides the previous dose's toast when a dose sheet opens, since its Undo would seem to belong to the sheet. */
export function useClearToast(): void {
  const showToast = useToast();
  useEffect(() => showToast(null), [showToast]);
}
