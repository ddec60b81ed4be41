import Triangle from 'lucide-react-native/icons/triangle';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { describeCurveDose, type GlucoseCurve } from '../../../domain/metrics/glucoseCurve';
import type { LocalDate } from '../../../domain/time';
import { MetricChart } from '../../charts/MetricChart';
import { useFormatter, useHouseholdData, useToday } from '../../hooks';
import { Card, Divider, Row, Stack, Text } from '../../primitives';
import { describeDay } from '../../text';
import { iconSizes, useTheme } from '../../theme';
import { PeriodPager } from '../history/PeriodPager';

interface GlucoseCurveCardProps {
  curve: GlucoseCurve;
  /** The days that have readings, oldest first. */
  dates: LocalDate[];
  onChangeDate: (date: LocalDate) => void;
}

export function GlucoseCurveCard({ curve, dates, onChangeDate }: GlucoseCurveCardProps): ReactElement {
  const { series, givenEntries } = curve;
  const { colors } = useTheme();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const today = useToday();
  const date = series.range.startDate;
  const markerInstantsMs = useMemo(() => givenEntries.map(({ actedAt }) => actedAt), [givenEntries]);

  return (
    <Card padding="md">
      <PeriodPager
        title={describeDay(date, today, formatter)}
        periodName="day with readings"
        periods={dates}
        value={date}
        onChange={onChangeDate}
      />
      <MetricChart key={date} series={series} markerInstantsMs={markerInstantsMs} />
      <Divider />
      <Stack gap="xs">
        <Text variant="secondaryStrong" color="textSubtle">
          {givenEntries.length > 0 ? 'Doses given' : 'No doses logged as given on this day'}
        </Text>
        {givenEntries.map((entry) => (
          <Row key={entry.logId} gap="sm">
            <View aria-hidden>
              <Triangle size={iconSizes.xs} color={colors.warning} fill={colors.warning} />
            </View>
            <Text tabular>{describeCurveDose(data, entry, formatter)}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
