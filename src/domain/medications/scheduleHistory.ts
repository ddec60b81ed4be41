import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';

import type { Formatter } from '../format';
import type { LocalDate } from '../time';
import { type EffectiveFrom, getCurrentSchedule, getMedicationStatus, type Medication } from './medication';
import { getLastDate, type Schedule } from './schedule';
import { describeSchedule } from './scheduleText';

export interface ScheduleChange {
  effectiveFrom: EffectiveFrom;
  /** `Changed to 2.5 units daily at 08:00` */
  text: string;
}

function listChangeTexts(previous: Schedule, schedule: Schedule, formatter: Formatter): string[] {
  const formatDate = (date: LocalDate): string => formatter.formatDate(date, 'medium');
  const { active, startDate, endDate, anchorDate } = schedule;
  const scheduleText = describeSchedule(schedule, formatter);
  const endText = endDate === null ? 'End date removed' : `End date set to ${formatDate(endDate)}`;
  return [
    active !== previous.active && (active ? 'Resumed' : 'Stopped'),
    scheduleText !== describeSchedule(previous, formatter) && `Changed to ${scheduleText}`,
    startDate !== previous.startDate && `Start date set to ${formatDate(startDate)}`,
    endDate !== previous.endDate && endText,
    anchorDate !== null && anchorDate !== previous.anchorDate && `Count restarted from ${formatDate(anchorDate)}`,
  ].filter((text) => text !== false);
}

/** Returns the edits of a medication's schedule, oldest first. An edit that only affects the stock is left out. */
export function listScheduleChanges({ scheduleVersions }: Medication, formatter: Formatter): ScheduleChange[] {
  return scheduleVersions.flatMap(({ effectiveFrom, schedule }, index) => {
    const previous = scheduleVersions[index - 1]?.schedule;
    const texts = previous ? listChangeTexts(previous, schedule, formatter) : [];
    return texts.length > 0 ? [{ effectiveFrom, text: texts.join('. ') }] : [];
  });
}

/** `Stopped on Mar 8, 2027` or `Ended on Mar 19, 2027`. Returns null for an active medication. */
export function describeInactiveStatus(medication: Medication, today: LocalDate, formatter: Formatter): string | null {
  const status = getMedicationStatus(medication, today);
  if (status === 'active') return null;
  const [stopVersion] = takeRightWhile(medication.scheduleVersions, ({ schedule }) => !schedule.active);
  const date = stopVersion?.effectiveFrom.date ?? getLastDate(getCurrentSchedule(medication)) ?? today;
  return `${status === 'stopped' ? 'Stopped' : 'Ended'} on ${formatter.formatDate(date, 'medium')}`;
}
