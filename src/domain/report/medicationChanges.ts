import type { Formatter } from '../format';
import type { Medication } from '../medications/medication';
import { getLastDate, listDatedPhases } from '../medications/schedule';
import { listScheduleChanges } from '../medications/scheduleHistory';
import { describePhase, describeSchedule, summarizeSchedule } from '../medications/scheduleText';
import { type DateRange, getLocalDate, type LocalDate } from '../time';

export interface MedicationChange {
  date: LocalDate;
  medicationName: string;
  text: string;
}

type DatedText = Pick<MedicationChange, 'date' | 'text'>;

/** A medication whose start date precedes its creation was given before the records begin. */
function listStart({ scheduleVersions: [firstVersion] }: Medication, formatter: Formatter): DatedText[] {
  if (!firstVersion) return [];
  const { schedule, effectiveFrom } = firstVersion;
  if (schedule.startDate >= effectiveFrom.date) {
    const text = `Started: ${summarizeSchedule(schedule, schedule.startDate, formatter)}`;
    return [{ date: schedule.startDate, text }];
  }
  return [{ date: effectiveFrom.date, text: `Records begin: ${describeSchedule(schedule, formatter)}` }];
}

/** An edit of the dosing also names the dosing that it replaced. */
function listEdits(medication: Medication, formatter: Formatter): DatedText[] {
  return medication.scheduleVersions.flatMap((version, index, versions) => {
    const previous = versions[index - 1];
    if (!previous) return [];
    const previousText = describeSchedule(previous.schedule, formatter);
    const suffix = previousText === describeSchedule(version.schedule, formatter) ? '' : ` (was ${previousText})`;
    return listScheduleChanges({ ...medication, scheduleVersions: [previous, version] }, formatter).map(({ text }) => ({
      date: version.effectiveFrom.date,
      text: text + suffix,
    }));
  });
}

/** Returns the taper steps and the last day of each schedule version, where they fall while that version applied. */
function listPlannedChanges({ scheduleVersions }: Medication, formatter: Formatter): DatedText[] {
  return scheduleVersions.flatMap(({ schedule, effectiveFrom }, index) => {
    const supersededDate = scheduleVersions[index + 1]?.effectiveFrom.date;
    const lastDate = getLastDate(schedule);
    const steps = listDatedPhases(schedule)
      .slice(1)
      .filter(({ startDate }) => lastDate !== null && startDate <= lastDate)
      .map(({ phase, startDate }) => ({
        date: startDate,
        text: `Taper step: ${describePhase(phase, schedule.doseUnit, formatter)}`,
      }));
    const ends = lastDate === null ? [] : [{ date: lastDate, text: 'Last day of the course' }];
    return [...steps, ...ends].filter(
      ({ date }) => schedule.active && date >= effectiveFrom.date && (!supersededDate || date < supersededDate),
    );
  });
}

/** Returns what changed in the dosing of `medications` within `range`, oldest first. */
export function listMedicationChanges(
  medications: Medication[],
  range: DateRange,
  formatter: Formatter,
): MedicationChange[] {
  return medications
    .flatMap((medication) => {
      const { name, deletedAt } = medication;
      const deletedDate = deletedAt === null ? null : getLocalDate(deletedAt, formatter.timeZone);
      return [
        ...listStart(medication, formatter),
        ...listEdits(medication, formatter),
        ...listPlannedChanges(medication, formatter),
        ...(deletedDate ? [{ date: deletedDate, text: 'Removed from the medication list' }] : []),
      ]
        .filter(({ date }) => date >= range.startDate && date <= range.endDate && date <= (deletedDate ?? date))
        .map((change) => ({ ...change, medicationName: name }));
    })
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}
