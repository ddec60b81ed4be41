import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useAppState } from '../hooks';
import { Banner } from '../primitives';

/** Shows `message`, which says what being offline means on this screen, only while the phone is offline. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const isOffline = useAppState((state) => state.isOffline);
  return isOffline ? <Banner tone="neutral" icon={CloudOff} title="You're offline" message={message} /> : null;
}

/** For a screen whose edits wait in the queue. */
export function OfflineEditBanner(): ReactElement {
  return <OfflineBanner message="You can still make changes. They reach other phones when you're back online." />;
}
