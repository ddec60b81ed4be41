import { attempt } from 'es-toolkit/util/attempt';
import { Platform } from 'react-native';
import { z } from 'zod';

import { type SilentPush, silentPushSchema } from '../../domain/api';
import { idSchema } from '../../domain/fields';
import { localNotificationSchema, REMINDER_ACTIONS } from '../../domain/reminders/notification';
import type { NotificationRequest, NotificationResponse } from '../reminders/ports';

const requestSchema = localNotificationSchema.extend({ requestId: idSchema });
const contentDataSchema = z.object({ requestJson: z.string() });
/** Android's task receives the content unmapped: it has `dataString` and no `data`. */
const responseSchema = z.object({
  actionIdentifier: z.string(),
  notification: z.object({
    date: z.number(),
    request: z.object({
      content: z.union([z.object({ data: contentDataSchema }), z.object({ dataString: z.string() })]),
    }),
  }),
});
const pushTaskSchema = z.object({ data: z.object({ dataString: z.string() }) });

function parseJson<Value>(json: string | undefined, schema: z.ZodType<Value>): Value | null {
  const [, value] = attempt((): unknown => JSON.parse(json ?? ''));
  return schema.safeParse(value).data ?? null;
}

/**
 * Returns the `content.data` of a request. The request is one JSON string because iOS stores the data as a property
 * list, which has no null. `fireAtMs` is repeated because iOS reads a date trigger back as an interval.
 */
export function createContentData(request: NotificationRequest): Record<string, string | number> {
  return { requestJson: JSON.stringify(request), fireAtMs: request.fireAtMs ?? 0 };
}

/** Returns null for a payload that is not a response to one of this app's notifications. */
export function parseResponse(payload: unknown, isReplayed: boolean): NotificationResponse | null {
  const response = responseSchema.safeParse(payload).data;
  if (!response) return null;
  const { actionIdentifier, notification } = response;
  const { content } = notification.request;
  const contentData = 'data' in content ? content.data : parseJson(content.dataString, contentDataSchema);
  const request = parseJson(contentData?.requestJson, requestSchema);
  if (!request) return null;
  return {
    request,
    action: REMINDER_ACTIONS.find(({ action }) => action === actionIdentifier)?.action ?? 'open',
    // In SDK 57, iOS reports `date` in seconds and Android in milliseconds.
    deliveredAtMs: Math.round(Platform.OS === 'ios' ? notification.date * 1000 : notification.date),
    isReplayed,
  };
}

/** Reads a push whose `body` data key holds a `SilentPush` as JSON. Both systems pass that key to the task as `dataString`. */
export function parsePushTaskPayload(payload: unknown): SilentPush | null {
  return parseJson(pushTaskSchema.safeParse(payload).data?.data.dataString, silentPushSchema);
}
