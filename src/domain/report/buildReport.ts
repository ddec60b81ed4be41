import type { Formatter } from '../format';
import type { DateRange } from '../time';
import { renderChartFigure } from './chartSvg';
import { renderDailyGrid } from './dailyGrid';
import { renderLogs } from './logs';
import { markup } from './markup';
import type { ReportContent } from './reportContent';
import { type PageSize, renderStyles } from './reportStyles';
import { formatDateRange } from './reportText';
import { renderSummaryPage } from './summaryPage';

const LETTER: PageSize = { widthPoints: 612, heightPoints: 792, marginPoints: 36 };
const A4: PageSize = { widthPoints: 595, heightPoints: 842, marginPoints: 36 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Everything except the letters and digits of most scripts: separators, punctuation, controls and emoji. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^A-Za-z0-9\u00C0-\u1FFF\u3040-\uD7FF]+/g;

export interface Report extends PageSize {
  html: string;
  fileName: string;
}

/** `Miso-report-2027-02-07-to-2027-03-08.pdf` */
function getFileName(petName: string, { startDate, endDate }: DateRange): string {
  const safeName = petName.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim().replaceAll(' ', '-');
  return `${safeName || 'Pet'}-report-${startDate}-to-${endDate}.pdf`;
}

/** Builds a self-contained HTML document: a summary page, then the charts and logs. */
export function buildReport(content: ReportContent, question: string, formatter: Formatter): Report {
  const { pet, range, seriesList } = content;
  const pageSize = LETTER_REGION_CODES.includes(formatter.locale.regionCode ?? '') ? LETTER : A4;
  const title = `${pet.name}, ${formatDateRange(range, formatter)}`;
  const charts = seriesList
    .filter(({ points }) => points.length > 0)
    .map((series) => renderChartFigure(series, formatter));

  const document = markup`<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title>${renderStyles(pageSize)}</head>
      <body>
        ${renderSummaryPage(content, question, formatter)}
        <div class="details">
          <header><b>${title}</b><span class="period subtle">Charts and logs</span></header>
          ${charts}${renderDailyGrid(content, formatter)}${renderLogs(content, formatter)}
        </div>
      </body>
    </html>`;
  return { ...pageSize, html: document.toString(), fileName: getFileName(pet.name, range) };
}
