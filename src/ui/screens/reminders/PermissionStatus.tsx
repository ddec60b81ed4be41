import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { TEST_REMINDER_DELAY_SECONDS } from '../../../data/reminders/createReminders';
import { useAppState, useClient } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Banner, Button, Card, IconBadge, Row, Stack, Text, useToast } from '../../primitives';

/** Says whether this phone can show reminders, and offers the next step: to allow them, or to test them. */
export function PermissionStatus(): ReactElement {
  const { reminders, dependencies } = useClient();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const permission = useAppState((state) => state.notificationPermission);

  async function sendTestReminder(): Promise<void> {
    showToast(
      (await reminders.sendTestReminder())
        ? { message: `It arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds. Lock your phone to see it there.` }
        : { message: 'Your phone refused the reminder. Check its notification settings.', tone: 'danger' },
    );
  }

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Reminders are off"
        message="Allow notifications for Dosetail in your phone's settings. You can still log doses in the app."
        actions={[{ label: 'Open settings', onPress: () => void dependencies.system.openSettings() }]}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon={BellOff}
        title="Reminders are not set up"
        message="This phone won't remind you of a dose until you allow notifications."
        actions={[{ label: 'Set up', onPress: () => navigation.navigate('NotificationPermission') }]}
      />
    );
  }
  return (
    <Card gap="lg">
      <Row>
        <IconBadge icon={BellRing} tone="success" />
        <Stack flex gap="none">
          <Text variant="bodyStrong">Reminders are on</Text>
          <Text variant="secondary">Log Given or Skip right from the lock screen.</Text>
        </Stack>
      </Row>
      <Button label="Send a test reminder" icon={Send} variant="secondary" onPress={sendTestReminder} />
    </Card>
  );
}
