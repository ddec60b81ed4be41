import { applyPendingChanges } from '../../domain/changes/applyChange';
import type { Change } from '../../domain/changes/change';
import type { HouseholdData } from '../../domain/householdData';

export type GetView = (serverCopy: HouseholdData, changes: Change[]) => HouseholdData;

/** Memoizes `applyPendingChanges`: a change added to the end is applied to the previous view, however long the queue. */
export function createViewSelector(userId: string): GetView {
  let previous: { serverCopy: HouseholdData; changes: Change[]; view: HouseholdData } | null = null;
  return (serverCopy, changes) => {
    const base =
      previous?.serverCopy === serverCopy && previous.changes.every((change, index) => change === changes[index])
        ? previous
        : { changes: [], view: serverCopy };
    const view = applyPendingChanges(base.view, changes.slice(base.changes.length), userId);
    previous = { serverCopy, changes, view };
    return view;
  };
}
