import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { layoutSparkline } from '../../domain/charts/layoutChart';
import type { MetricSeries } from '../../domain/metrics/series';
import { useFormatter } from '../hooks';
import { useTheme } from '../theme';
import { Marks } from './Marks';
import { useMeasuredWidth } from './useMeasuredWidth';

const HEIGHT = 40;

/** A decorative trend without axes. The text beside it carries the value. */
export function Sparkline({ series }: { series: MetricSeries }): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { width, onLayout } = useMeasuredWidth();
  const marks = useMemo(
    () => (width > 0 ? layoutSparkline(series, { width, height: HEIGHT }, formatter) : null),
    [series, width, formatter],
  );
  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      {marks && (
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colors.outline} strokeWidth={2} />
          <Marks marks={marks} color={colors.accent} lineWidth={2} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT, marginTop: 'auto' },
});
