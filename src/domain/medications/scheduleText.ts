import { formatCount, type Formatter } from '../format';
import { addDays, type LocalDate } from '../time';
import { type Dosing, getLastDate, type Schedule, type TaperPhase } from './schedule';
import { findNearestPhase } from './taper';

const FIRST_SUNDAY = '2023-01-01';

/** `a`, `a and b`, `a, b and c` */
function joinWords(words: string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Returns the weekdays (0 is Sunday) in the order of the locale's week, each with its short name. */
export function listWeekdays(formatter: Formatter): { weekday: number; name: string }[] {
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = (formatter.locale.firstWeekday + index) % 7;
    return { weekday, name: formatter.formatDate(addDays(FIRST_SUNDAY, weekday), 'weekday') };
  });
}

function describeRepeat({ repeat, everyN, weekdays }: Dosing, formatter: Formatter): string {
  if (repeat === 'monthly') return everyN === 1 ? 'monthly' : `every ${everyN} months`;
  if (repeat === 'everyN' && everyN !== 1) return `every ${everyN} days`;
  const selectedDays = listWeekdays(formatter).filter(({ weekday }) => weekdays?.includes(weekday));
  if (repeat !== 'weekdays' || selectedDays.length === 7) return 'daily';
  return `every ${joinWords(selectedDays.map(({ name }) => name))}`;
}

/** States the dose count, because `2 units daily at 07:00 and 19:00` can be read as 2 units in total. */
function describeFrequency(dosing: Dosing, formatter: Formatter): string {
  const repeatText = describeRepeat(dosing, formatter);
  const timeCount = dosing.times.length;
  if (timeCount < 2) return repeatText;
  const countText = timeCount === 2 ? 'twice' : `${timeCount} times`;
  return repeatText === 'daily' ? `${countText} daily` : `${countText} a day, ${repeatText}`;
}

/** `twice daily at 07:00 and 19:00`, `every Mon and Thu at 08:00` */
export function describeTiming(dosing: Dosing, formatter: Formatter): string {
  const timeTexts = dosing.times.map(({ time }) => formatter.formatLocalTime(time));
  return `${describeFrequency(dosing, formatter)} at ${joinWords(timeTexts)}`;
}

/** `1 tablet daily at 08:00 for 5 days` */
export function describePhase(phase: TaperPhase, doseUnit: string, formatter: Formatter): string {
  const amountText = formatter.formatAmount(phase.doseAmount, doseUnit);
  return `${amountText} ${describeTiming(phase, formatter)} for ${formatCount(phase.lengthDays, 'day')}`;
}

function describeTaper({ phases, doseUnit }: Schedule, formatter: Formatter): string {
  return `Taper: ${(phases ?? []).map((phase) => describePhase(phase, doseUnit, formatter)).join(', then ')}`;
}

/** `2 units twice daily at 07:00 and 19:00`. A taper lists every phase. Dates and `active` are not included. */
export function describeSchedule(schedule: Schedule, formatter: Formatter): string {
  if (schedule.repeat === 'taper') return describeTaper(schedule, formatter);
  const amountText = formatter.formatAmount(schedule.doseAmount, schedule.doseUnit);
  if (schedule.repeat !== 'asNeeded') return `${amountText} ${describeTiming(schedule, formatter)}`;
  if (schedule.minIntervalHours === null) return `${amountText} as needed`;
  return `${amountText} as needed, at least ${formatter.formatNumber(schedule.minIntervalHours)} h apart`;
}

/** Like `describeSchedule`, but a taper shows only the phase of `today`, or the nearest one. */
export function summarizeSchedule(schedule: Schedule, today: LocalDate, formatter: Formatter): string {
  const nearestPhase = findNearestPhase(schedule, today);
  if (!nearestPhase) return describeSchedule(schedule, formatter);
  const { phase, index } = nearestPhase;
  const positionText = `phase ${index + 1} of ${schedule.phases?.length}`;
  return `${formatter.formatAmount(phase.doseAmount, schedule.doseUnit)} ${describeTiming(phase, formatter)}, ${positionText}`;
}

/** `From Mar 1, 2027, ongoing` or `Mar 1, 2027 to Mar 19, 2027` */
export function describeScheduleDates(schedule: Schedule, formatter: Formatter): string {
  const startText = formatter.formatDate(schedule.startDate, 'medium');
  const lastDate = getLastDate(schedule);
  return lastDate === null
    ? `From ${startText}, ongoing`
    : `${startText} to ${formatter.formatDate(lastDate, 'medium')}`;
}
