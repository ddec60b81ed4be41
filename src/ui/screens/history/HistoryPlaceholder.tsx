import type { ReactElement } from 'react';

import type { useHistory } from '../../hooks';
import { ErrorState, LoadingState } from '../../primitives';

/** Takes the place of records that `useHistory` has not loaded. */
export function HistoryPlaceholder({ history }: { history: ReturnType<typeof useHistory> }): ReactElement {
  if (history.status !== 'error') return <LoadingState message="Loading records" />;
  return <ErrorState title="Records unavailable" message={history.errorMessage} onRetry={history.retry} />;
}
