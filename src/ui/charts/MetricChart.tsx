import { type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { type ChartLabel, findNearestPoint, layoutChart } from '../../domain/charts/layoutChart';
import { BAND_CAPTION } from '../../domain/charts/marks';
import type { Position } from '../../domain/charts/paths';
import { describeChartScale, formatMetricValue } from '../../domain/metrics/metricText';
import type { MetricSeries } from '../../domain/metrics/series';
import { describePointTime, describeSeries } from '../../domain/metrics/statistics';
import { useFormatter } from '../hooks';
import { Row, Stack, Text } from '../primitives';
import { typography, useTheme } from '../theme';
import { Marks } from './Marks';
import { useMeasuredWidth } from './useMeasuredWidth';

const HEIGHT = 220;
const LINE_WIDTH = 2.5;
const MAX_LABEL_SCALE = 1.3;
const LABEL_BOX_WIDTH = 96;

function AxisLabel({ label, fontSize }: { label: ChartLabel; fontSize: number }): ReactElement {
  const isCentered = label.anchor === 'middle';
  const left = label.x - (isCentered ? LABEL_BOX_WIDTH / 2 : LABEL_BOX_WIDTH);
  return (
    <Text
      variant="secondary"
      tabular
      allowFontScaling={false}
      align={isCentered ? 'center' : 'right'}
      style={[styles.label, { left, top: label.y - fontSize, fontSize, lineHeight: (fontSize * 4) / 3 }]}
    >
      {label.text}
    </Text>
  );
}

interface MetricChartProps {
  series: MetricSeries;
  /** Instants to mark on the time axis. The array must be stable. */
  markerInstantsMs?: number[];
}

/** Touching or dragging shows the nearest value. Screen readers get a text summary instead of the drawing. */
export function MetricChart({ series, markerInstantsMs }: MetricChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const fontSize = typography.caption.fontSize * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const { width, onLayout } = useMeasuredWidth();
  const [touch, setTouch] = useState<Position | null>(null);
  const summary = useMemo(() => describeSeries(series, formatter), [series, formatter]);
  const layout = useMemo(
    () => (width > 0 ? layoutChart(series, { width, height: HEIGHT, fontSize, markerInstantsMs }, formatter) : null),
    [series, width, fontSize, markerInstantsMs, formatter],
  );
  const selection = layout && touch && findNearestPoint(layout, touch);
  const isEmpty = series.points.length === 0;

  const trackTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY });

  return (
    <Stack gap="xs">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="bodyStrong" color={selection ? 'accent' : 'text'} tabular>
          {selection ? formatMetricValue(series, selection.point.value, formatter) : describeChartScale(series)}
        </Text>
        <Text variant="secondary" tabular>
          {selection ? describePointTime(series, selection.point, formatter) : !isEmpty && 'Touch for a value'}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        style={styles.chart}
      >
        {layout && (
          <View aria-hidden style={styles.drawing}>
            <Svg width={width} height={HEIGHT}>
              <Path d={layout.gridPath} fill="none" stroke={colors.outline} strokeDasharray={[4, 4]} />
              <Path d={layout.axisPath} fill="none" stroke={tones.neutral.border} />
              <Path d={layout.markerLinePath} fill="none" stroke={colors.warning} strokeDasharray={[2, 4]} />
              <Marks marks={layout} color={colors.accent} lineWidth={LINE_WIDTH} />
              <Path d={layout.markerPath} fill={colors.warning} />
              {selection && (
                <>
                  <Line
                    x1={selection.x}
                    x2={selection.x}
                    y1={layout.plot.top}
                    y2={layout.plot.bottom}
                    stroke={colors.textSubtle}
                  />
                  <Circle
                    cx={selection.x}
                    cy={selection.y}
                    r={6}
                    fill={colors.surface}
                    stroke={colors.text}
                    strokeWidth={LINE_WIDTH}
                  />
                </>
              )}
            </Svg>
            {layout.labels.map((label, index) => (
              <AxisLabel key={index} label={label} fontSize={fontSize} />
            ))}
            {isEmpty && (
              <Text color="textSubtle" align="center" style={styles.emptyMessage}>
                No entries in this period
              </Text>
            )}
          </View>
        )}
      </View>
      {!!layout?.bandPath && <Text variant="secondary">{BAND_CAPTION}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  // A touch must hit the chart itself, because `locationX` is relative to the touched view.
  drawing: { pointerEvents: 'none' },
  label: { position: 'absolute', width: LABEL_BOX_WIDTH },
  emptyMessage: { position: 'absolute', top: HEIGHT / 5, width: '100%' },
});
