import { chunk } from 'es-toolkit/array/chunk';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type DayStatus, getMonthRange, type HistoryDay } from '../../../domain/history/historyMonth';
import { addDays, getWeekday, listDates, type LocalDate, type Month } from '../../../domain/time';
import { useFormatter, useWeekRowInset } from '../../hooks';
import { Icon, type IconComponent, Pressable, Row, Stack, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing, type Tone, useTheme } from '../../theme';

const DAYS_PER_WEEK = 7;
const MAX_CELL_FONT_SCALE = 1.4;
const CELL_PADDING = spacing.xs / 2;

interface DayMark {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const LEGEND_MARKS = {
  complete: { label: 'All given', icon: Check, tone: 'success' },
  partial: { label: 'Some given', icon: Contrast, tone: 'warning' },
  missed: { label: 'None given', icon: X, tone: 'danger' },
} satisfies Partial<Record<DayStatus, DayMark>>;

const DAY_MARKS: Partial<Record<DayStatus, DayMark>> = {
  ...LEGEND_MARKS,
  pending: { label: 'Doses still due', icon: Clock, tone: 'neutral' },
};

function MarkIcon({ mark: { icon, tone } }: { mark: DayMark }): ReactElement {
  return <Icon icon={icon} size="xs" color={tone === 'neutral' ? 'textSubtle' : tone} />;
}

interface DayCellProps {
  date: LocalDate;
  status: DayStatus | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, status, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const formatter = useFormatter();
  const mark = status && DAY_MARKS[status];
  const markStyle = mark && { backgroundColor: tones[mark.tone].tint, borderColor: tones[mark.tone].border };
  const tile = (
    <View
      style={[
        styles.tile,
        status === 'hidden' && styles.hidden,
        status === 'future' && styles.future,
        markStyle,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="secondaryStrong" color={mark ? 'text' : 'textSubtle'} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {Number(date.slice(8))}
      </Text>
      {mark && <MarkIcon mark={mark} />}
    </View>
  );
  if (!mark) {
    return (
      <View aria-hidden style={styles.cell}>
        {tile}
      </View>
    );
  }
  const label = `${formatter.formatDate(date, 'long')}: ${mark.label}${isSelected ? ', selected' : ''}`;
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.cell}>
      {tile}
    </Pressable>
  );
}

interface MonthGridProps {
  month: Month;
  /** Empty while the month is loading, so that no day has a status. */
  days: HistoryDay[];
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
}

export function MonthGrid({ month, days, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const gutterOverlap = Math.max(CELL_PADDING, spacing.gutter - useWeekRowInset());
  const { startDate, endDate } = getMonthRange(month);
  const getColumnIndex = (date: LocalDate): number =>
    (getWeekday(date) - formatter.locale.firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const gridDates = listDates({
    startDate: addDays(startDate, -getColumnIndex(startDate)),
    endDate: addDays(endDate, DAYS_PER_WEEK - 1 - getColumnIndex(endDate)),
  });

  const renderCell = (date: LocalDate): ReactElement =>
    date < startDate || date > endDate ? (
      <View key={date} style={styles.cell} />
    ) : (
      <DayCell
        key={date}
        date={date}
        status={days.find((day) => day.date === date)?.status}
        isSelected={date === selectedDate}
        onPress={() => onSelect(date === selectedDate ? null : date)}
      />
    );

  return (
    <Stack>
      <View style={{ marginHorizontal: -gutterOverlap }}>
        <Row gap="none" aria-hidden>
          {gridDates.slice(0, DAYS_PER_WEEK).map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textSubtle"
              align="center"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.cell}
            >
              {formatter.formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </Row>
        {chunk(gridDates, DAYS_PER_WEEK).map((week) => (
          <Row key={week[0]} gap="none" align="stretch">
            {week.map(renderCell)}
          </Row>
        ))}
      </View>
      <Row justify="center" gap="lg" wrap aria-hidden style={styles.legend}>
        {Object.values(LEGEND_MARKS).map((mark) => (
          <Row key={mark.label} gap="xs">
            <MarkIcon mark={mark} />
            <Text variant="secondary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {mark.label}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, padding: CELL_PADDING },
  tile: {
    minHeight: sizes.touchTarget - 2 * CELL_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
  },
  future: { borderColor: colors.background },
  hidden: { borderStyle: 'dashed' },
  selected: { borderColor: colors.text, borderWidth: 2 * sizes.outline },
  legend: { rowGap: spacing.xs },
}));
