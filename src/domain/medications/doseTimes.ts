import { minBy } from 'es-toolkit/array/minBy';

import { getWallClockMs, type LocalTime } from '../time';
import type { DoseTime } from './schedule';

function getDistanceMs(firstTime: LocalTime, secondTime: LocalTime): number {
  return Math.abs(getWallClockMs('2000-01-01', firstTime) - getWallClockMs('2000-01-01', secondTime));
}

/** Pairs removed times with added ones: in order when the counts are equal, otherwise nearest first. */
function matchMovedTimes(removedTimes: DoseTime[], addedTimes: LocalTime[]): DoseTime[] {
  const candidatePairs = removedTimes.flatMap((removed) => addedTimes.map((added) => ({ removed, added })));
  const pair =
    removedTimes.length === addedTimes.length
      ? candidatePairs[0]
      : minBy(candidatePairs, ({ removed, added }) => getDistanceMs(removed.time, added));
  if (!pair) return [];
  return [
    { doseTimeId: pair.removed.doseTimeId, time: pair.added },
    ...matchMovedTimes(
      removedTimes.filter((removed) => removed !== pair.removed),
      addedTimes.filter((added) => added !== pair.added),
    ),
  ];
}

/**
 * Returns `times` sorted, each with its `doseTimeId`. An unchanged time keeps its id and a moved time inherits one, so
 * deleting 07:00 and adding 08:00 is the same as editing it. A new id is derived from the time, so that two phones that
 * add the same time offline agree.
 */
export function assignDoseTimeIds(previousTimes: DoseTime[], times: LocalTime[]): DoseTime[] {
  const sortedTimes = [...times].sort();
  const inheritedTimes = [
    ...previousTimes.filter(({ time }) => times.includes(time)),
    ...matchMovedTimes(
      previousTimes.filter(({ time }) => !times.includes(time)),
      sortedTimes.filter((time) => !previousTimes.some((previous) => previous.time === time)),
    ),
  ];
  return sortedTimes.map((time) => {
    const inheritedTime = inheritedTimes.find((candidate) => candidate.time === time);
    if (inheritedTime) return inheritedTime;
    let doseTimeId = `t${time.replace(':', '')}`;
    while (previousTimes.some((previous) => previous.doseTimeId === doseTimeId)) doseTimeId += 'n';
    return { doseTimeId, time };
  });
}
