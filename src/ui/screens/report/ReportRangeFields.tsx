import type { ReactElement } from 'react';

import { getTrailingRange, listWindowDayCounts } from '../../../domain/history/ranges';
import { countDaysBetween, type DateRange } from '../../../domain/time';
import { DateField, PICKER_FIELD_MIN_WIDTH } from '../../components';
import { useHistoryWindow, usePlan } from '../../hooks';
import { FieldRow, Section, SegmentedControl } from '../../primitives';

const DAYS_PER_YEAR = 365;

interface ReportRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Picking a date beyond the other end moves that end too, so the range is never reversed. */
export function ReportRangeFields({ range: { startDate, endDate }, onChange }: ReportRangeFieldsProps): ReactElement {
  const window = useHistoryWindow();
  const options = listWindowDayCounts(usePlan()).map((value) => ({
    value,
    label: value === DAYS_PER_YEAR ? '1 year' : `${value} days`,
  }));
  const limits = { minDate: window.startDate, maxDate: window.endDate };
  return (
    <Section title="Period">
      <SegmentedControl
        aria-label="Period"
        options={options}
        value={endDate === window.endDate ? countDaysBetween(startDate, endDate) + 1 : null}
        onChange={(dayCount) => onChange(getTrailingRange(dayCount, window.endDate))}
      />
      <FieldRow fieldMinWidth={PICKER_FIELD_MIN_WIDTH}>
        <DateField
          {...limits}
          label="From"
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
        <DateField
          {...limits}
          label="To"
          value={endDate}
          onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
        />
      </FieldRow>
    </Section>
  );
}
