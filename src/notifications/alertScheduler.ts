import { createEventNotifier } from './eventNotifier';
import { planAlerts, type AlertContext } from './planAlerts';
import type { NotificationPermission } from '../core/notifier';
import { createTaskQueue } from '../core/tasks';
import type { AlertState } from '../domain/alerts';
import { reportStorageFailure } from '../store/settingsActions';

/** Plans alerts, saves them, and only then hands them to the operating system. */
export function createAlertScheduler(context: AlertContext) {
  const { stores } = context;
  const { notifier } = context.services;
  const eventNotifier = createEventNotifier(context);
  const enqueueTask = createTaskQueue();
  let hasSaveFailed = false;

  async function saveState(getNextState: (state: AlertState) => AlertState | Promise<AlertState>) {
    try {
      await stores.alerts.updateState(getNextState);
      hasSaveFailed = false;
    } catch {
      hasSaveFailed = true;
      reportStorageFailure(stores);
    }
  }

  /** A kill before the last save delivers again under the same id, which replaces the first. */
  async function deliverEvents(isPermitted: boolean): Promise<void> {
    const { history, undeliveredIds } = stores.alerts.getState();
    if (undeliveredIds.length === 0) return;

    const deferredIds: string[] = [];
    const events = isPermitted ? history.filter(({ id }) => undeliveredIds.includes(id)) : [];
    for (const event of events.toReversed()) {
      // After a restart, an unsaved window would be announced again and never cancelled.
      if (hasSaveFailed && event.type === 'window_open') deferredIds.push(event.id);
      else await eventNotifier.displayEvent(event).catch(() => deferredIds.push(event.id));
    }
    await saveState((state) => ({ ...state, undeliveredIds: deferredIds }));
  }

  async function updateAlerts(isRefresh: boolean): Promise<void> {
    await saveState(async (state) => {
      const nextState = await planAlerts(context, state, isRefresh);
      // Before the save, so that a kill leaves no notification with windows that the state lacks.
      await eventNotifier.cancelOutdatedMornings(
        state.scheduledMornings,
        nextState.scheduledMornings,
      );
      // The store skips an identical state, so a copy retries a failed save.
      return hasSaveFailed ? { ...nextState } : nextState;
    });

    try {
      await eventNotifier.configureChannels();
      const { isGranted } = await notifier.getPermission();
      await deliverEvents(isGranted);
      if (!isGranted) return;
      for (const morning of stores.alerts.getState().scheduledMornings) {
        await eventNotifier.scheduleEvent(morning, morning.createdAt);
      }
    } catch {
      // The next update repeats these calls from `undeliveredIds` and `scheduledMornings`.
    }
  }

  /** After an edit, or when a morning notice has become due. It creates no alert. */
  const syncAlerts = () => enqueueTask(() => updateAlerts(false));

  return {
    syncAlerts,
    /** After a refresh. It can create one window alert and one cancellation. */
    sendRefreshAlerts: () => enqueueTask(() => updateAlerts(true)),
    async requestPermission(): Promise<NotificationPermission> {
      await eventNotifier.configureChannels();
      const permission = await notifier.requestPermission();
      await syncAlerts();
      return permission;
    },
  };
}

export type AlertScheduler = ReturnType<typeof createAlertScheduler>;
