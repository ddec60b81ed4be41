import { addDays, listMonths } from '../../domain/time';
import type { AppClient } from '../appClient';
import { type DeviceRecord, preferencesSchema } from '../storage/preferences';
import type { StoredRecord } from '../storage/records';
import { updateState } from '../store';
import { type ActionContext, getStorageResult, withSession } from './actionContext';

type LocalActions = Pick<
  AppClient,
  'loadHistory' | 'dismissNotice' | 'updatePreferences' | 'updateHouseholdPreferences'
>;

/** Actions that involve only this phone's storage. */
export function createLocalActions(context: ActionContext, device: StoredRecord<DeviceRecord>): LocalActions {
  return {
    loadHistory({ startDate, endDate }) {
      // Metrics are stored by UTC month, which can differ from the local one by a day.
      const months = listMonths({ startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) });
      return withSession(context, ({ serverCopy }) => getStorageResult(serverCopy.loadHistory(months)));
    },
    dismissNotice: (noticeId) => withSession(context, ({ queue }) => getStorageResult(queue.dismissNotice(noticeId))),
    async updatePreferences(patch) {
      const result = await getStorageResult(
        device.update((record) => ({
          ...record,
          preferences: preferencesSchema.parse({ ...record.preferences, ...patch }),
        })),
      );
      updateState(context.store, { preferences: device.value.preferences });
      return result;
    },
    updateHouseholdPreferences: (patch) =>
      withSession(context, (session) => getStorageResult(session.updatePreferences(patch))),
  };
}
