import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { useAppState, useClient } from '../../hooks';
import { Banner, Button, IconBadge, Row, Sheet, Stack, Text, useCloseSheet, useToast } from '../../primitives';
import { ReminderPreview } from './ReminderPreview';

const BENEFITS = [
  { icon: Lock, title: 'Log from the lock screen', detail: 'Answer without opening the app.' },
  { icon: Repeat, title: 'One follow-up', detail: 'A second reminder if a dose is still not logged.' },
  { icon: Users, title: "Quiet once it's given", detail: "It stops once anyone's log reaches this phone." },
];

/** Explains reminders before the system prompt, which iOS shows only once. */
export function NotificationPermissionScreen(): ReactElement {
  const { reminders, dependencies } = useClient();
  const closeSheet = useCloseSheet();
  const showToast = useToast();
  const permission = useAppState((state) => state.notificationPermission);
  const [isAsking, setIsAsking] = useState(false);
  const isDenied = permission === 'denied' && !isAsking;

  async function requestPermission(): Promise<void> {
    setIsAsking(true);
    const isGranted = (await reminders.requestPermission()) === 'granted';
    showToast({ message: isGranted ? 'Reminders are on' : 'No reminders on this phone. You can still log doses.' });
    closeSheet();
  }

  function openSettings(): void {
    void dependencies.system.openSettings();
    closeSheet();
  }

  const footer = (
    <>
      {isDenied ? (
        <Button label="Open settings" onPress={openSettings} />
      ) : (
        <Button label="Turn on reminders" icon={BellRing} loading={isAsking} onPress={requestPermission} />
      )}
      <Button label="Not now" variant="quiet" onPress={closeSheet} />
    </>
  );

  return (
    <Sheet title="Get a reminder for each dose" footer={footer}>
      {isDenied && (
        <Banner tone="warning" title="Notifications are blocked" message="Allow them in your phone's settings." />
      )}
      <ReminderPreview />
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title}>
          <IconBadge icon={icon} />
          <Stack flex gap="none">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
        </Row>
      ))}
    </Sheet>
  );
}
