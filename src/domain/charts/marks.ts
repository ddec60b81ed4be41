import { groupBy } from 'es-toolkit/array/groupBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import type { MetricSeries } from '../metrics/series';
import { countDaysBetween } from '../time';
import {
  buildBarPath,
  buildDotsPath,
  buildLinePath,
  buildPolygonPath,
  buildVerticalPath,
  type Position,
} from './paths';

/** The rectangle inside the axes. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** SVG path data of the values. A part that the chart lacks is an empty string. */
export interface ChartMarks {
  linePath: string;
  /** The fading area under the line. */
  areaPath: string;
  /** Lowest to highest value. It is set when entries are too dense to draw singly, and the line is then their mean. */
  bandPath: string;
  /** The thin lines under event marks. */
  stemPath: string;
  /** Bars and dots. */
  solidPath: string;
}

export const BAND_CAPTION = 'The line is the average. The band runs from lowest to highest.';

const NO_MARKS: ChartMarks = { linePath: '', areaPath: '', bandPath: '', stemPath: '', solidPath: '' };
const BUCKET_COUNT = 13;
const MIN_BUCKET_WIDTH = 8;
const SMALL_DOT_RADIUS = 2;
const LARGE_DOT_RADIUS = 3.5;
const MIN_HEIGHT_FOR_LARGE_DOTS = 50;
const MIN_WIDTH_PER_LINE_POINT = 4;
const MIN_WIDTH_PER_LARGE_DOT = 7;
const MAX_BAR_WIDTH = 28;
/** Keeps a recorded 0 distinct from a day without an entry. */
const MIN_BAR_HEIGHT = 1.5;

/** `positions` lie between `startX` and `endX`, in time order. */
function buildBandMarks(positions: Position[], startX: number, endX: number): ChartMarks {
  const bucketWidth = Math.max(MIN_BUCKET_WIDTH, (endX + 1 - startX) / BUCKET_COUNT);
  const buckets = Object.values(groupBy(positions, ({ x }) => Math.floor((x - startX) / bucketWidth))).map(
    (bucket) => ({
      x: meanBy(bucket, ({ x }) => x),
      y: meanBy(bucket, ({ y }) => y),
      topY: bucket.reduce((top, { y }) => Math.min(top, y), Infinity),
      bottomY: bucket.reduce((bottom, { y }) => Math.max(bottom, y), -Infinity),
    }),
  );
  // The outer buckets extend just past the first and last entry, so even a single bucket has a width.
  const edges = [
    ...buckets.slice(0, 1).map((bucket) => ({ ...bucket, x: startX - 1 })),
    ...buckets,
    ...buckets.slice(-1).map((bucket) => ({ ...bucket, x: endX + 1 })),
  ];
  const topEdge = edges.map(({ x, topY }) => ({ x, y: topY }));
  const bottomEdge = edges.map(({ x, bottomY }) => ({ x, y: bottomY }));
  return {
    ...NO_MARKS,
    linePath: buildLinePath(buckets),
    bandPath: buildPolygonPath([...topEdge, ...bottomEdge.reverse()]),
    solidPath: buildDotsPath(buckets, SMALL_DOT_RADIUS),
  };
}

function buildLineMarks(positions: Position[], plot: PlotArea, dotRadius: number): ChartMarks {
  const [first] = positions;
  const last = positions.at(-1);
  if (!first || !last) return NO_MARKS;
  if (positions.length * MIN_WIDTH_PER_LINE_POINT > plot.right - plot.left)
    return buildBandMarks(positions, first.x, last.x);
  return {
    ...NO_MARKS,
    linePath: buildLinePath(positions),
    areaPath: buildPolygonPath([...positions, { x: last.x, y: plot.bottom }, { x: first.x, y: plot.bottom }]),
    solidPath: buildDotsPath(positions, dotRadius),
  };
}

function buildBarMarks({ range }: MetricSeries, positions: Position[], plot: PlotArea): ChartMarks {
  const dayWidth = (plot.right - plot.left) / (countDaysBetween(range.startDate, range.endDate) + 1);
  const barWidth = dayWidth < 2 ? dayWidth : Math.min(MAX_BAR_WIDTH, dayWidth * 0.7);
  const bars = positions.map(({ x, y }) =>
    buildBarPath({ x, y: Math.min(y, plot.bottom - MIN_BAR_HEIGHT) }, barWidth, plot.bottom),
  );
  return { ...NO_MARKS, solidPath: bars.join('') };
}

/** Draws readings as a line, daily totals as bars, seizures as event marks and levels as rows of dots. */
export function buildMarks(series: MetricSeries, positions: Position[], plot: PlotArea): ChartMarks {
  const hasRoom =
    positions.length * MIN_WIDTH_PER_LARGE_DOT <= plot.right - plot.left &&
    plot.bottom - plot.top >= MIN_HEIGHT_FOR_LARGE_DOTS;
  const dotRadius = hasRoom ? LARGE_DOT_RADIUS : SMALL_DOT_RADIUS;
  switch (series.type) {
    case 'weight':
    case 'glucose':
      return buildLineMarks(positions, plot, dotRadius);
    case 'water_ml':
    case 'vomiting':
      return buildBarMarks(series, positions, plot);
    case 'seizure': {
      const stems = new Set(positions.map(({ x, y }) => buildVerticalPath(Math.round(x), plot.bottom, Math.round(y))));
      return { ...NO_MARKS, stemPath: [...stems].join(''), solidPath: buildDotsPath(positions, dotRadius + 1) };
    }
    case 'appetite':
    case 'urine':
      return { ...NO_MARKS, solidPath: buildDotsPath(positions, dotRadius) };
  }
}
