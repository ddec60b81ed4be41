import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { formatCount, type Formatter } from '../format';
import { describeCurveDose } from '../metrics/glucoseCurve';
import { CONDITION_METRICS, type MetricType } from '../metrics/metric';
import { CONDITION_LABELS, getMetricTitle } from '../metrics/metricText';
import { hasLevels, type MetricSeries } from '../metrics/series';
import { countLevels, listStatistics } from '../metrics/statistics';
import type { Condition } from '../pet';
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
  const doses = givenEntries.map(
    (entry) => markup`<span class="item">${describeCurveDose(data, entry, formatter)}</span> `,
  );
  return markup`<div class="curve">
    <div>${renderCurveSvg(glucoseCurve, formatter)}</div>
    <div>
      <p><b>Latest curve, ${formatter.formatDate(series.range.startDate, 'medium')}</b> (${series.unit})</p>
      <p>${readings}</p>
      <p class="footnote">${doses.length > 0 ? ['Doses given (triangles): ', doses] : 'No doses logged as given that day.'}</p>
    </div>
  </div>`;
}

function renderStatistics(series: MetricSeries, formatter: Formatter): Markup {
  const [latest, ...otherStatistics] = listStatistics(series, formatter);
  if (!latest) return markup`<p>None recorded</p>`;
  const cells = [latest, ...(hasLevels(series.type) ? [] : otherStatistics)].map(
    ({ label, valueText, detail }) =>
      markup`<div><small>${label}</small><b>${valueText}</b><small>${detail}</small></div>`,
  );
  const levelCells =
    hasLevels(series.type) &&
    countLevels(series).map(
      ({ label, count }) =>
        markup`<div class="level"><small>${label}</small><b>${formatCount(count, 'entry', 'entries')}</b></div>`,
    );
  return markup`<div class="statistics">${cells}${levelCells}</div>`;
}

function renderMetricRow(series: MetricSeries, content: ReportContent, formatter: Formatter): Markup {
  return markup`<tr>
    <th>${getMetricTitle(series.type)}</th>
    <td>
      ${renderStatistics(series, formatter)}
      ${series.type === 'glucose' && renderGlucoseCurve(content, formatter)}
      ${series.type === 'seizure' && series.points.length > 0 && renderSeizuresByMonth(series, formatter)}
    </td>
  </tr>`;
}

/** A metric that several of the pet's conditions share appears under the first one, and the others refer to it. */
export function renderConditionBlocks(content: ReportContent, formatter: Formatter): Content {
  const { pet, seriesList } = content;
  const renderBlock = (title: string, types: MetricType[], sharedTypes: MetricType[] = []): Markup => {
    const rows = types
      .flatMap((type) => seriesList.filter((series) => series.type === type))
      .map((series) => renderMetricRow(series, content, formatter));
    const sharedText = sharedTypes.map((type) => getMetricTitle(type).toLowerCase()).join(', ');
    return markup`<section class="unbroken">
      <h2>${title}</h2>
      <table class="facts">${rows}</table>
      ${sharedText !== '' && markup`<p class="subtle">Shown above: ${sharedText}</p>`}
    </section>`;
  };

  const listTypes = (conditions: Condition[]): MetricType[] =>
    conditions.flatMap((condition) => CONDITION_METRICS[condition]);
  const conditionBlocks = pet.conditions.map((condition, index) => {
    const earlierTypes = listTypes(pet.conditions.slice(0, index));
    const [sharedTypes, ownTypes] = partition(CONDITION_METRICS[condition], (type) => earlierTypes.includes(type));
    return renderBlock(CONDITION_LABELS[condition], ownTypes, sharedTypes);
  });
  const otherTypes = difference(
    seriesList.map(({ type }) => type),
    listTypes(pet.conditions),
  );
  const otherTitle = pet.conditions.length > 0 ? 'Other records' : 'Health records';
  return [conditionBlocks, otherTypes.length > 0 && renderBlock(otherTitle, otherTypes)];
}
