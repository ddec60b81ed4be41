import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getTrailingRange, listWindowDayCounts } from '../../../domain/history/ranges';
import type { Metric, MetricType } from '../../../domain/metrics/metric';
import { formatMetricValue, getMetricTitle } from '../../../domain/metrics/metricText';
import { findFittingDayCount, getMetricSeries } from '../../../domain/metrics/series';
import { getPreferredUnit } from '../../../domain/metrics/units';
import type { Pet } from '../../../domain/pet';
import { Sparkline } from '../../charts/Sparkline';
import { useFormatter, usePlan, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Card, Icon, Row, Stack, Text } from '../../primitives';
import { describeDay } from '../../text';
import { METRIC_ICONS } from './metricIcons';

interface MetricTileProps {
  pet: Pet;
  type: MetricType;
  petMetrics: Metric[];
  /** Shown when `petMetrics` has no entry of `type`. */
  emptyText: string;
}

export function MetricTile({ pet, type, petMetrics, emptyText }: MetricTileProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const plan = usePlan();
  const today = useToday();
  const series = useMemo(() => {
    const metrics = petMetrics.filter((metric) => metric.type === type);
    const dayCount = findFittingDayCount(metrics, listWindowDayCounts(plan), today, formatter.timeZone);
    const unit = getPreferredUnit(type, pet, metrics, formatter.locale.regionCode);
    return getMetricSeries(metrics, { type, unit, range: getTrailingRange(dayCount, today) }, formatter.timeZone);
  }, [petMetrics, type, pet, plan, today, formatter]);

  const title = getMetricTitle(type);
  const lastPoint = series.points.at(-1);
  const valueText = lastPoint && formatMetricValue(series, lastPoint.value, formatter);
  const detail = lastPoint ? describeDay(lastPoint.date, today, formatter) : emptyText;
  return (
    <Card
      aria-label={[title, valueText, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Metric', { petId: pet.id, type })}
      padding="md"
      gap="sm"
      style={styles.tile}
    >
      <Row gap="sm">
        <Icon icon={METRIC_ICONS[type]} size="sm" color="accent" />
        <Text variant="secondaryStrong" color="textSubtle">
          {title}
        </Text>
      </Row>
      <Stack gap="none">
        {valueText && (
          <Text variant="subheading" tabular>
            {valueText}
          </Text>
        )}
        <Text variant="secondary">{detail}</Text>
      </Stack>
      {lastPoint && <Sparkline series={series} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
