import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';

import { listMedications, listPets } from '../../../domain/householdData';
import { getHistoryWindow } from '../../../domain/plans';
import { countDaysBetween, type LocalDate } from '../../../domain/time';
import { useAppState, useFormatter, useHouseholdData, useNowMs, usePlan, useToday } from '../../hooks';
import { LoadingState, TabScreen } from '../../primitives';
import { describeDay } from '../../text';
import { AsNeededSection } from './AsNeededSection';
import { BannerStack } from './banners/BannerStack';
import { EarlierDoses } from './EarlierDoses';
import { HeaderActions } from './HeaderActions';
import { SetupState } from './SetupState';
import { SyncBanner, useIsSyncBannerVisible } from './SyncBanner';
import { TodayDoses } from './TodayDoses';
import { useHeldValue, useLayoutHold } from './useLayoutHold';
import { WeekStrip } from './WeekStrip';

/** Returns the earlier day that the user chose, or null for today. Midnight returns the screen to today. */
function useEarlierDate(today: LocalDate): [LocalDate | null, (date: LocalDate) => void] {
  const [selection, setSelection] = useState<{ date: LocalDate; today: LocalDate } | null>(null);
  const selectDate = useCallback((date: LocalDate) => setSelection({ date, today }), [today]);
  const { startDate } = getHistoryWindow(usePlan(), today);
  const isEarlier = selection?.today === today && selection.date >= startDate && selection.date < today;
  return [isEarlier ? selection.date : null, selectDate];
}

export function TodayScreen(): ReactElement {
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const today = useToday();
  const formatter = useFormatter();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const isSyncBannerVisible = useIsSyncBannerVisible();
  const [earlierDate, selectDate] = useEarlierDate(today);
  const { isHeld, startHold } = useLayoutHold();
  // A tap paints its row first. The week's rings and the as-needed section follow in a second render.
  const deferredData = useDeferredValue(data);
  const deferredNowMs = useDeferredValue(nowMs);
  const bannerData = useHeldValue(data, isHeld);
  const bannerNotices = useHeldValue(
    useAppState((state) => state.notices),
    isHeld,
  );

  const date = earlierDate ?? today;
  const ageDays = countDaysBetween(date, today);
  const hasSchedule = isFirstSyncComplete && listMedications(data).length > 0;

  return (
    <TabScreen
      title={ageDays > 1 ? `${ageDays} days ago` : describeDay(date, today, formatter)}
      subtitle={formatter.formatDate(date, 'long')}
      headerRight={<HeaderActions selectedDate={date} onSelectDate={hasSchedule ? selectDate : undefined} />}
      footer={isSyncBannerVisible && <SyncBanner />}
      gap="lg"
    >
      {hasSchedule && <WeekStrip data={deferredData} nowMs={deferredNowMs} selectedDate={date} onSelect={selectDate} />}
      <BannerStack data={bannerData} notices={bannerNotices} />
      {!isFirstSyncComplete && (
        <LoadingState message="Getting your household's doses. They appear once this phone knows what has been given." />
      )}
      {isFirstSyncComplete && !hasSchedule && <SetupState pets={listPets(data)} />}
      {hasSchedule && earlierDate !== null && (
        <EarlierDoses data={data} nowMs={nowMs} date={earlierDate} onBackToToday={() => selectDate(today)} />
      )}
      {hasSchedule && earlierDate === null && (
        <>
          <TodayDoses key={today} data={data} nowMs={nowMs} isHeld={isHeld} onBeforeLog={startHold} />
          <AsNeededSection data={deferredData} nowMs={deferredNowMs} />
        </>
      )}
    </TabScreen>
  );
}
