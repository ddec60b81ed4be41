import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { RECENT_DAY_COUNT } from '../../../domain/doses/today';
import { listRecentDays } from '../../../domain/history/historyMonth';
import { getTrailingRange } from '../../../domain/history/ranges';
import { useHistory, useHouseholdData, useNowMs, useTimeZone, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Card, Section, Text } from '../../primitives';
import { DayGroup } from './DayGroup';
import { HistoryPlaceholder } from './HistoryPlaceholder';

const MAX_DOSE_COUNT = 4;

export function RecentHistorySection({ petId }: { petId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  const today = useToday();
  const range = useMemo(() => getTrailingRange(RECENT_DAY_COUNT, today), [today]);
  const history = useHistory(range);
  const isReady = history.status === 'ready';
  const days = useMemo(
    () => (isReady ? listRecentDays(data, { range, petId, maxDoseCount: MAX_DOSE_COUNT }, nowMs, timeZone) : []),
    [isReady, data, range, petId, nowMs, timeZone],
  );

  const openHistory = (): void => navigation.navigate('History', { petId });
  return (
    <Section title="Recent doses" gap="lg" action={{ label: 'Full history', onPress: openHistory }}>
      {!isReady && <HistoryPlaceholder history={history} />}
      {isReady && days.length === 0 && (
        <Card>
          <Text color="textSubtle">
            No doses in the last {RECENT_DAY_COUNT} days. Given, skipped and missed doses appear here.
          </Text>
        </Card>
      )}
      {days.map((day) => (
        <DayGroup key={day.date} day={day} />
      ))}
    </Section>
  );
}
