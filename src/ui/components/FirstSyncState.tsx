import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useAppState } from '../hooks';
import { EmptyState, LoadingState } from '../primitives';

/** Replaces a screen's body until the first sync completes, while the members, plan and pets can still be missing. */
export function FirstSyncState(): ReactElement {
  const isOffline = useAppState((state) => state.isOffline);
  if (!isOffline) return <LoadingState message="Loading your household" />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Your household isn't on this phone yet"
      message="Connect to the internet, and it will load by itself."
    />
  );
}
