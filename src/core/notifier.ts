import type { Unsubscribe } from './device';
import type { AlertType } from '../domain/alerts';

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

/** What a tap on a notification opens. */
export interface NotificationTarget {
  fieldId: string;
  /** Selects the day of the field's forecast. */
  time: number;
}

export interface LocalNotification {
  /** Scheduling the same id again replaces the pending notification. */
  id: string;
  channel: AlertType;
  title: string;
  body: string;
  /** Null displays the notification at once. */
  time: number | null;
  target: NotificationTarget;
}

export interface Notifier {
  /** Creates or renames the Android channels. Precedes `requestPermission` and scheduling. */
  configureChannels(names: Record<AlertType, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
