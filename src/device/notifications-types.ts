export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The text is generic and `data` holds ids only, because the lock screen shows notifications. */
export interface LocalNotification {
  /** A second notification with this id replaces the first. */
  id: string;
  title: string;
  body?: string;
  data?: { entity: string; recordId: string };
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** The phone shows it at `time`, also with the app closed. */
  schedule(notification: LocalNotification, time: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes scheduled and shown notifications. */
  clearAll(): Promise<void>;
}
