import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import type { Formatter } from '../format';
import { getTimeSpan, type MetricSeries, type SeriesPoint } from '../metrics/series';
import { getValueAxis, listTimeTicks, type ValueAxis } from './axes';
import { buildMarks, type ChartMarks, type PlotArea } from './marks';
import { buildLinePath, buildTrianglePath, buildVerticalPath, type Position } from './paths';

/** The mean width of a character, in units of the font size. */
const CHARACTER_WIDTH_EM = 0.58;
const TIME_LABEL_WIDTH_EM = 4.6;
const LABEL_GAP = 8;
const MARKER_SIZE = 9;
const SPARKLINE_INSET = 5;

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartOptions extends ChartSize {
  fontSize: number;
  /** Instants to mark on the time axis, such as the doses of a glucose curve. */
  markerInstantsMs?: number[];
}

export interface ChartLabel extends Position {
  text: string;
  anchor: 'middle' | 'end';
}

export interface PlottedPoint extends Position {
  point: SeriesPoint;
}

/** A chart's geometry. The app draws it with react-native-svg, and the report as inline SVG. */
export interface ChartLayout extends ChartMarks {
  plot: PlotArea;
  gridPath: string;
  /** The time axis with its tick marks. */
  axisPath: string;
  markerLinePath: string;
  markerPath: string;
  labels: ChartLabel[];
  plottedPoints: PlottedPoint[];
}

interface Scales {
  getX(instantMs: number): number;
  getY(value: number): number;
}

function createScales(series: MetricSeries, axis: ValueAxis, plot: PlotArea, timeZone: string): Scales {
  const { startMs, endMs } = getTimeSpan(series.range, timeZone);
  return {
    getX: (instantMs) => plot.left + ((instantMs - startMs) / (endMs - startMs)) * (plot.right - plot.left),
    getY: (value) => plot.bottom - ((value - axis.min) / (axis.max - axis.min)) * (plot.bottom - plot.top),
  };
}

function plotPoints({ points }: MetricSeries, { getX, getY }: Scales): PlottedPoint[] {
  return points.map((point) => ({ x: getX(point.instantMs), y: getY(point.value), point }));
}

/** Lays out `series` on a time axis that spans its whole range, so gaps between entries keep their true width. */
export function layoutChart(series: MetricSeries, options: ChartOptions, formatter: Formatter): ChartLayout {
  const { width, height, fontSize, markerInstantsMs = [] } = options;
  const getTextWidth = (text: string): number => text.length * fontSize * CHARACTER_WIDTH_EM;
  const valueAxis = getValueAxis(series, formatter);
  const plot = {
    left: Math.ceil(Math.max(...valueAxis.ticks.map(({ label }) => getTextWidth(label)))) + LABEL_GAP,
    right: width - LABEL_GAP,
    top: fontSize,
    bottom: height - fontSize - 1.5 * LABEL_GAP,
  };
  const scales = createScales(series, valueAxis, plot, formatter.timeZone);
  const maxTickCount = Math.max(1, Math.floor((plot.right - plot.left) / (fontSize * TIME_LABEL_WIDTH_EM)));
  const timeTicks = listTimeTicks(series.range, maxTickCount, formatter);
  const plottedPoints = plotPoints(series, scales);
  const markerXs = markerInstantsMs.map(scales.getX);
  const buildHorizontalPath = (y: number): string => buildLinePath([plot.left, plot.right].map((x) => ({ x, y })));

  const valueLabels = valueAxis.ticks.map<ChartLabel>(({ position, label }) => ({
    x: plot.left - LABEL_GAP,
    y: scales.getY(position) + fontSize / 3,
    text: label,
    anchor: 'end',
  }));
  const timeLabels = timeTicks.map<ChartLabel>(({ position, label }) => ({
    x: clamp(scales.getX(position), getTextWidth(label) / 2, width - getTextWidth(label) / 2),
    y: height - fontSize / 3,
    text: label,
    anchor: 'middle',
  }));
  const tickPaths = timeTicks.map(({ position }) =>
    buildVerticalPath(scales.getX(position), plot.bottom, plot.bottom + LABEL_GAP / 2),
  );

  return {
    ...buildMarks(series, plottedPoints, plot),
    plot,
    gridPath: valueAxis.ticks.map(({ position }) => buildHorizontalPath(scales.getY(position))).join(''),
    axisPath: buildHorizontalPath(plot.bottom) + tickPaths.join(''),
    markerLinePath: markerXs.map((x) => buildVerticalPath(x, plot.top, plot.bottom)).join(''),
    markerPath: markerXs.map((x) => buildTrianglePath({ x, y: plot.bottom - MARKER_SIZE }, MARKER_SIZE)).join(''),
    labels: [...valueLabels, ...timeLabels],
    plottedPoints,
  };
}

/** Lays out `series` without axes or labels. */
export function layoutSparkline(series: MetricSeries, { width, height }: ChartSize, formatter: Formatter): ChartMarks {
  const plot = { left: SPARKLINE_INSET, right: width - SPARKLINE_INSET, top: SPARKLINE_INSET, bottom: height };
  const scales = createScales(series, getValueAxis(series, formatter), plot, formatter.timeZone);
  return buildMarks(series, plotPoints(series, scales), plot);
}

/** Horizontal distance counts most, and the height selects among entries that share a column. */
export function findNearestPoint({ plottedPoints }: ChartLayout, touch: Position): PlottedPoint | null {
  return minBy(plottedPoints, ({ x, y }) => Math.abs(x - touch.x) + Math.abs(y - touch.y) / 50) ?? null;
}
