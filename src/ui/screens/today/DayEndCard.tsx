import { minBy } from 'es-toolkit/array/minBy';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iterateSlots } from '../../../domain/doses/slotSearch';
import type { TodayView } from '../../../domain/doses/today';
import { formatCount } from '../../../domain/format';
import { listMedications, type HouseholdData } from '../../../domain/householdData';
import { addDays } from '../../../domain/time';
import { useFormatter } from '../../hooks';
import { Illustration } from '../../illustrations';
import { Card, IconBadge, Stack, Text } from '../../primitives';
import { describeDay } from '../../text';
import { describeCounts } from './countText';

/** Replaces the next-dose card when nothing more is due today. It never says "all done" over a missed dose. */
export function DayEndCard({ data, view }: { data: HouseholdData; view: TodayView }): ReactElement {
  const formatter = useFormatter();
  const unloggedCount = view.counts.missed + view.carriedOverDoses.filter(({ entries }) => entries.length === 0).length;
  const upcomingSlots = listMedications(data).flatMap((medication) => {
    const [slot] = iterateSlots(medication, addDays(view.date, 1), formatter.timeZone);
    return slot ?? [];
  });
  const nextSlot = minBy(upcomingSlots, ({ scheduledAt }) => scheduledAt);
  const nextText = nextSlot && (
    <Text variant="secondary" align="center">
      Next dose: {describeDay(nextSlot.date, view.date, formatter)}, {formatter.formatTime(nextSlot.scheduledAt)}
    </Text>
  );

  const isAllDone = unloggedCount === 0 && view.counts.total > 0;
  const title = isAllDone ? 'All done for today' : 'Nothing scheduled today';
  return (
    <Card tone={isAllDone ? 'accent' : undefined} style={styles.card}>
      {unloggedCount > 0 ? <IconBadge icon={ClockAlert} tone="warning" /> : <Illustration scene="asleep" width={168} />}
      <Stack gap="xs">
        <Text variant="subheading" role="heading" align="center">
          {unloggedCount > 0 ? `${formatCount(unloggedCount, 'dose')} not logged` : title}
        </Text>
        {unloggedCount > 0 && (
          <Text color="textSubtle" align="center">
            Nothing else is due today. You can still log a late dose below.
          </Text>
        )}
        {isAllDone && <Text align="center">{describeCounts(view.counts)}</Text>}
        {nextText}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
