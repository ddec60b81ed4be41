import { type ChartLayout, type ChartSize, layoutChart } from '../charts/layoutChart';
import { BAND_CAPTION } from '../charts/marks';
import type { Formatter } from '../format';
import type { GlucoseCurve } from '../metrics/glucoseCurve';
import { describeChartScale, getMetricTitle } from '../metrics/metricText';
import { hasLevels, type MetricSeries } from '../metrics/series';
import { type Markup, markup } from './markup';

const FONT_SIZE = 9;
const CURVE_SIZE = { width: 340, height: 110 };
const FIGURE_SIZE = { width: 700, height: 130 };
const LEVEL_FIGURE_SIZE = { width: 700, height: 90 };

/** Draws a chart in black and gray. It scales to the width of its container. */
function renderSvg(layout: ChartLayout, { width, height }: ChartSize): Markup {
  const labels = layout.labels.map(
    ({ x, y, text, anchor }) =>
      markup`<text x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}">${text}</text>`,
  );
  return markup`<svg viewBox="0 0 ${width} ${height}" font-size="${FONT_SIZE}" stroke-linejoin="round">
    <path d="${layout.gridPath}" fill="none" stroke="#bbb" stroke-width="0.6" stroke-dasharray="3 3"/>
    <path d="${layout.bandPath}" fill="#d4d4d4"/>
    <path d="${layout.axisPath}" fill="none" stroke="#555" stroke-width="0.8"/>
    <path d="${layout.markerLinePath}" fill="none" stroke="#000" stroke-dasharray="1 3"/>
    <path d="${layout.stemPath}" fill="none" stroke="#555"/>
    <path d="${layout.linePath}" fill="none" stroke="#000" stroke-width="1.5"/>
    <path d="${layout.solidPath}" fill="#555"/>
    <path d="${layout.markerPath}" fill="#fff" stroke="#000"/>
    ${labels}
  </svg>`;
}

export function renderCurveSvg({ series, givenEntries }: GlucoseCurve, formatter: Formatter): Markup {
  const markerInstantsMs = givenEntries.map(({ actedAt }) => actedAt);
  return renderSvg(
    layoutChart(series, { ...CURVE_SIZE, fontSize: FONT_SIZE, markerInstantsMs }, formatter),
    CURVE_SIZE,
  );
}

export function renderChartFigure(series: MetricSeries, formatter: Formatter): Markup {
  const size = hasLevels(series.type) ? LEVEL_FIGURE_SIZE : FIGURE_SIZE;
  const layout = layoutChart(series, { ...size, fontSize: FONT_SIZE }, formatter);
  return markup`<section class="unbroken">
    <h2>${getMetricTitle(series.type)} <span class="aside">${describeChartScale(series)}</span></h2>
    ${renderSvg(layout, size)}
    ${layout.bandPath !== '' && markup`<p class="footnote">${BAND_CAPTION}</p>`}
  </section>`;
}
