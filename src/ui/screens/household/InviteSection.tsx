import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { isInviteOpen } from '../../../domain/household';
import { getPlanUsage } from '../../../domain/householdData';
import { useAction, useClient, useHouseholdData, useNowMs, usePlan } from '../../hooks';
import { Illustration } from '../../illustrations';
import { Button, Card, Section, Stack, Text } from '../../primitives';
import { TIER_NAMES } from '../../text';
import { usePlanGate } from '../plans/usePlanGate';
import { InviteCard } from './InviteCard';

const ILLUSTRATION_WIDTH = 168;

/** The owner's open invites, and the button that creates one. */
export function InviteSection(): ReactElement {
  const client = useClient();
  const data = useHouseholdData();
  const plan = usePlan();
  const nowMs = useNowMs();
  const { runAction, isRunning } = useAction();

  const usage = getPlanUsage(data, nowMs);
  const freeSeatCount = plan.maxMembers - usage.memberCount;
  const openInvites = Object.values(data.invites)
    .filter((invite) => isInviteOpen(invite, nowMs))
    .sort((first, second) => first.expiresAt - second.expiresAt);

  const createInvite = usePlanGate('memberLimit', () => void runAction(() => client.createInvite()));

  if (openInvites.length > 0) {
    return (
      <Section title="Invites">
        {openInvites.map((invite) => (
          <InviteCard key={invite.id} invite={invite} isHouseholdFull={freeSeatCount <= 0} />
        ))}
        {openInvites.length < freeSeatCount && (
          <Button
            label="Invite someone else"
            variant="dashed"
            icon={UserPlus}
            loading={isRunning}
            onPress={createInvite}
          />
        )}
      </Section>
    );
  }

  const isAlone = usage.memberCount === 1;
  const limitText = `${TIER_NAMES[plan.tier]} is for ${plan.maxMembers === 1 ? 'one person' : `${plan.maxMembers} people`}. Upgrade to add someone.`;
  return (
    <Section title="Invites">
      <Card gap="lg">
        <Stack gap="xs" align="center">
          {isAlone && <Illustration scene="together" width={ILLUSTRATION_WIDTH} />}
          <Text variant="subheading" align="center">
            {isAlone ? 'Share the schedule' : 'Does anyone else give doses?'}
          </Text>
          <Text color="textSubtle" align="center">
            When one of you logs a dose, everyone sees who gave it and their reminders stop.
          </Text>
        </Stack>
        <Button label="Invite someone" icon={UserPlus} loading={isRunning} onPress={createInvite} />
        {freeSeatCount <= 0 && (
          <Text variant="secondary" align="center">
            {limitText}
          </Text>
        )}
      </Card>
    </Section>
  );
}
