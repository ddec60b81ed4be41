import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTodayView } from '../../../domain/doses/today';
import type { HouseholdData } from '../../../domain/householdData';
import { useTimeZone } from '../../hooks';
import { useLogDose } from '../doses/useLogDose';
import { DayEndCard } from './DayEndCard';
import { DoseList } from './DoseList';
import { NextDoseCard } from './NextDoseCard';
import { useHeldValue } from './useLayoutHold';

interface TodayDosesProps {
  data: HouseholdData;
  nowMs: number;
  isHeld: boolean;
  onBeforeLog: () => void;
}

export function TodayDoses({ data, nowMs, isHeld, onBeforeLog }: TodayDosesProps): ReactElement {
  const timeZone = useTimeZone();
  const view = useMemo(() => getTodayView(data, nowMs, timeZone), [data, nowMs, timeZone]);
  const nextDoseKey = useHeldValue(view.nextDose?.key, isHeld);
  const cardData = useHeldValue(data, isHeld);
  const nextDose = [...view.carriedOverDoses, ...view.doses].find(({ key }) => key === nextDoseKey);

  // From a tap until the user leaves the screen the card does not shrink, so a shorter one does not pull the list up.
  const cardHeightRef = useRef(0);
  const [cardMinHeight, setCardMinHeight] = useState(0);
  useFocusEffect(useCallback(() => () => setCardMinHeight(0), []));
  const logDose = useLogDose(
    useCallback(() => {
      startTransition(() => setCardMinHeight(cardHeightRef.current));
      onBeforeLog();
    }, [onBeforeLog]),
  );

  return (
    <>
      <View
        style={{ minHeight: cardMinHeight }}
        onLayout={({ nativeEvent }) => {
          cardHeightRef.current = nativeEvent.layout.height;
        }}
      >
        {nextDose ? (
          <NextDoseCard data={cardData} nowMs={nowMs} dose={nextDose} counts={view.counts} onLog={logDose} />
        ) : (
          <DayEndCard data={data} view={view} />
        )}
      </View>
      <DoseList title="From earlier days" doses={view.carriedOverDoses} onLog={logDose} showDay />
      <DoseList title="Schedule" doses={view.doses} onLog={logDose} />
    </>
  );
}
