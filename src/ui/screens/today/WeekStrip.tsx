import { isEqual } from 'es-toolkit/predicate/isEqual';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { listDosesOnDate } from '../../../domain/doses/dose';
import { countDoses, RECENT_DAY_COUNT, type DoseCounts } from '../../../domain/doses/today';
import type { HouseholdData } from '../../../domain/householdData';
import { addDays, countDaysBetween, listDates, type LocalDate } from '../../../domain/time';
import { useFormatter, useHistory, useHistoryWindow, useToday, useWeekRowInset } from '../../hooks';
import { Icon, Pressable, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { describeCounts } from './countText';
import { DayRing } from './DayRing';

const NO_COUNTS: DoseCounts = { total: 0, given: 0, skipped: 0, missed: 0, due: 0 };

interface DayButtonProps {
  date: LocalDate;
  /** Null while the day's entries are not loaded. */
  counts: DoseCounts | null;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayButton = memo(function DayButton({ date, counts, isSelected, onSelect }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const dateText = formatter.formatDate(date, 'long');
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={counts ? `${dateText}: ${describeCounts(counts)}` : dateText}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'accent' : 'textSubtle'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {formatter.formatDate(date, 'weekday')}
      </Text>
      <DayRing counts={counts ?? NO_COUNTS} size={34} strokeWidth={3}>
        <Text variant="secondaryStrong" tabular allowFontScaling={false}>
          {Number(date.slice(8))}
        </Text>
      </DayRing>
      {counts !== null && counts.missed > 0 && (
        <View style={styles.missedMark}>
          <Icon icon={CircleAlert} size="xs" color="warning" />
        </View>
      )}
    </Pressable>
  );
}, isEqual);

interface WeekStripProps {
  data: HouseholdData;
  nowMs: number;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Seven days that contain `selectedDate`, in pages that end on today and stay inside the history window. */
export const WeekStrip = memo(function WeekStrip({
  data,
  nowMs,
  selectedDate,
  onSelect,
}: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { timeZone } = useFormatter();
  const today = useToday();
  const paddingHorizontal = Math.max(spacing.md, useWeekRowInset());
  const historyWindow = useHistoryWindow();
  const pageIndex = Math.floor(countDaysBetween(selectedDate, today) / RECENT_DAY_COUNT);
  const pageStartDate = addDays(today, 1 - (pageIndex + 1) * RECENT_DAY_COUNT);
  const startDate = pageStartDate < historyWindow.startDate ? historyWindow.startDate : pageStartDate;
  const range = { startDate, endDate: addDays(startDate, RECENT_DAY_COUNT - 1) };
  // Deferred like `data`, so that the rings never count a month that `data` does not hold yet.
  const isRangeReady = useHistory(range).status === 'ready';
  const isLoaded = useDeferredValue(isRangeReady) && isRangeReady;

  // Only the first or the last day can lie outside a narrow screen.
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = countDaysBetween(startDate, selectedDate);
  const revealSelectedDay = useCallback(() => {
    if (selectedIndex === 0) scrollRef.current?.scrollTo({ x: 0, animated: false });
    if (selectedIndex === RECENT_DAY_COUNT - 1) scrollRef.current?.scrollToEnd({ animated: false });
  }, [selectedIndex]);
  useEffect(revealSelectedDay, [revealSelectedDay]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDay}
      style={styles.scrollView}
      contentContainerStyle={[styles.scrollContent, { paddingHorizontal }]}
    >
      <View role="radiogroup" aria-label="Day" style={styles.strip}>
        {listDates(range).map((date) => (
          <DayButton
            key={date}
            date={date}
            counts={isLoaded ? countDoses(listDosesOnDate(data, date, timeZone), nowMs) : null}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors, tones }) => ({
  // The days keep a full touch target, so they scroll in a window narrower than 360.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { flexGrow: 1 },
  strip: { flexDirection: 'row', flexGrow: 1 },
  day: {
    flexGrow: 1,
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: 'transparent',
  },
  missedMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  selectedDay: { backgroundColor: tones.accent.tint, borderColor: colors.accent },
}));
