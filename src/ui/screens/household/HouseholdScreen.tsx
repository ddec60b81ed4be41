import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { formatCount } from '../../../domain/format';
import { getAuthorName, listMembers } from '../../../domain/householdData';
import { FirstSyncState, OfflineBanner } from '../../components';
import { useAppState, useHouseholdData, useIsOwner, usePlan } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { ListGroup, ListRow, Section, TabScreen, Text } from '../../primitives';
import { TIER_NAMES } from '../../text';
import { useTheme } from '../../theme';
import { OverLimitBanner } from '../plans/OverLimitBanner';
import { InviteSection } from './InviteSection';
import { MemberCard } from './MemberCard';
import { useLeaveHousehold } from './useLeaveHousehold';

export function HouseholdScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const data = useHouseholdData();
  const plan = usePlan();
  const isOwner = useIsOwner();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const { leaveHousehold, isLeaving } = useLeaveHousehold();
  const members = listMembers(data);

  if (!isFirstSyncComplete)
    return (
      <TabScreen title="Household">
        <FirstSyncState />
      </TabScreen>
    );

  return (
    <TabScreen title="Household" subtitle={`${formatCount(members.length, 'member')} · ${TIER_NAMES[plan.tier]} plan`}>
      <OfflineBanner message="Inviting, removing and leaving need a connection. You can still log doses." />
      <OverLimitBanner />

      <Section title="Members">
        {members.map((member) => (
          <MemberCard key={member.id} member={member} />
        ))}
        {!isOwner && (
          <Text variant="secondary">
            {getAuthorName(data, data.household.ownerId)} invites members and decides who can edit pets and medications.
          </Text>
        )}
      </Section>

      {isOwner && <InviteSection />}

      <ListGroup>
        <ListRow
          icon={Ticket}
          title="Join another household"
          subtitle="With an invite code"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
        {isOwner && members.length > 1 ? (
          <ListRow
            icon={DoorOpen}
            tone="neutral"
            title="Leave household"
            subtitle="As the owner, you can leave once you're the only member."
          />
        ) : (
          <ListRow
            icon={DoorOpen}
            tone="danger"
            title="Leave household"
            subtitle={isOwner ? 'Deletes it, with its pets and records' : undefined}
            trailing={isLeaving ? <ActivityIndicator aria-hidden color={colors.danger} /> : undefined}
            disabled={isLeaving}
            onPress={leaveHousehold}
          />
        )}
      </ListGroup>
    </TabScreen>
  );
}
