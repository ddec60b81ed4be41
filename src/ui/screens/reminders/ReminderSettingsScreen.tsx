import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import type { Preferences } from '../../../data/appState';
import { formatDuration } from '../../../domain/format';
import { FOLLOW_UP_DELAY_MS } from '../../../domain/reminders/timing';
import { MINUTE_MS } from '../../../domain/time';
import { useAppState, useClient, useShowFailure } from '../../hooks';
import { ListGroup, Screen, Section, SegmentedControl, SwitchRow, Text } from '../../primitives';
import { PermissionStatus } from './PermissionStatus';

function formatMinutes(minuteCount: number): string {
  return formatDuration(minuteCount * MINUTE_MS);
}

const LEAD_TIME_OPTIONS = [0, 5, 15, 30].map((value) => ({
  value,
  label: value === 0 ? 'On time' : formatMinutes(value),
  'aria-label': value === 0 ? 'On time' : `${value} minutes early`,
}));
const SNOOZE_OPTIONS = [5, 10, 15, 30].map((value) => ({
  value,
  label: formatMinutes(value),
  'aria-label': `Snooze for ${value} minutes`,
}));

export function ReminderSettingsScreen(): ReactElement {
  const client = useClient();
  const showFailure = useShowFailure();
  const { leadTimeMinutes, snoozeMinutes, isFollowUpEnabled } = useAppState((state) => state.preferences);

  async function savePreferences(patch: Partial<Preferences>): Promise<void> {
    const result = await client.updatePreferences(patch);
    if (!result.isSuccess) showFailure(result.reason);
  }

  return (
    <Screen title="Reminders">
      <PermissionStatus />
      <Section title="Lead time">
        <SegmentedControl
          aria-label="Lead time"
          options={LEAD_TIME_OPTIONS}
          value={leadTimeMinutes}
          onChange={(value) => savePreferences({ leadTimeMinutes: value })}
        />
        <Text variant="secondary">
          {leadTimeMinutes === 0
            ? 'Each reminder arrives when its dose is due.'
            : `Each reminder arrives ${leadTimeMinutes} minutes before its dose is due.`}
        </Text>
      </Section>
      <Section title="Snooze length">
        <SegmentedControl
          aria-label="Snooze length"
          options={SNOOZE_OPTIONS}
          value={snoozeMinutes}
          onChange={(value) => savePreferences({ snoozeMinutes: value })}
        />
        <Text variant="secondary">Snooze quiets only this phone, and logs nothing.</Text>
      </Section>
      <Section title="If a dose isn't logged">
        <ListGroup>
          <SwitchRow
            icon={Repeat}
            title="Follow-up reminder"
            subtitle={`Once, ${FOLLOW_UP_DELAY_MS / MINUTE_MS} minutes after it was due`}
            value={isFollowUpEnabled}
            onChange={(value) => savePreferences({ isFollowUpEnabled: value })}
          />
        </ListGroup>
      </Section>
      <Text variant="secondary">
        These settings apply to this phone. Open Dosetail every few days, so that it can line up the next reminders.
      </Text>
    </Screen>
  );
}
