import type { ReactElement } from 'react';

import { useClient } from '../hooks';
import { Button, useConfirm } from '../primitives';
import { RecoveryView } from './RecoveryView';

/** Unreadable stored data is never overwritten, so signing out is the only way past data that stays unreadable. */
export function StorageErrorView(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();

  const signOut = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Sign out and start over?',
      message: "Changes that hadn't synced yet will be lost. Everything else comes back when you sign in again.",
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isConfirmed) await client.signOut();
  };

  return (
    <RecoveryView
      title="Can't open your data"
      message="Nothing has been deleted. Check that your phone has free storage, and try again."
      onRetry={() => void client.start()}
    >
      <Button label="Sign out and start over" variant="quiet" onPress={signOut} />
    </RecoveryView>
  );
}
