import { formatAlertBody, formatAlertTitle } from './alertText';
import type { AlertContext } from './planAlerts';
import { getItemTime, type AlertEvent, type AlertItem } from '../domain/alerts';
import { createI18n } from '../i18n/createI18n';

/** False once the field is deleted, or all that `item` says has passed or was cancelled. */
function isItemCurrent({ fieldId, windows, cancelledRanges }: AlertItem, now: number): boolean {
  const ranges = [...windows.filter(({ isCancelled }) => !isCancelled), ...cancelledRanges];
  return fieldId !== null && ranges.some(({ end }) => end > now);
}

/** Equal for two notices with the same id, fields and windows. */
function getWindowsKey({ id, items }: AlertEvent): string {
  return JSON.stringify([
    id,
    items.map(({ fieldId, windows }) => [fieldId, windows.map(({ start, end }) => [start, end])]),
  ]);
}

/** Turns events into calls of the Notifier, in the current language. */
export function createEventNotifier({ services, stores }: AlertContext) {
  const { notifier, clock, deviceLocale } = services;

  function configureChannels(): Promise<void> {
    const { t } = createI18n(stores.settings.getState());
    return notifier.configureChannels({
      morning: t('alerts.channels.morning'),
      window_open: t('alerts.channels.window_open'),
      window_cancelled: t('alerts.channels.window_cancelled'),
    });
  }

  async function scheduleEvent(event: AlertEvent, time: number | null): Promise<void> {
    const [item] = event.items;
    if (!item?.fieldId) return;
    const i18n = createI18n(stores.settings.getState());
    const shownAt = time ?? clock.getTime();
    await notifier.scheduleNotification({
      id: event.id,
      channel: event.type,
      title: formatAlertTitle(event, i18n),
      body: formatAlertBody(event, { shownAt, deviceZone: deviceLocale.getTimeZone(), i18n }),
      time,
      target: { fieldId: item.fieldId, time: getItemTime(item, event) },
    });
  }

  /** Delivery can be late, after a kill or a failure, so only the current items are displayed. */
  function displayEvent(event: AlertEvent): Promise<void> {
    const items = event.items.filter((item) => isItemCurrent(item, clock.getTime()));
    return scheduleEvent({ ...event, items }, null);
  }

  /** A notice that is due is never cancelled, because Android can deliver it up to an hour late. */
  async function cancelOutdatedMornings(
    previousMornings: readonly AlertEvent[],
    nextMornings: readonly AlertEvent[],
  ): Promise<void> {
    const nextKeys = nextMornings.map(getWindowsKey);
    const outdatedMornings = previousMornings.filter(
      (morning) =>
        morning.createdAt > clock.getTime() && !nextKeys.includes(getWindowsKey(morning)),
    );
    // A rejection must not stop the save and the delivery that follow.
    await Promise.allSettled(outdatedMornings.map(({ id }) => notifier.cancelNotification(id)));
  }

  return { configureChannels, scheduleEvent, displayEvent, cancelOutdatedMornings };
}
