import { pick } from 'es-toolkit/object/pick';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '../../../data/appState';
import { listMedications, listPets, type HouseholdData } from '../../../domain/householdData';
import { countDaysBetween, getLocalDate, type LocalDate } from '../../../domain/time';
import { FirstSyncState } from '../../components';
import { useAppState, useFormatter, useHistoryWindow, useHouseholdData } from '../../hooks';
import { TabScreen } from '../../primitives';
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
  const { startDate } = useHistoryWindow();
  const isEarlier = selection?.today === today && selection.date >= startDate && selection.date < today;
  return [isEarlier ? selection.date : null, selectDate];
}

interface TodayContentProps extends Pick<AppState, 'nowMs' | 'notices' | 'isFirstSyncComplete'> {
  data: HouseholdData;
  isSyncBannerVisible: boolean;
  isHeld: boolean;
  startHold: () => void;
}

const TodayContent = memo(function TodayContent(props: TodayContentProps): ReactElement {
  const { data, nowMs, notices, isFirstSyncComplete, isSyncBannerVisible, isHeld, startHold } = props;
  const formatter = useFormatter();
  const today = getLocalDate(nowMs, formatter.timeZone);
  const [earlierDate, selectDate] = useEarlierDate(today);
  const bannerData = useHeldValue(data, isHeld);
  const bannerNotices = useHeldValue(notices, isHeld);

  const date = earlierDate ?? today;
  const ageDays = countDaysBetween(date, today);
  const hasSchedule = isFirstSyncComplete && listMedications(data).length > 0;

  return (
    <TabScreen
      title={ageDays > 1 ? `${ageDays} days ago` : describeDay(date, today, formatter)}
      subtitle={formatter.formatDate(date, 'long')}
      headerRight={<HeaderActions selectedDate={date} onSelectDate={hasSchedule ? selectDate : undefined} />}
      footer={isFirstSyncComplete && isSyncBannerVisible && <SyncBanner />}
      gap="lg"
    >
      {hasSchedule && <WeekStrip data={data} nowMs={nowMs} selectedDate={date} onSelect={selectDate} />}
      <BannerStack data={bannerData} notices={bannerNotices} />
      {!isFirstSyncComplete && <FirstSyncState />}
      {isFirstSyncComplete && !hasSchedule && <SetupState pets={listPets(data)} />}
      {hasSchedule && earlierDate !== null && (
        <EarlierDoses date={earlierDate} onBackToToday={() => selectDate(today)} />
      )}
      {hasSchedule && earlierDate === null && (
        <>
          <TodayDoses key={today} data={data} nowMs={nowMs} isHeld={isHeld} onBeforeLog={startHold} />
          <AsNeededSection data={data} nowMs={nowMs} />
        </>
      )}
    </TabScreen>
  );
});

/** `DoseControls` reads its entries from the store, so a tap paints them first. The rest follows in a deferred render. */
export function TodayScreen(): ReactElement {
  const { isHeld, startHold } = useLayoutHold();
  const isSyncBannerVisible = useIsSyncBannerVisible();
  const data = useHouseholdData();
  const state = useAppState(useShallow((appState) => pick(appState, ['nowMs', 'notices', 'isFirstSyncComplete'])));
  const contentProps = useMemo(
    () => ({ ...state, data, isSyncBannerVisible, isHeld, startHold }),
    [state, data, isSyncBannerVisible, isHeld, startHold],
  );
  return <TodayContent {...useDeferredValue(contentProps)} />;
}
