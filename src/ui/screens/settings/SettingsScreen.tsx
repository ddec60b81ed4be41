import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import type { AppState, Preferences } from '../../../data/appState';
import { MemberAvatar } from '../../components';
import { useAction, useAppState, useClient, useHouseholdSelector, usePlan, useUser } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import {
  Card,
  type ChoiceOption,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Section,
  SegmentedControl,
  Stack,
  TabScreen,
  Text,
  useConfirm,
} from '../../primitives';
import { TIER_NAMES } from '../../text';
import { useIsTextLarge } from '../../theme';
import { getTimeZoneName } from '../household/timeZoneText';
import { describeUnsyncedChanges } from './unsyncedText';

const AVATAR_SIZE = 56;

const APPEARANCE_OPTIONS: ChoiceOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

function describeReminders({ notificationPermission, preferences: { leadTimeMinutes } }: AppState): string {
  if (notificationPermission !== 'granted') return 'Off';
  return leadTimeMinutes === 0 ? 'On time' : `${leadTimeMinutes} min before`;
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const client = useClient();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const isTextLarge = useIsTextLarge();
  const user = useUser();
  const plan = usePlan();
  const household = useHouseholdSelector((data) => data.household);
  const appearance = useAppState((state) => state.preferences.appearance);
  const reminderSummary = useAppState(describeReminders);
  const pendingChangeCount = useAppState((state) => state.pendingChanges.length);

  const signOut = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: `${describeUnsyncedChanges(pendingChangeCount)}Reminders stop on this phone until you sign in again.`,
      confirmLabel: pendingChangeCount > 0 ? 'Sign out anyway' : 'Sign out',
      destructive: true,
    });
    if (isConfirmed) await runAction(() => client.signOut());
  };

  return (
    <TabScreen title="Settings" subtitle="Your account and this phone">
      <Card aria-label={`Profile, ${user.displayName}, ${user.email}`} onPress={() => navigation.navigate('Profile')}>
        <Row gap="lg">
          {!isTextLarge && <MemberAvatar userId={user.id} size={AVATAR_SIZE} />}
          <Stack flex gap="none">
            <Text variant="subheading">{user.displayName}</Text>
            <Text variant="secondary">{user.email}</Text>
          </Stack>
          <Icon icon={ChevronRight} />
        </Row>
      </Card>

      <Section title="Doses and plan">
        <ListGroup>
          <ListRow
            icon={Bell}
            title="Reminders"
            value={reminderSummary}
            onPress={() => navigation.navigate('ReminderSettings')}
          />
          <ListRow
            icon={Globe}
            title="Time zone"
            value={household.isTimeZonePinned ? getTimeZoneName(household.timeZone) : "This phone's"}
            onPress={() => navigation.navigate('TimeZone')}
          />
          <ListRow icon={Gem} title="Plan" value={TIER_NAMES[plan.tier]} onPress={() => navigation.navigate('Plans')} />
        </ListGroup>
      </Section>

      <Section title="Appearance">
        <SegmentedControl
          aria-label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => runAction(() => client.updatePreferences({ appearance: value }))}
        />
      </Section>

      <Section title="About">
        <ListGroup>
          <ListRow icon={Stethoscope} title="Disclaimer" onPress={() => navigation.navigate('Disclaimer')} />
          <ListRow icon={ShieldCheck} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </ListGroup>
      </Section>

      <Section title="Account">
        <ListGroup>
          <ListRow icon={LogOut} tone="neutral" title="Sign out" onPress={signOut} />
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
    </TabScreen>
  );
}
