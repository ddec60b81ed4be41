import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppClient } from '../../../src/data/appClient';
import type { NotificationPermission } from '../../../src/data/appState';
import { hasReminderActions, REMINDER_ACTIONS } from '../../../src/domain/reminders/notification';
import { getLocalDate, getLocalTime } from '../../../src/domain/time';
import { Button, Card, Chip, ChipGroup, ListGroup, ListRow, Row, Section, Text } from '../../../src/ui/primitives';
import type { FakeNotificationCenter } from '../../fakes/notifications';

const DELIVERY_POLL_INTERVAL_MS = 1000;
const COLLAPSED_PENDING_COUNT = 4;
const PERMISSION_OPTIONS: { label: string; value: NotificationPermission }[] = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
];
const OPEN_ACTION = { action: 'open', label: 'Open' } as const;

interface FakeNotificationsPanelProps {
  client: AppClient;
  notifications: FakeNotificationCenter;
}

/** Stands in for the lock screen and the system settings in the browser preview. */
export function FakeNotificationsPanel({ client, notifications }: FakeNotificationsPanelProps): ReactElement {
  const { permission, pending, delivered } = useStore(notifications.store);
  const timeZone = useStore(client.store, (state) => state.deviceTimeZone);
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => void notifications.getState(), DELIVERY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  async function setPermission(value: NotificationPermission): Promise<void> {
    await notifications.setPermission(value);
    await client.reminders.reconcile();
  }

  const formatInstant = (instantMs: number): string =>
    `${getLocalDate(instantMs, timeZone).slice(5)} ${getLocalTime(instantMs, timeZone)}`;

  return (
    <>
      <Section title="Notification permission">
        <ChipGroup
          aria-label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={setPermission}
        />
      </Section>
      <Section title={`Lock screen (${delivered.length})`}>
        {delivered.length === 0 && <Text variant="secondary">Move the clock past a pending notification.</Text>}
        {delivered.map((notification) => (
          <Card key={notification.id} gap="sm">
            <Text variant="bodyStrong">{notification.title}</Text>
            <Text variant="secondary">{notification.body}</Text>
            <Row gap="xs" wrap>
              {[...(hasReminderActions(notification) ? REMINDER_ACTIONS : []), OPEN_ACTION].map(({ action, label }) => (
                <Chip
                  key={action}
                  label={label}
                  aria-label={`${label} on notification: ${notification.title}`}
                  onPress={() => void notifications.performAction(notification.id, action)}
                />
              ))}
            </Row>
          </Card>
        ))}
      </Section>
      <Section title={`Pending (${pending.length} of ${notifications.pendingLimit})`}>
        {pending.length > 0 && (
          <ListGroup>
            {(isExpanded ? pending : pending.slice(0, COLLAPSED_PENDING_COUNT)).map(({ id, title, body, fireAtMs }) => (
              <ListRow key={id} title={title} subtitle={body} value={fireAtMs ? formatInstant(fireAtMs) : 'Now'} />
            ))}
          </ListGroup>
        )}
        {pending.length > COLLAPSED_PENDING_COUNT && (
          <Button
            variant="quiet"
            label={isExpanded ? 'Show fewer' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Section>
    </>
  );
}
