import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import type { FailureReason } from '../../../data/appClient';
import { FirstSyncState, OfflineBanner } from '../../components';
import { useAppState, useClient, useHouseholdData, useUser } from '../../hooks';
import { Button, ErrorText, Screen, useConfirm, useToast } from '../../primitives';
import { getFailureMessage } from '../../text';
import { listDeletionEffects } from './deletionText';
import { Statement } from './Statement';

export function DeleteAccountScreen(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const data = useHouseholdData();
  const user = useUser();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const pendingChangeCount = useAppState((state) => state.pendingChanges.length);
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);

  const deleteAccount = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${user.email} will be deleted for good. This can't be undone.`,
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (!isConfirmed) return;
    setFailureReason(null);
    setIsDeleting(true);
    const result = await client.deleteAccount();
    setIsDeleting(false);
    if (result.isSuccess) showToast({ message: 'Your account has been deleted' });
    else setFailureReason(result.reason);
  };

  if (!isFirstSyncComplete)
    return (
      <Screen title="Delete account">
        <FirstSyncState />
      </Screen>
    );

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <ErrorText message={failureReason && `The deletion didn't finish. ${getFailureMessage(failureReason)}`} />
          <Button label="Delete my account" variant="danger" loading={isDeleting} onPress={deleteAccount} />
        </>
      }
    >
      <OfflineBanner message="Deleting your account needs a connection." />
      <Statement
        icon={TriangleAlert}
        tone="danger"
        heading="This can't be undone"
        summary="Here is what happens."
        points={listDeletionEffects(data, user, pendingChangeCount)}
      />
    </Screen>
  );
}
