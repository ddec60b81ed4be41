import { buildSeries } from '../../../dev/testing/buildSeries';
import { LOCALE, parseInstant, TIME_ZONE } from '../../../dev/testing/fixtures';
import { createFormatter } from '../format';
import { getTrailingRange } from '../history/ranges';
import { type MetricType, metricTypeSchema } from '../metrics/metric';
import type { MetricSeries } from '../metrics/series';
import { type ChartLayout, findNearestPoint, layoutChart } from './layoutChart';

const formatter = createFormatter(LOCALE, TIME_ZONE);
const OPTIONS = { width: 320, height: 220, fontSize: 12 };
const YEAR = getTrailingRange(365, '2027-03-31');

function layOut(series: MetricSeries, markerInstantsMs?: number[]): ChartLayout {
  return layoutChart(series, { ...OPTIONS, markerInstantsMs }, formatter);
}

function listLabels({ labels }: ChartLayout, anchor: 'middle' | 'end'): string[] {
  return labels.filter((label) => label.anchor === anchor).map(({ text }) => text);
}

function buildYearSeries(type: MetricType, entryCount: number): MetricSeries {
  const startMs = parseInstant('2026-04-01 08:00');
  return buildSeries(
    type,
    Array.from({ length: entryCount }, (_, index) => [startMs + index * 6_000_000, 1 + (index % 3)]),
    YEAR,
  );
}

describe.each(metricTypeSchema.options)('%s', (type) => {
  it.each([0, 1, 5000])('draws %d entries inside the plot, with path data of bounded size', (entryCount) => {
    const { plottedPoints, plot, labels, ...paths } = layOut(buildYearSeries(type, entryCount));
    const pathData = Object.values(paths).join('');

    expect(pathData).not.toMatch(/NaN|Infinity/);
    expect(pathData.length).toBeLessThan(60_000);
    expect(paths.solidPath + paths.bandPath !== '').toBe(entryCount > 0);
    expect(labels.length).toBeLessThanOrEqual(12);
    expect(
      plottedPoints.filter(({ x, y }) => x < plot.left || x > plot.right || y < plot.top || y > plot.bottom),
    ).toEqual([]);
  });
});

it('spaces entries by time, not by index', () => {
  const layout = layOut(
    buildSeries('weight', [
      ['2027-03-01 12:00', 4],
      ['2027-03-02 12:00', 4],
      ['2027-03-11 12:00', 4],
    ]),
  );
  const [first = 0, second = 0, third = 0] = layout.plottedPoints.map(({ x }) => x);

  expect((third - first) / (second - first)).toBeCloseTo(10);
});

it('keeps one extreme among 5,000 readings on the axis and under a touch', () => {
  const startMs = parseInstant('2026-04-01 08:00');
  const entries = Array.from({ length: 5000 }, (_, index): [number, number] => [
    startMs + index * 6_000_000,
    index === 2500 ? 790 : 150,
  ]);
  const layout = layOut(buildSeries('glucose', entries, YEAR));
  const extremeX = layout.plottedPoints[2500]?.x ?? 0;

  expect(listLabels(layout, 'end')).toEqual(['0', '200', '400', '600', '800']);
  expect(findNearestPoint(layout, { x: extremeX + 1, y: layout.plot.top })?.point.value).toBe(790);
});

it('labels weights with round numbers', () => {
  expect(listLabels(layOut(buildSeries('weight', [['2027-03-01 12:00', 4.25]])), 'end')).toEqual([
    '4.0',
    '4.2',
    '4.4',
    '4.6',
  ]);
});

it.each([
  [1, ['06:00', '12:00', '18:00']],
  [30, ['Mar 3', 'Mar 10', 'Mar 17', 'Mar 24', 'Mar 31']],
  [365, ['May', 'Jul', 'Sep', 'Nov', 'Jan', 'Mar']],
])('labels a range of %d days', (dayCount, expectedLabels) => {
  const series = buildSeries('glucose', [['2027-03-31 08:00', 200]], getTrailingRange(dayCount, '2027-03-31'));

  expect(listLabels(layOut(series), 'middle')).toEqual(expectedLabels);
});

it('draws a dose marker at the position of a reading at the same time', () => {
  const series = buildSeries('glucose', [['2027-03-14 07:00', 200]], getTrailingRange(1, '2027-03-14'));
  const { markerLinePath, plottedPoints } = layOut(series, [parseInstant('2027-03-14 07:00')]);

  expect(parseFloat(markerLinePath.slice(1))).toBeCloseTo(plottedPoints[0]?.x ?? 0, 0);
});
