import type { ReactElement } from 'react';

import type { useHistory } from '../../hooks';
import { Illustration } from '../../illustrations';
import { EmptyState, ErrorState, LoadingState, Sheet } from '../../primitives';

/** Shown while a dose's entries are not loaded, or after the dose has left the schedule. */
export function UnavailableSheet({ history }: { history: ReturnType<typeof useHistory> }): ReactElement {
  return (
    <Sheet title="Dose">
      {history.status === 'loading' && <LoadingState message="Checking whether anyone has logged it" />}
      {history.status === 'error' && (
        <ErrorState title="Can't show this dose" message={history.errorMessage} onRetry={history.retry} />
      )}
      {history.status === 'ready' && (
        <EmptyState
          illustration={<Illustration scene="asleep" width={180} />}
          title="No longer scheduled"
          message="This dose was moved or removed. Today shows what is due now."
        />
      )}
    </Sheet>
  );
}
