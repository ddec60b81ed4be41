import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { Dose } from '../doses/dose';
import { type DoseEntry, listGivenEntries } from '../doses/doseEntry';
import { describeEntry, describeEntryAmount } from '../doses/doseText';
import type { Formatter } from '../format';
import { getAuthorName } from '../householdData';
import type { Metric } from '../metrics/metric';
import { describeMetric, METRIC_LABELS } from '../metrics/metricText';
import type { MetricSeries } from '../metrics/series';
import { HOUR_MS } from '../time';
import { GRID_METRIC_TYPES } from './dailyGrid';
import { type Content, type Markup, markup } from './markup';
import type { ReportContent } from './reportContent';
import { formatFullDateTime } from './reportText';
import { SUMMARY_CHANGE_COUNT } from './summaryFit';

/** A longer report lists only the doses that differ from the schedule. The daily grid has all of them. */
const MAX_DAYS_WITH_EVERY_DOSE = 31;
const OFF_SCHEDULE_HOURS = 2;
/** Each table repeats the headings and is never split, because iOS may not repeat a header row on a new page. */
const ROWS_PER_TABLE = 12;

const ANSWER_TEXTS = { givenToo: 'a second dose', sameDose: 'the same dose', none: 'unconfirmed second log' };

interface Log {
  title: string;
  footnote?: string;
  headings: string[];
  rows: Content[][];
  /** Sets tables side by side, for short rows. */
  tablesPerLine?: number;
}

function renderLog({ title, footnote, headings, rows, tablesPerLine = 1 }: Log): Content {
  const headingRow = markup`<tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr>`;
  const renderRow = (cells: Content[]): Markup => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  const [firstLine, ...otherLines] = chunk(rows, ROWS_PER_TABLE * tablesPerLine).map((lineRows) => {
    const tables = chunk(lineRows, ROWS_PER_TABLE).map(
      (tableRows) => markup`<table class="ruled log">${headingRow}${tableRows.map(renderRow)}</table>`,
    );
    return markup`<div class="columns columns-${tablesPerLine} unbroken">${tables}</div>`;
  });
  if (!firstLine) return null;
  return markup`<section>
    <div class="unbroken"><h2>${title}</h2>${footnote && markup`<p class="footnote">${footnote}</p>`}${firstLine}</div>
    ${otherLines}
  </section>`;
}

function isAsScheduled({ entries, scheduledAt, isAsNeeded }: Dose): boolean {
  const isPlain = ({ action, amount, doseAmount, note, actedAt }: DoseEntry): boolean =>
    action === 'given' &&
    amount === doseAmount &&
    !note &&
    Math.abs(actedAt - scheduledAt) <= OFF_SCHEDULE_HOURS * HOUR_MS;
  return !isAsNeeded && entries.length <= 1 && entries.every(isPlain);
}

function renderDoseRecord({ entries }: Dose, { data }: ReportContent, formatter: Formatter): Content {
  if (entries.length === 0) return markup`<b>Not logged</b>`;
  const laterGivenEntries = listGivenEntries(entries).slice(1);
  return entries.map((entry) => {
    const amountText = entry.action === 'given' && `, ${describeEntryAmount(entry, formatter)}`;
    const answerText = laterGivenEntries.includes(entry) && markup` <b>(${ANSWER_TEXTS[entry.answer ?? 'none']})</b>`;
    const noteText = entry.note && `. Note: ${entry.note}`;
    return markup`<div>${describeEntry(data, entry, formatter)}${amountText}${answerText}${noteText}</div>`;
  });
}

function getDoseLog(content: ReportContent, formatter: Formatter): Log {
  const hasEveryDose = content.dayCount <= MAX_DAYS_WITH_EVERY_DOSE;
  const rows = content.doses
    .filter((dose) => hasEveryDose || !isAsScheduled(dose))
    .map((dose) => [
      formatFullDateTime(dose.scheduledAt, formatter),
      content.data.medications[dose.medicationId]?.name,
      renderDoseRecord(dose, content, formatter),
    ]);
  return {
    title: hasEveryDose ? 'Dose log' : 'Doses that differ from the schedule',
    footnote: hasEveryDose
      ? undefined
      : `Skipped, as needed, logged twice, with another amount or a note, or over ${OFF_SCHEDULE_HOURS} hours off their time.`,
    headings: ['Dose', 'Medication', 'Record'],
    rows,
  };
}

function getChangeLog({ changes }: ReportContent, formatter: Formatter): Log {
  const rows = changes.map(({ date, medicationName, text }) => [
    formatter.formatDate(date, 'medium'),
    medicationName,
    text,
  ]);
  return {
    title: 'All dose changes',
    headings: ['Date', 'Medication', 'Change'],
    rows: rows.length > SUMMARY_CHANGE_COUNT ? rows : [],
  };
}

function getGlucoseLog({ points, unit }: MetricSeries, formatter: Formatter): Log {
  const rows = Object.entries(groupBy(points, ({ date }) => date)).map(([date, dayPoints]) => [
    formatter.formatDate(date, 'medium'),
    dayPoints.map(
      ({ instantMs, value }) =>
        markup`<span class="item">${formatter.formatTime(instantMs)} <b>${formatter.formatNumber(value)}</b></span> `,
    ),
  ]);
  return { title: 'Glucose log', headings: ['Date', `Time and reading (${unit})`], rows, tablesPerLine: 3 };
}

function describeNote({ data }: ReportContent, { note, byUserId }: Metric): string {
  return note ? `${note} (${getAuthorName(data, byUserId)})` : '';
}

function getMetricLog(series: MetricSeries, content: ReportContent, formatter: Formatter): Log {
  if (series.type === 'glucose') return getGlucoseLog(series, formatter);
  const listCells = (metric: Metric): string[] => [
    formatFullDateTime(metric.recordedAt, formatter),
    describeMetric(metric, formatter, series.unit),
  ];
  if (series.type === 'weight') {
    return { title: 'Weight log', headings: ['Time', 'Weight'], rows: series.metrics.map(listCells), tablesPerLine: 3 };
  }
  const rows = series.metrics.map((metric) => [...listCells(metric), describeNote(content, metric)]);
  return { title: 'Seizure log', headings: ['Start', 'Duration, severity', 'Note'], rows };
}

/** Seizure notes are in the seizure log. */
function getNoteLog(content: ReportContent, formatter: Formatter): Log {
  const rows = content.seriesList
    .flatMap(({ type, metrics }) => (type === 'seizure' ? [] : metrics.filter(({ note }) => note)))
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .map((metric) => [
      formatFullDateTime(metric.recordedAt, formatter),
      `${METRIC_LABELS[metric.type]}: ${describeMetric(metric, formatter)}`,
      describeNote(content, metric),
    ]);
  return { title: 'Notes', headings: ['Time', 'Entry', 'Note'], rows };
}

/** Renders the entries that the daily grid cannot show: times, authors, amounts and notes. An empty log is left out. */
export function renderLogs(content: ReportContent, formatter: Formatter): Content {
  const timedSeries = content.seriesList.filter(({ type }) => !GRID_METRIC_TYPES.includes(type));
  return [
    ...timedSeries.map((series) => getMetricLog(series, content, formatter)),
    getNoteLog(content, formatter),
    getChangeLog(content, formatter),
    getDoseLog(content, formatter),
  ].map(renderLog);
}
