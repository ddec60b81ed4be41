import { formatCount } from '../../../domain/format';
import { listPets } from '../../../domain/householdData';
import { useAction, useAppState, useClient, useHouseholdSelector, useIsOwner, useUser } from '../../hooks';
import { useConfirm, useToast } from '../../primitives';
import { describeUnsyncedChanges } from '../settings/unsyncedText';

/** Asks first, and says what is lost. */
export function useLeaveHousehold(): { leaveHousehold: () => Promise<void>; isLeaving: boolean } {
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  const isOwner = useIsOwner();
  const { ownedHouseholdId } = useUser();
  const petCount = useHouseholdSelector((data) => listPets(data).length);
  const pendingChangeCount = useAppState((state) => state.pendingChanges.length);

  const describeConsequences = (): string => {
    if (isOwner) {
      const petText = petCount > 0 ? `, with ${formatCount(petCount, 'pet')} and every medication and record` : '';
      return `You're the only member, so the household is deleted${petText}. Its plan ends too. This can't be undone.`;
    }
    const destination = ownedHouseholdId ? 'You return to your own household.' : 'You get a household of your own.';
    return `The household's pets and reminders leave this phone, and you need a new invite to come back. ${destination}`;
  };

  const leaveHousehold = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Leave this household?',
      message: describeUnsyncedChanges(pendingChangeCount) + describeConsequences(),
      confirmLabel: isOwner ? 'Leave and delete' : 'Leave',
      destructive: true,
    });
    if (isConfirmed && (await runAction(() => client.leaveHousehold()))) {
      showToast({ message: 'You left the household' });
    }
  };

  return { leaveHousehold, isLeaving: isRunning };
}
