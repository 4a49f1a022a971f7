import type { Unsubscribe } from '@/lib/emitter';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The record that a tap opens. */
export type NotificationTarget = { entity: string; recordId: string };

/** The text is generic and `data` holds ids only, because the lock screen shows notifications. */
export interface LocalNotification {
  /** A second notification with this id replaces the first. */
  id: string;
  title: string;
  body?: string;
  data?: NotificationTarget;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** The phone shows it at `time`, also with the app closed. */
  schedule(notification: LocalNotification, time: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  listShownIds(): Promise<string[]>;
  /** `listener` also receives a tap from before the subscription, such as the one that started the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Removes scheduled and shown notifications. */
  clearAll(): Promise<void>;
}
