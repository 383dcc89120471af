import { formatAlertBody, formatAlertTitle } from './alertText';
import { planAlerts, type AlertContext } from './planAlerts';
import type { NotificationPermission } from '../core/notifier';
import { createTaskQueue } from '../core/tasks';
import { getItemTime, type AlertEvent } from '../domain/alerts';
import { createI18n } from '../i18n/createI18n';
import { reportStorageFailure } from '../store/settingsActions';

function concernsFutureHours({ items }: AlertEvent, now: number): boolean {
  return items.some((item) =>
    [...item.windows, ...item.cancelledRanges].some((range) => range.end > now),
  );
}

/** Plans alerts, saves them, and only then hands them to the operating system. */
export function createAlertScheduler(context: AlertContext) {
  const { stores } = context;
  const { notifier, clock } = context.services;
  const enqueueTask = createTaskQueue();

  function configureChannels(): Promise<void> {
    const { t } = createI18n(stores.settings.getState());
    return notifier.configureChannels({
      morning: t('alerts.channels.morning'),
      window_open: t('alerts.channels.window_open'),
      window_cancelled: t('alerts.channels.window_cancelled'),
    });
  }

  async function scheduleEvent(event: AlertEvent, time: number | null): Promise<void> {
    const item = event.items.find(({ fieldId }) => fieldId !== null);
    if (!item?.fieldId) return;
    const i18n = createI18n(stores.settings.getState());
    await notifier.scheduleNotification({
      id: event.id,
      channel: event.type,
      title: formatAlertTitle(event, i18n),
      body: formatAlertBody(event, time ?? clock.getTime(), i18n),
      time,
      target: { fieldId: item.fieldId, time: getItemTime(item, event) },
    });
  }

  /** A kill before the last save delivers again under the same id, which replaces the first. */
  async function deliverEvents(isPermitted: boolean): Promise<void> {
    const { history, undeliveredIds } = stores.alerts.getState();
    if (undeliveredIds.length === 0) return;

    const events = history.filter(
      (event) => undeliveredIds.includes(event.id) && concernsFutureHours(event, clock.getTime()),
    );
    if (isPermitted) {
      for (const event of events.toReversed()) await scheduleEvent(event, null);
    }
    await stores.alerts
      .updateState((state) => ({ ...state, undeliveredIds: [] }))
      .catch(() => reportStorageFailure(stores));
  }

  /** A notice that is due is never cancelled, because Android can deliver it up to an hour late. */
  async function cancelMornings(
    previousMornings: readonly AlertEvent[],
    keptMornings: readonly AlertEvent[],
  ): Promise<void> {
    for (const { id, createdAt } of previousMornings) {
      const isKept = keptMornings.some((morning) => morning.id === id);
      if (!isKept && createdAt > clock.getTime()) await notifier.cancelNotification(id);
    }
  }

  async function updateAlerts(isRefresh: boolean): Promise<void> {
    await stores.alerts
      .updateState(async (state) => {
        const nextState = await planAlerts(context, state, isRefresh);
        await cancelMornings(state.scheduledMornings, nextState.scheduledMornings);
        return nextState;
      })
      .catch(() => reportStorageFailure(stores));

    try {
      await configureChannels();
      const { isGranted } = await notifier.getPermission();
      await deliverEvents(isGranted);
      if (!isGranted) return;
      for (const morning of stores.alerts.getState().scheduledMornings) {
        await scheduleEvent(morning, morning.createdAt);
      }
    } catch {
      // The events are in the history and in `undeliveredIds`, so the next update delivers them.
    }
  }

  /** After an edit, or when a morning notice has become due. It creates no alert. */
  const syncAlerts = () => enqueueTask(() => updateAlerts(false));

  return {
    syncAlerts,
    /** After a refresh. It can create one window alert and one cancellation. */
    sendRefreshAlerts: () => enqueueTask(() => updateAlerts(true)),
    async requestPermission(): Promise<NotificationPermission> {
      await configureChannels();
      const permission = await notifier.requestPermission();
      await syncAlerts();
      return permission;
    },
  };
}

export type AlertScheduler = ReturnType<typeof createAlertScheduler>;
