import { groupBy } from 'es-toolkit/array';

import type { Formatter } from '../format';
import { describeCurveDose } from '../metrics/glucoseCurve';
import { CONDITION_METRICS } from '../metrics/metric';
import { CONDITION_LABELS, formatMetricValue, getMetricTitle } from '../metrics/metricText';
import type { MetricSeries } from '../metrics/series';
import { countLevels, listStatistics } from '../metrics/statistics';
import { getMonth, listMonths } from '../time';
import { renderCurveSvg } from './chartSvg';
import { type Content, type Markup, markup } from './markup';
import type { ReportContent } from './reportContent';

function renderSeizuresByMonth({ points, range }: MetricSeries, formatter: Formatter): Markup {
  const months = listMonths(range);
  const pointsByMonth = groupBy(points, ({ date }) => getMonth(date));
  return markup`<table class="months">
    <tr><th></th>${months.map((month) => markup`<th>${formatter.formatDate(`${month}-01`, 'month')}</th>`)}</tr>
    <tr><th>Per month</th>${months.map((month) => markup`<td>${pointsByMonth[month]?.length ?? 0}</td>`)}</tr>
  </table>`;
}

function renderGlucoseCurve({ data, glucoseCurve }: ReportContent, formatter: Formatter): Content {
  if (!glucoseCurve) return null;
  const { series, givenEntries } = glucoseCurve;
  const readings = series.points.map(
    ({ instantMs, value }) =>
      markup`<span class="item">${formatter.formatTime(instantMs)} <b>${formatter.formatNumber(value)}</b></span> `,
  );
  const doseTexts = givenEntries.map((entry) => describeCurveDose(data, entry, formatter));
  return markup`<div class="curve">
    <div>${renderCurveSvg(glucoseCurve, formatter)}</div>
    <div>
      <p><b>Latest curve, ${formatter.formatDate(series.range.startDate, 'medium')}</b> (${series.unit})</p>
      <p>${readings}</p>
      <p class="subtle">${doseTexts.length > 0 ? `Doses given (triangles): ${doseTexts.join('; ')}` : 'No doses logged as given that day.'}</p>
    </div>
  </div>`;
}

function renderStatistics(series: MetricSeries, formatter: Formatter): Content {
  const lastPoint = series.points.at(-1);
  if (!lastPoint) return 'None recorded';
  if (series.type === 'appetite' || series.type === 'urine') {
    const counts = countLevels(series).map(({ label, count }) => `${label.toLowerCase()} ${count}`);
    const dateText = formatter.formatDate(lastPoint.date, 'medium');
    return markup`<span class="item">Latest <b>${formatMetricValue(series, lastPoint.value, formatter)}</b>
      <span class="subtle">(${dateText})</span></span> <span class="item">Entries: ${counts.join(', ')}</span>`;
  }
  return listStatistics(series, formatter).map(
    ({ label, valueText, detail }) =>
      markup`<span class="item">${label} <b>${valueText}</b> <span class="subtle">(${detail})</span></span> `,
  );
}

function renderBlock(title: string, seriesList: MetricSeries[], content: ReportContent, formatter: Formatter): Markup {
  const rows = seriesList.map(
    (series) => markup`<tr>
      <th>${getMetricTitle(series.type)}</th>
      <td>
        ${renderStatistics(series, formatter)}
        ${series.type === 'glucose' && renderGlucoseCurve(content, formatter)}
        ${series.type === 'seizure' && series.points.length > 0 && renderSeizuresByMonth(series, formatter)}
      </td>
    </tr>`,
  );
  return markup`<section class="unbroken"><h2>${title}</h2><table class="facts">${rows}</table></section>`;
}

/** Renders weight, a block for each condition, and one for entries that none of the pet's templates covers. */
export function renderConditionBlocks(content: ReportContent, formatter: Formatter): Content {
  const { pet, seriesList } = content;
  const weight = seriesList.find(({ type }) => type === 'weight');
  const otherSeries = seriesList.filter((series) => series !== weight);
  const templateTypes = pet.conditions.flatMap((condition) => CONDITION_METRICS[condition]);
  const uncoveredSeries = otherSeries.filter(({ type }) => !templateTypes.includes(type));
  return [
    weight && markup`<section class="unbroken"><h2>Weight</h2><p>${renderStatistics(weight, formatter)}</p></section>`,
    pet.conditions.map((condition) => {
      const conditionSeries = CONDITION_METRICS[condition].flatMap((type) =>
        otherSeries.filter((series) => series.type === type),
      );
      return renderBlock(CONDITION_LABELS[condition], conditionSeries, content, formatter);
    }),
    uncoveredSeries.length > 0 && renderBlock('Other records', uncoveredSeries, content, formatter),
  ];
}
