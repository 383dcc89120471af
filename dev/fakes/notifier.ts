import { createEmitter } from './emitter';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
  Notifier,
} from '../../src/core/notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** Notifications that were displayed at once. */
  displayed: LocalNotification[];
  /** Notifications that wait for their time, by id. */
  scheduled: Map<string, LocalNotification>;
  /** The target of the tap that launched the app. */
  launchTarget: NotificationTarget | null;
  tapNotification(target: NotificationTarget): void;
}

export function createFakeNotifier(): FakeNotifier {
  const taps = createEmitter<NotificationTarget>();
  const notifier: FakeNotifier = {
    permission: { isGranted: false, canAskAgain: true },
    displayed: [],
    scheduled: new Map(),
    launchTarget: null,
    tapNotification: taps.emitValue,
    configureChannels: async () => {},
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission.canAskAgain)
        notifier.permission = { isGranted: true, canAskAgain: true };
      return notifier.permission;
    },
    async scheduleNotification(notification) {
      if (notification.time === null) notifier.displayed.push(notification);
      else notifier.scheduled.set(notification.id, notification);
    },
    cancelNotification: async (id) => void notifier.scheduled.delete(id),
    subscribeToTaps(listener) {
      if (notifier.launchTarget) listener(notifier.launchTarget);
      notifier.launchTarget = null;
      return taps.addListener(listener);
    },
  };
  return notifier;
}
