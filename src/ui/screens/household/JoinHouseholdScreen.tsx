import BellOff from 'lucide-react-native/icons/bell-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { formatCount } from '../../../domain/format';
import { normalizeCode } from '../../../domain/household';
import { getAuthorName, type HouseholdData, listMembers, listPets } from '../../../domain/householdData';
import { FirstSyncState, OfflineBanner } from '../../components';
import { useAppState, useClient, useHouseholdData, useIsOwner } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import {
  Banner,
  Button,
  EmptyState,
  ErrorText,
  FormTextField,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '../../primitives';
import { getFailureMessage } from '../../text';
import { formatInviteCode, isInviteFailure, validateInviteCode } from './inviteText';

const TITLE = 'Join a household';

/** Returns what the user gives up by joining, or null for an owner with no pets. */
function getJoinWarning(data: HouseholdData, isOwner: boolean): { title: string; message: string } | null {
  if (!isOwner) {
    return {
      title: `You'll leave ${getAuthorName(data, data.household.ownerId)}'s household`,
      message: 'Its pets and reminders leave this phone, and you need a new invite to come back.',
    };
  }
  const pets = listPets(data);
  if (pets.length === 0) return null;
  return {
    title: `Reminders for ${pets.length === 1 ? pets[0]?.name : `your ${pets.length} pets`} will stop`,
    message: "You'll see only the other household's pets. Yours are kept, and come back if you leave it.",
  };
}

export function JoinHouseholdScreen({ route, navigation }: ScreenProps<'JoinHousehold'>): ReactElement {
  const linkedCode = route.params?.inviteCode;
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const data = useHouseholdData();
  const isOwner = useIsOwner();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const pendingChangeCount = useAppState((state) => state.pendingChanges.length);
  const { control, handleSubmit, setError, formState } = useForm({
    values: { inviteCode: linkedCode ? formatInviteCode(linkedCode) : '' },
  });
  const warning = getJoinWarning(data, isOwner);

  const joinHousehold = handleSubmit(async ({ inviteCode }) => {
    if (warning && !(await confirm({ ...warning, confirmLabel: 'Join anyway' }))) return;
    const result = await client.joinHousehold(normalizeCode(inviteCode));
    if (result.isSuccess) showToast({ message: "You've joined the household" });
    else
      setError(isInviteFailure(result.reason) ? 'inviteCode' : 'root', { message: getFailureMessage(result.reason) });
  });

  if (!isFirstSyncComplete)
    return (
      <Screen title={TITLE}>
        <FirstSyncState />
      </Screen>
    );
  if (isOwner && listMembers(data).length > 1) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Users}
          title="Your household has other members"
          message="They rely on your plan and schedule. To join another household, remove them first."
          action={{ label: 'See members', onPress: () => navigation.popTo('Tabs', { screen: 'Household' }) }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button
            label="Join household"
            loading={formState.isSubmitting}
            disabled={pendingChangeCount > 0}
            onPress={joinHousehold}
          />
        </>
      }
    >
      <Text color="textSubtle">
        {"You'll share the household's pets, schedule and plan. Its owner creates the invite on their Household tab."}
      </Text>
      <FormTextField
        control={control}
        name="inviteCode"
        rules={{ validate: validateInviteCode }}
        label="Invite code"
        placeholder="ABCD-2345"
        icon={Ticket}
        keypad="code"
        autoFocus={!linkedCode}
        returnKeyType="done"
      />
      {pendingChangeCount > 0 && (
        <Banner
          tone="neutral"
          icon={CloudUpload}
          title={`${formatCount(pendingChangeCount, 'change')} must sync first`}
          message="You can join as soon as everything on this phone has reached the server. Check your connection."
        />
      )}
      {pendingChangeCount === 0 && <OfflineBanner message="Joining a household needs a connection." />}
      {warning && <Banner tone="warning" icon={BellOff} {...warning} />}
    </Screen>
  );
}
