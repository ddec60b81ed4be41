import { minBy } from 'es-toolkit/array/minBy';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { listNextSlots } from '../../../domain/doses/slotSearch';
import { listMedications } from '../../../domain/householdData';
import { REMINDER_ACTIONS } from '../../../domain/reminders/notification';
import { getReminderText } from '../../../domain/reminders/reminderText';
import { useAppState, useFormatter, useHouseholdData, useNowMs } from '../../hooks';
import { Logo } from '../../illustrations';
import { Divider, Row, Stack, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing } from '../../theme';

const LOGO_SIZE = 36;
const FALLBACK_TEXT = { title: 'A dose is due', body: 'Each reminder names the pet, medication, amount and time.' };

/** A picture of the household's next reminder as the lock screen shows it. It has no working control. */
export function ReminderPreview(): ReactElement {
  const styles = useStyles();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const { title, body } = useMemo(() => {
    const slots = listMedications(data).flatMap((medication) =>
      listNextSlots(medication, nowMs, formatter.timeZone, 1),
    );
    const slot = minBy(slots, ({ scheduledAt }) => scheduledAt);
    return slot ? getReminderText({ data, formatter, deviceTimeZone }, slot, 'reminder') : FALLBACK_TEXT;
  }, [data, formatter, deviceTimeZone, nowMs]);

  return (
    <View accessible role="img" aria-label={`Example reminder: ${title}, ${body}`} style={styles.notification}>
      <Row align="flex-start" padding="md">
        <Logo size={LOGO_SIZE} />
        <Stack flex gap="none">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {body}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row justify="space-around" padding="md" wrap>
        {REMINDER_ACTIONS.map(({ label }) => (
          <Text key={label} variant="secondaryStrong" color="textSubtle">
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notification: {
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
}));
