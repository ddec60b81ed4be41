import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getCurrentSchedule } from '../medications/medication';
import type { MedicationChange } from './medicationChanges';
import type { MedicationSummary, ReportContent } from './reportContent';

/** Page one lists this many of the latest dose changes. With more, the logs list them all. */
export const SUMMARY_CHANGE_COUNT = 5;

const FONT_SIZE_PX = { min: 8.5, max: 12 };
/** The printable height of Letter, which is shorter than A4, less a reserve for another font's metrics. */
const PAGE_HEIGHT_PX = 900;
const LINE_HEIGHT = 1.35;
const CHARACTERS_PER_LINE = 110;

/** The approximate height of each part of page one, in lines of text. */
const LINE_COUNTS = { fixed: 18, condition: 3, metric: 3.2, seizureMonths: 3, curve: 8, rowPadding: 0.4, phase: 0.6 };

function countTextLines(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_LINE);
}

function countMedicationLines({ medication }: MedicationSummary): number {
  const phaseCount = getCurrentSchedule(medication).phases?.length ?? 0;
  // The name shares half of the row with the schedule, which often wraps.
  return 1.4 + (2 * medication.name.length) / CHARACTERS_PER_LINE + phaseCount * LINE_COUNTS.phase;
}

function countChangeLines({ medicationName, text }: MedicationChange): number {
  return LINE_COUNTS.rowPadding + countTextLines(medicationName + text);
}

/** Returns the font size at which the summary fits on one page. Print engines cannot measure it, so it is an estimate. */
export function getSummaryFontSize(content: ReportContent, question: string): number {
  const { pet, medications, changes, seriesList, glucoseCurve } = content;
  const lineCount =
    LINE_COUNTS.fixed +
    countTextLines(question) +
    sumBy(medications, countMedicationLines) +
    sumBy(changes.slice(-SUMMARY_CHANGE_COUNT), countChangeLines) +
    LINE_COUNTS.condition * pet.conditions.length +
    sumBy(seriesList, ({ type }) => LINE_COUNTS.metric + (type === 'seizure' ? LINE_COUNTS.seizureMonths : 0)) +
    (glucoseCurve ? LINE_COUNTS.curve : 0);
  return round(clamp(PAGE_HEIGHT_PX / (lineCount * LINE_HEIGHT), FONT_SIZE_PX.min, FONT_SIZE_PX.max), 1);
}
