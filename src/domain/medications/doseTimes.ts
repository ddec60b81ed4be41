import { minBy } from 'es-toolkit/array/minBy';
import { without } from 'es-toolkit/array/without';
import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import { DAY_MS, getWallClockMs, type LocalTime } from '../time';
import type { DoseTime } from './schedule';

interface TimeMove {
  removed: DoseTime;
  added: LocalTime;
}

/** Measures around the clock: 23:00 and 00:00 are an hour apart. */
function getDistanceMs(firstTime: LocalTime, secondTime: LocalTime): number {
  const distanceMs = Math.abs(getWallClockMs('2000-01-01', firstTime) - getWallClockMs('2000-01-01', secondTime));
  return Math.min(distanceMs, DAY_MS - distanceMs);
}

/** Returns every way to pair as many removed times as possible with one added time each. */
function listPairings(removedTimes: DoseTime[], addedTimes: LocalTime[]): TimeMove[][] {
  const [removed, ...otherRemovedTimes] = removedTimes;
  if (!removed || addedTimes.length === 0) return [[]];
  const pairings = addedTimes.flatMap((added) =>
    listPairings(otherRemovedTimes, without(addedTimes, added)).map((moves) => [{ removed, added }, ...moves]),
  );
  return removedTimes.length > addedTimes.length
    ? [...pairings, ...listPairings(otherRemovedTimes, addedTimes)]
    : pairings;
}

/** Takes the pairing with the shortest moves. Squaring the distances keeps times that shift together in their order. */
function matchMovedTimes(removedTimes: DoseTime[], addedTimes: LocalTime[]): DoseTime[] {
  const getCost = memoize(({ removed, added }: TimeMove) => getDistanceMs(removed.time, added) ** 2, {
    getCacheKey: ({ removed, added }) => `${removed.time}/${added}`,
  });
  const moves = minBy(listPairings(removedTimes, addedTimes), (pairing) => sumBy(pairing, getCost)) ?? [];
  return moves.map(({ removed, added }) => ({ doseTimeId: removed.doseTimeId, time: added }));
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
