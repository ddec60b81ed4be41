import { formatCount, type Formatter } from '../format';
import { getCurrentSchedule } from '../medications/medication';
import { describeSchedule } from '../medications/scheduleText';
import { CONDITION_LABELS, getMetricTitle } from '../metrics/metricText';
import { listRecordedDates } from '../metrics/series';
import { describePet } from '../petText';
import { getLocalDate } from '../time';
import { renderConditionBlocks } from './conditionBlocks';
import { type Content, type Markup, markup } from './markup';
import type { MedicationSummary, ReportContent } from './reportContent';
import { formatDateRange, formatFullDateTime } from './reportText';
import { getSummaryFontSize, SUMMARY_CHANGE_COUNT } from './summaryFit';

const STATUS_PREFIXES = { active: '', stopped: 'Stopped. Was ', ended: 'Ended. Was ' };

function renderHeader({ pet, range, dayCount, nowMs }: ReportContent, formatter: Formatter): Markup {
  const today = getLocalDate(nowMs, formatter.timeZone);
  const facts = [
    describePet(pet, today),
    pet.birthDate && `Born ${formatter.formatDate(pet.birthDate, 'medium')}`,
    pet.conditions.map((condition) => CONDITION_LABELS[condition]).join(', '),
  ];
  return markup`<header>
    <div><h1>${pet.name}</h1><p>${facts.filter(Boolean).join(' · ')}</p></div>
    <div class="period">
      <p class="subtle">Medication and health report</p>
      <p><b>${formatDateRange(range, formatter)}</b> (${formatCount(dayCount, 'day')})</p>
    </div>
  </header>`;
}

function renderMedicationRow(summary: MedicationSummary, formatter: Formatter): Markup {
  const { medication, status, lastGivenEntry, doses, unconfirmedTwiceCount } = summary;
  const schedule = getCurrentSchedule(medication);
  const isAsNeededOnly = schedule.repeat === 'asNeeded' && doses.every(({ isAsNeeded }) => isAsNeeded);
  const twiceText = `${summary.givenTwiceCount}${unconfirmedTwiceCount > 0 ? ` (+${unconfirmedTwiceCount}?)` : ''}`;
  const scheduledCells = [summary.skippedCount, summary.notLoggedCount, twiceText];
  return markup`<tr>
    <td><b>${medication.name}</b> <span class="subtle">${STATUS_PREFIXES[status]}${describeSchedule(schedule, formatter)}</span></td>
    <td class="nowrap">${lastGivenEntry ? formatFullDateTime(lastGivenEntry.actedAt, formatter) : 'None logged'}</td>
    <td class="count">${summary.givenCount}</td>
    ${scheduledCells.map((cell) => markup`<td class="count">${isAsNeededOnly ? '–' : cell}</td>`)}
  </tr>`;
}

function renderMedications({ medications }: ReportContent, formatter: Formatter): Markup {
  if (medications.length === 0) return markup`<section><h2>Medications</h2><p>None</p></section>`;
  const countHeadings = ['Given', 'Skipped', 'Not logged', 'Given twice'];
  const hasUnconfirmed = medications.some(({ unconfirmedTwiceCount }) => unconfirmedTwiceCount > 0);
  return markup`<section>
    <h2>Medications and doses in this period</h2>
    <table class="ruled">
      <tr><th>Medication</th><th>Last given</th>${countHeadings.map((text) => markup`<th class="count">${text}</th>`)}</tr>
      ${medications.map((summary) => renderMedicationRow(summary, formatter))}
    </table>
    <p class="footnote">A dose that was not logged may or may not have been given.
      ${hasUnconfirmed && '"?" counts doses that two people logged, not yet confirmed as one dose or two.'}</p>
  </section>`;
}

function renderChanges({ changes, medications }: ReportContent, formatter: Formatter): Content {
  if (medications.length === 0) return null;
  const rows = changes
    .slice(-SUMMARY_CHANGE_COUNT)
    .map(
      ({ date, medicationName, text }) =>
        markup`<tr><th>${formatter.formatDate(date, 'medium')}</th><td><b>${medicationName}</b> ${text}</td></tr>`,
    );
  const omittedCount = changes.length - rows.length;
  return markup`<section class="unbroken">
    <h2>Dose changes</h2>
    ${rows.length > 0 ? markup`<table class="facts">${rows}</table>` : markup`<p>None in this period</p>`}
    ${omittedCount > 0 && markup`<p class="footnote">The logs list ${formatCount(omittedCount, 'earlier change')} as well.</p>`}
  </section>`;
}

function renderCoverage({ seriesList, dayCount }: ReportContent): Content {
  if (seriesList.length === 0) return null;
  const items = seriesList.map(
    (series) =>
      markup`<span class="item">${getMetricTitle(series.type)} <b>${listRecordedDates(series).length}</b></span> `,
  );
  return markup`<section class="unbroken"><h2>Days with a record, out of ${dayCount}</h2><p>${items}</p></section>`;
}

/** Renders page one, which a vet can read without the others. */
export function renderSummaryPage(content: ReportContent, question: string, formatter: Formatter): Markup {
  const questionText = question.trim();
  return markup`<div style="font-size: ${getSummaryFontSize(content, questionText)}px">
    ${renderHeader(content, formatter)}
    ${questionText !== '' && markup`<section class="question unbroken"><b>Owner's question:</b> ${questionText}</section>`}
    ${renderMedications(content, formatter)}
    ${renderChanges(content, formatter)}
    ${renderConditionBlocks(content, formatter)}
    ${renderCoverage(content)}
    <p class="disclaimer unbroken">Recorded at home with Dosetail, a personal organizer. It is not a veterinary device and gives
      no medical advice.<br>Exported ${formatFullDateTime(content.nowMs, formatter)}. Times are in the ${formatter.timeZone} zone.</p>
  </div>`;
}
