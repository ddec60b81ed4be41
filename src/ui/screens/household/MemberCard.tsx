import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import type { Membership } from '../../../domain/household';
import { getAuthorName } from '../../../domain/householdData';
import { MemberAvatar } from '../../components';
import { useAction, useClient, useHouseholdSelector, useIsOwner, useUser } from '../../hooks';
import { IconButton, ListGroup, ListRow, SwitchRow, useConfirm, useToast } from '../../primitives';
import { useIsTextLarge } from '../../theme';

function describeRole({ role, canEdit }: Membership): string {
  if (role === 'owner') return 'Owner';
  return canEdit ? 'Member · logs doses and can edit' : 'Member · logs doses';
}

/** A member and their role. The owner also gets the controls for each other member. */
export function MemberCard({ member }: { member: Membership }): ReactElement {
  const { userId } = member;
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  const name = useHouseholdSelector((data) => getAuthorName(data, userId));
  const isSelf = useUser().id === userId;
  const isManageable = useIsOwner() && !isSelf;
  const isTextLarge = useIsTextLarge();
  const [requestedCanEdit, setRequestedCanEdit] = useState<boolean | null>(null);

  const setCanEdit = async (canEdit: boolean): Promise<void> => {
    setRequestedCanEdit(canEdit);
    await runAction(() => client.setMemberCanEdit(userId, canEdit));
    setRequestedCanEdit(null);
  };

  const removeMember = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message:
        "They'll stop seeing your pets and getting their reminders. The doses they logged stay, with their name.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed && (await runAction(() => client.removeMember(userId)))) {
      showToast({ message: `${name} was removed` });
    }
  };

  return (
    <ListGroup>
      <ListRow
        leading={!isTextLarge && <MemberAvatar userId={userId} />}
        title={isSelf ? `${name} (you)` : name}
        subtitle={describeRole(member)}
        trailing={
          isManageable && (
            <IconButton icon={UserMinus} aria-label={`Remove ${name}`} disabled={isRunning} onPress={removeMember} />
          )
        }
      />
      {isManageable && (
        <SwitchRow
          title="Can edit"
          subtitle="Pets, medications and refills"
          aria-label={`Can edit: ${name}`}
          value={requestedCanEdit ?? member.canEdit}
          disabled={isRunning}
          onChange={setCanEdit}
        />
      )}
    </ListGroup>
  );
}
