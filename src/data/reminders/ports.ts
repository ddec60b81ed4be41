import type { DeviceRegistration, SilentPush } from '../../domain/api';
import type { NotificationPermission } from '../appState';
import type { Unsubscribe } from '../dependencies';

/** The OS's local notifications. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}

/** The phone's side of push. The server's side, `sendSilent`, is a dependency of the functions. */
export interface Push {
  /** Resolves to null when this build cannot receive a push. */
  register(userId: string): Promise<Omit<DeviceRegistration, 'updatedAt'> | null>;
  onSilent(listener: (message: SilentPush) => Promise<void>): Unsubscribe;
}

export interface Reminders {
  start(): Promise<void>;
  stop(): void;
  /** Makes the OS's notifications match the current state. */
  reconcile(): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  sendTestReminder(): Promise<void>;
}
