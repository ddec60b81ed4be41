import type { DeviceRegistration, SilentPush } from '../../domain/api';
import type { LocalNotification, ReminderAction } from '../../domain/reminders/notification';
import type { NotificationPermission } from '../appState';
import type { Unsubscribe } from '../dependencies';

export interface NotificationRequest extends LocalNotification {
  /** Random for each request and returned with every response to it. It is the idempotency key of an action. */
  requestId: string;
}

export type PendingNotification = Pick<LocalNotification, 'id' | 'fireAtMs'>;

export interface NotificationResponse {
  request: NotificationRequest;
  /** `open` is a tap on the body. */
  action: ReminderAction | 'open';
  deliveredAtMs: number;
  /** True when the OS held the response until the app ran, so the time of the tap is unknown. */
  isReplayed: boolean;
}

/** The OS's local notifications. */
export interface NotificationCenter {
  /** The number of pending notifications that the OS reliably keeps. */
  pendingLimit: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(request: NotificationRequest): Promise<void>;
  /** Removes a pending notification. */
  cancel(id: string): Promise<void>;
  /** Removes a delivered notification. */
  dismiss(id: string): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  listDeliveredIds(): Promise<string[]>;
  /** Also replays the last response that preceded the subscription. One response can be reported more than once. */
  onResponse(listener: (response: NotificationResponse) => Promise<void>): Unsubscribe;
}

export type PushRegistration = Omit<DeviceRegistration, 'updatedAt'>;

/** The phone's side of push. The server's side, `sendSilent`, is a dependency of the functions. */
export interface Push {
  /** Rejects offline, and in a build without push credentials. */
  register(userId: string): Promise<PushRegistration>;
  unregister(): Promise<void>;
  onSilent(listener: (message: SilentPush) => Promise<void>): Unsubscribe;
}

/** No method rejects. */
export interface Reminders {
  /** Idempotent. It may precede the load of the stored data: nothing is cancelled until the data is known. */
  start(): void;
  stop(): void;
  /** Reads the permission, then makes the OS's notifications match the current state. */
  reconcile(): Promise<void>;
  /** Loads the stored data if necessary, and reconciles before and after one attempt to synchronize. */
  refresh(): Promise<void>;
  /** Stores the action, then makes one attempt to upload it. */
  handleResponse(response: NotificationResponse): Promise<void>;
  /** Stores the push and silences its dose. In the background, it then fetches the changes. */
  handlePush(message: SilentPush): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to false when the OS refuses the notification. */
  sendTestReminder(): Promise<boolean>;
}
