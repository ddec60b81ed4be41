import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { NotificationCenter } from '../../../src/data/reminders/ports';
import { Button, ChipGroup, Section } from '../../../src/ui/primitives';
import type { DevPhone } from '../../devPhone';
import type { FakeNotificationCenter } from '../../fakes/notifications';
import type { PushMode } from '../../fakes/push';
import { FakeNotificationsPanel } from './FakeNotificationsPanel';

const PUSH_MODE_OPTIONS: { label: string; value: PushMode }[] = [
  { label: 'Deliver', value: 'deliver' },
  { label: 'Drop', value: 'drop' },
  { label: 'Delay', value: 'delay' },
];

function isFake(notifications: NotificationCenter): notifications is FakeNotificationCenter {
  return 'performAction' in notifications;
}

/** On a phone the notifications are the OS's own, so only the push controls appear. */
export function RemindersPanel({ phone }: { phone: DevPhone }): ReactElement {
  const { client, notifications, push } = phone;
  const { mode, delayedMessages, receivedCount } = useStore(push.store);
  return (
    <>
      {isFake(notifications) && <FakeNotificationsPanel client={client} notifications={notifications} />}
      <Section title={`Silent push (${receivedCount} received)`}>
        <ChipGroup aria-label="Silent push" options={PUSH_MODE_OPTIONS} value={mode} onChange={push.setMode} />
        {delayedMessages.length > 0 && (
          <Button
            variant="secondary"
            label={`Deliver ${delayedMessages.length} delayed`}
            onPress={() => void push.releaseDelayed()}
          />
        )}
      </Section>
    </>
  );
}
