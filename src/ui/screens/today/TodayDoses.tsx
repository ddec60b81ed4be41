import { useMemo, useState, type ReactElement } from 'react';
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
  const logDose = useLogDose(onBeforeLog);
  const view = useMemo(() => getTodayView(data, nowMs, timeZone), [data, nowMs, timeZone]);
  const nextDoseKey = useHeldValue(view.nextDose?.key, isHeld);
  const nextDose = [...view.carriedOverDoses, ...view.doses].find(({ key }) => key === nextDoseKey);
  // The card never shrinks, so the list stays in place when a shorter dose follows a longer one.
  const [cardMinHeight, setCardMinHeight] = useState(0);

  return (
    <>
      <View
        style={{ minHeight: cardMinHeight }}
        onLayout={({ nativeEvent }) => setCardMinHeight(Math.max(cardMinHeight, Math.floor(nativeEvent.layout.height)))}
      >
        {nextDose ? (
          <NextDoseCard data={data} nowMs={nowMs} dose={nextDose} counts={view.counts} onLog={logDose} />
        ) : (
          <DayEndCard data={data} view={view} />
        )}
      </View>
      <DoseList title="From earlier days" doses={view.carriedOverDoses} onLog={logDose} showDay />
      <DoseList title="Schedule" doses={view.doses} onLog={logDose} />
    </>
  );
}
