import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import type { AppClient } from '../appClient';
import { reportFailure } from '../reminders/reportFailure';
import { parsePushTaskPayload, parseResponse } from './notificationPayloads';

const NOTIFICATION_TASK_NAME = 'dosetail-notification';
const REFRESH_TASK_NAME = 'dosetail-refresh';
const REFRESH_INTERVAL_MINUTES = 15;

/**
 * Must run at the module scope of the entry point: the OS can start the app for a task, and then mounts no component.
 * Each task awaits all of its work, because the OS may end the process as soon as the task resolves.
 */
export function registerBackgroundTasks({ reminders }: Pick<AppClient, 'reminders'>): void {
  // iOS reports an action only to the response listener, which must also exist when the stored data fails to load.
  reminders.start();

  TaskManager.defineTask(NOTIFICATION_TASK_NAME, async ({ data }) => {
    const response = parseResponse(data, false);
    const message = parsePushTaskPayload(data);
    if (response) await reminders.handleResponse(response);
    else if (message) await reminders.handlePush(message);
    else return Notifications.BackgroundNotificationTaskResult.NoData;
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  TaskManager.defineTask(REFRESH_TASK_NAME, async () => {
    await reminders.refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

  Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME).catch(reportFailure('registering the notification task'));
  BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }).catch(
    reportFailure('registering the refresh task'),
  );
}
