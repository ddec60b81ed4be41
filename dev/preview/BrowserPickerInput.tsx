import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { addDays, addMonths, getMonth, getWallClockMs, getWeekday, listDates } from '../../src/domain/time';
import type { PickerInputProps } from '../../src/ui/pickers/PickerHost';
import { IconButton, Pressable, Row, Stack, Text } from '../../src/ui/primitives';
import { createStyles, radii, spacing, typography, useTheme } from '../../src/ui/theme';

const MONTH_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric', timeZone: 'UTC' });

interface GridCell {
  label: string;
  /** Null for a cell that cannot be selected. */
  value: string | null;
}

function Grid({ rows, request, onChange }: PickerInputProps & { rows: GridCell[][] }): ReactElement {
  const styles = useStyles();
  const renderCell = ({ label, value }: GridCell, index: number): ReactElement => (
    <Pressable
      key={index}
      aria-label={value ?? 'Unavailable'}
      disabled={value === null}
      onPress={() => value && onChange(value)}
      style={[styles.cell, value === request.value && styles.selectedCell]}
    >
      <Text tabular variant="bodyStrong" color={value === request.value ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
  return (
    <Stack gap="none">
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} gap="none">
          {cells.map(renderCell)}
        </Row>
      ))}
    </Stack>
  );
}

function MonthGrid(props: PickerInputProps): ReactElement {
  const { value, minDate = '0000', maxDate = '9999' } = props.request;
  const [firstDate, setFirstDate] = useState(`${getMonth(value)}-01`);
  const startDate = addDays(firstDate, -getWeekday(firstDate));
  const cells = listDates({ startDate, endDate: addDays(startDate, 41) }).map((date) => {
    if (getMonth(date) !== getMonth(firstDate)) return { label: '', value: null };
    return { label: String(Number(date.slice(8))), value: date >= minDate && date <= maxDate ? date : null };
  });
  const weekdayCells = [...'SMTWTFS'].map((label) => ({ label, value: null }));
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          aria-label="Previous month"
          onPress={() => setFirstDate(addMonths(firstDate, -1))}
        />
        <Text variant="bodyStrong">{MONTH_FORMAT.format(getWallClockMs(firstDate))}</Text>
        <IconButton icon={ChevronRight} aria-label="Next month" onPress={() => setFirstDate(addMonths(firstDate, 1))} />
      </Row>
      <Grid {...props} rows={[weekdayCells, ...chunk(cells, 7)]} />
    </>
  );
}

function TimeGrid(props: PickerInputProps): ReactElement {
  const [hour, minute] = props.request.value.split(':');
  const listLabels = (end: number, step: number): string[] =>
    range(0, end, step).map((n) => String(n).padStart(2, '0'));
  const hourCells = listLabels(24, 1).map((label) => ({ label, value: `${label}:${minute}` }));
  const minuteCells = listLabels(60, 5).map((label) => ({ label: `:${label}`, value: `${hour}:${label}` }));
  return (
    <>
      <Text variant="secondary">Hour</Text>
      <Grid {...props} rows={chunk(hourCells, 6)} />
      <Text variant="secondary">Minute</Text>
      <Grid {...props} rows={chunk(minuteCells, 6)} />
    </>
  );
}

/** Stands in for the system's picker: a field to type in, above a grid to tap. */
export function BrowserPickerInput(props: PickerInputProps): ReactElement {
  const { mode, value, minDate, maxDate } = props.request;
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  // Typing passes through values that are out of range, which must not become the selection.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <input
        type={mode}
        data-testid="picker-input"
        aria-label={mode === 'date' ? 'Selected date' : 'Selected time'}
        required
        min={mode === 'date' ? (minDate ?? '1900-01-01') : undefined}
        max={mode === 'date' ? (maxDate ?? '2199-12-31') : undefined}
        value={typedValue ?? value}
        onChange={({ target }) => {
          setTypedValue(target.value);
          if (target.validity.valid) props.onChange(target.value);
        }}
        onBlur={() => setTypedValue(null)}
        style={{
          font: `600 ${typography.heading.fontSize}px -apple-system, Roboto, sans-serif`,
          padding: spacing.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: radii.control,
          background: colors.surfaceRaised,
          color: colors.text,
          colorScheme: scheme,
        }}
      />
      {mode === 'date' ? <MonthGrid key={getMonth(value)} {...props} /> : <TimeGrid {...props} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
  cell: { flex: 1, minHeight: 42, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  selectedCell: { backgroundColor: colors.accent },
}));
