import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { listDosesOnDate, type Dose } from '../../../domain/doses/dose';
import { getDoseAddress, type DoseAction } from '../../../domain/doses/doseEntry';
import { countDoses } from '../../../domain/doses/today';
import type { LocalDate } from '../../../domain/time';
import { useHistory, useHouseholdData, useNowMs, useTimeZone } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { RootNavigation } from '../../navigation/routes';
import { Button, Card, EmptyState, ErrorState, LoadingState, Row, Text } from '../../primitives';
import { useLogDose } from '../doses/useLogDose';
import { describeCounts } from './countText';
import { DayProgress } from './DayRing';
import { DoseList } from './DoseList';

interface EarlierDosesProps {
  date: LocalDate;
  onBackToToday: () => void;
}

export function EarlierDoses({ date, onBackToToday }: EarlierDosesProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const history = useHistory({ startDate: date, endDate: date });
  const nowMs = useNowMs();
  const doses = listDosesOnDate(useHouseholdData(), date, useTimeZone());
  const logDose = useLogDose();

  // Given opens the details, which ask for the real time.
  const logEarlierDose = useCallback(
    (dose: Dose, action: DoseAction) => {
      if (action === 'given') navigation.navigate('DoseDetail', getDoseAddress(dose));
      else void logDose(dose, action);
    },
    [navigation, logDose],
  );

  const backAction = { label: 'Back to today', onPress: onBackToToday };
  if (history.status !== 'ready') {
    return (
      <>
        {history.status === 'loading' ? (
          <LoadingState message="Loading this day" />
        ) : (
          <ErrorState title="Can't show this day" message={history.errorMessage} onRetry={history.retry} />
        )}
        <Button {...backAction} variant="secondary" />
      </>
    );
  }
  if (doses.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration scene="asleep" width={200} />}
        title="No doses on this day"
        action={backAction}
      />
    );
  }

  const counts = countDoses(doses, nowMs);
  return (
    <>
      <Card>
        <Row gap="lg">
          {counts.total > 0 && <DayProgress counts={counts} />}
          <Text variant="subheading">{describeCounts(counts)}</Text>
        </Row>
        <Button {...backAction} variant="secondary" />
      </Card>
      <DoseList title="Schedule" doses={doses.filter(({ isAsNeeded }) => !isAsNeeded)} onLog={logEarlierDose} />
      <DoseList title="As needed" doses={doses.filter(({ isAsNeeded }) => isAsNeeded)} onLog={logEarlierDose} />
    </>
  );
}
