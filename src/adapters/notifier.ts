import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationPermission, NotificationTarget, Notifier } from '../core/notifier';
import { ALERT_TYPES, type AlertType } from '../domain/alerts';
import { SECOND_MS } from '../domain/time';

/** Android drops a date trigger that has passed, and iOS rejects one that truncates to 0 s. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

/** Android fixes a channel's importance when it is created; only the user can raise it later. */
const CHANNEL_IMPORTANCE: Record<AlertType, Notifications.AndroidImportance> = {
  morning: Notifications.AndroidImportance.DEFAULT,
  window_open: Notifications.AndroidImportance.DEFAULT,
  window_cancelled: Notifications.AndroidImportance.HIGH,
};

/** A tapped notification may have been scheduled by another version of the app. */
const targetSchema: z.ZodType<NotificationTarget> = z.object({
  fieldId: z.string(),
  time: z.number(),
});

/** `status`, unlike `granted`, also reflects Android's switch for all of an app's notifications. */
function convertToPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  return { isGranted: response.status === 'granted', canAskAgain: response.canAskAgain };
}

export function createNotifier(): Notifier {
  let lastTapKey: string | null = null;

  // Without a handler, nothing is displayed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const channel of ALERT_TYPES) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: names[channel],
          importance: CHANNEL_IMPORTANCE[channel],
        });
      }
    },

    getPermission: async () => convertToPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () =>
      convertToPermission(await Notifications.requestPermissionsAsync()),

    async scheduleNotification({ id, channel, title, body, time, target }) {
      const isDue = time === null || time < Date.now() + MIN_TRIGGER_DELAY_MS;
      // On Android an immediate notification does not replace a pending one with the same id.
      if (isDue) await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { ...target } },
        trigger: isDue
          ? { channelId: channel }
          : {
              channelId: channel,
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: time,
            },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function handleTap({ notification: { request, date } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        const tapKey = `${request.identifier}@${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        const target = targetSchema.safeParse(request.content.data);
        if (target.success) listener(target.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
