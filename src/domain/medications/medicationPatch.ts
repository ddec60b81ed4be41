import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Schedule } from './schedule';

/** Fields that have a meaning only together: 2 tablets must never merge with another member's `mL` into 2 mL. */
const SCHEDULE_FIELD_GROUPS: (keyof Schedule)[][] = [
  ['doseAmount', 'doseUnit', 'unitsPerDose'],
  ['repeat', 'everyN', 'weekdays', 'phases', 'anchorDate'],
  ['times'],
  ['minIntervalHours'],
  ['startDate'],
  ['endDate'],
  ['active'],
];

/** Returns the fields of `edited` that differ from `original`, so that two members' edits merge. */
export function getChangedFields<Fields extends object>(original: NoInfer<Fields>, edited: Fields): Partial<Fields> {
  const fieldNames = Object.keys(edited) as (keyof Fields)[];
  return pick(
    edited,
    fieldNames.filter((fieldName) => !isEqual(original[fieldName], edited[fieldName])),
  ) as Partial<Fields>;
}

/** Like `getChangedFields`, but includes the whole group of each changed field. */
export function getSchedulePatch(original: Schedule, edited: Schedule): Partial<Schedule> {
  const changedFields = getChangedFields(original, edited);
  const changedGroups = SCHEDULE_FIELD_GROUPS.filter((group) => group.some((fieldName) => fieldName in changedFields));
  return pick(edited, changedGroups.flat());
}
