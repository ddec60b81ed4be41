import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MetricSeries } from '../../../domain/metrics/series';
import { listStatistics } from '../../../domain/metrics/statistics';
import { useFormatter } from '../../hooks';
import { Card, Text } from '../../primitives';
import { TileGrid } from './TileGrid';

export function StatisticCards({ series }: { series: MetricSeries }): ReactElement | null {
  const formatter = useFormatter();
  const statistics = useMemo(() => listStatistics(series, formatter), [series, formatter]);
  if (statistics.length === 0) return null;

  const tiles = statistics.map(({ label, valueText, detail }, index) => (
    <Card key={label} tone={index === 0 ? 'accent' : undefined} padding="md" style={styles.card}>
      <View accessible>
        <Text variant="label" color="textSubtle">
          {label}
        </Text>
        <Text variant="heading" color={index === 0 ? 'accent' : 'text'} tabular>
          {valueText}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </View>
    </Card>
  ));
  return <TileGrid tiles={tiles} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
