import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import { type Dose, getDoseStatus } from '../doses/dose';
import type { Formatter } from '../format';
import { getMonthRange } from '../history/historyMonth';
import type { MetricType } from '../metrics/metric';
import { getMetricTitle, LEVEL_LABELS } from '../metrics/metricText';
import { hasLevels, type MetricSeries, type SeriesPoint } from '../metrics/series';
import { getMonth, listDates, listMonths, type LocalDate, type Month } from '../time';
import { type Content, type Markup, markup } from './markup';
import { getSecondDoseStatus, type MedicationSummary, type ReportContent } from './reportContent';

const MAX_DAYS_PER_MONTH = 31;
/** A longer month continues in another table, so that every table fits on a page. */
const MAX_ROWS_PER_TABLE = 24;
/** A longer value, such as 1250 mL, is set smaller so that it stays on one line. */
const MAX_CELL_LENGTH = 3;
const EMPTY_CELL = markup`<td></td>`;
const AS_NEEDED_KEY = 'as needed';

/** Readings with a time of day are listed in the logs instead. */
export const GRID_METRIC_TYPES: MetricType[] = ['water_ml', 'appetite', 'urine', 'vomiting'];

const DOSE_SYMBOLS = { given: '•', skipped: 'S', missed: '×', due: '' };
const SECOND_DOSE_SYMBOLS = { confirmed: '2', unconfirmed: '2?', none: null };
const LEVEL_SYMBOLS = ['0', 'L', 'N', 'M'];

interface GridRow {
  month: Month;
  label: string;
  textByDate: Map<LocalDate, string>;
  isDoseRow: boolean;
}

function listRowsByMonth<Item extends { date: LocalDate }>(
  items: Item[],
  getText: (item: Item) => string,
  rowFields: Pick<GridRow, 'label' | 'isDoseRow'>,
): GridRow[] {
  return Object.entries(groupBy(items, ({ date }) => getMonth(date))).map(([month, monthItems]) => {
    const textByDate = new Map<LocalDate, string>();
    for (const item of monthItems) textByDate.set(item.date, (textByDate.get(item.date) ?? '') + getText(item));
    return { ...rowFields, month, textByDate };
  });
}

/** A medication has a row for each time of day, so a moved time shows as a new row. */
function listDoseRows({ medication, doses }: MedicationSummary, nowMs: number, formatter: Formatter): GridRow[] {
  const getSymbol = (dose: Dose): string =>
    SECOND_DOSE_SYMBOLS[getSecondDoseStatus(dose)] ?? DOSE_SYMBOLS[getDoseStatus(dose, nowMs)];
  const dosesByTime = groupBy(doses, ({ isAsNeeded, time }) => (isAsNeeded ? AS_NEEDED_KEY : time));
  return Object.keys(dosesByTime)
    .sort()
    .flatMap((time) => {
      const label = `${medication.name}, ${time === AS_NEEDED_KEY ? time : formatter.formatLocalTime(time)}`;
      return listRowsByMonth(dosesByTime[time] ?? [], getSymbol, { label, isDoseRow: true });
    });
}

function listMetricRows({ type, unit, points }: MetricSeries, formatter: Formatter): GridRow[] {
  const isLevel = hasLevels(type);
  const getText = ({ value }: SeriesPoint): string =>
    isLevel ? (LEVEL_SYMBOLS[value] ?? '') : formatter.formatNumber(value, 0);
  const label = getMetricTitle(type) + (isLevel ? '' : `, ${unit ?? 'times'}`);
  return listRowsByMonth(points, getText, { label, isDoseRow: false });
}

function renderCell(text: string | undefined, isDoseRow: boolean): Markup {
  if (text === undefined) return EMPTY_CELL;
  if (isDoseRow && !text.endsWith(DOSE_SYMBOLS.given)) return markup`<td class="exception">${text}</td>`;
  return !isDoseRow && text.length > MAX_CELL_LENGTH ? markup`<td class="long">${text}</td>` : markup`<td>${text}</td>`;
}

function renderMonth(month: Month, rows: GridRow[], { range }: ReportContent, formatter: Formatter): Markup[] {
  const monthDates = listDates(getMonthRange(month));
  const dates = monthDates.filter((date) => date >= range.startDate && date <= range.endDate);
  const padding = Array.from({ length: MAX_DAYS_PER_MONTH - dates.length }, () => markup`<th class="blank"></th>`);
  const heading = markup`<tr>
    <th>${formatter.formatDate(`${month}-01`, 'monthAndYear')}</th>
    ${dates.map((date) => markup`<th>${Number(date.slice(8))}</th>`)}${padding}
  </tr>`;
  return chunk(rows, MAX_ROWS_PER_TABLE).map((tableRows) => {
    const body = tableRows.map(
      ({ label, textByDate, isDoseRow }) => markup`<tr class="${isDoseRow ? 'doses' : 'values'}">
        <td>${label}</td>${dates.map((date) => renderCell(textByDate.get(date), isDoseRow))}
      </tr>`,
    );
    return markup`<table class="grid unbroken">${heading}${body}</table>`;
  });
}

/** Renders every dose and daily metric as one table a month, with a column for each day. */
export function renderDailyGrid(content: ReportContent, formatter: Formatter): Content {
  const { medications, seriesList, range, nowMs } = content;
  const gridSeries = seriesList.filter(({ type, points }) => GRID_METRIC_TYPES.includes(type) && points.length > 0);
  const rows = [
    ...medications.flatMap((summary) => listDoseRows(summary, nowMs, formatter)),
    ...gridSeries.flatMap((series) => listMetricRows(series, formatter)),
  ];
  const rowsByMonth = groupBy(rows, ({ month }) => month);
  const [firstTable, ...otherTables] = listMonths(range).flatMap((month) =>
    renderMonth(month, rowsByMonth[month] ?? [], content, formatter),
  );
  if (!firstTable) return null;

  const hasLevelRows = gridSeries.some(({ type }) => hasLevels(type));
  const levelLegend = LEVEL_LABELS.map((label, level) => `${LEVEL_SYMBOLS[level]} ${label.toLowerCase()}`).join(', ');
  return markup`<section>
    <div class="unbroken">
      <h2>Day by day</h2>
      <p class="footnote">Doses: • given, S skipped, × not logged, 2 given twice, 2? logged twice and unconfirmed.
        ${hasLevelRows && `Levels: ${levelLegend}.`} An empty cell has no dose or record.</p>
      ${firstTable}
    </div>
    ${otherTables}
  </section>`;
}
