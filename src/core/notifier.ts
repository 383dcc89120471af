import type { Unsubscribe } from './device';

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

/** What a tap on a notification opens. */
export interface NotificationTarget {
  fieldId: string;
}

export interface LocalNotification {
  /** Scheduling the same id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Null displays the notification at once. */
  time: number | null;
  target: NotificationTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
