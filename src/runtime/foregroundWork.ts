import { AppState } from 'react-native';

import type { Runtime } from './createRuntime';
import type { Unsubscribe } from '../core/device';
import type { Settings } from '../domain/settings';
import { MINUTE_MS } from '../domain/time';

/** The settings that the text or the time of a scheduled morning notice depends on. */
const MORNING_SETTINGS: (keyof Settings)[] = ['lang', 'morningTime', 'isMorningNoticeEnabled'];

function startMinuteTimer(runtime: Runtime): Unsubscribe {
  const { services, stores } = runtime;
  const getDelayMs = () => MINUTE_MS - (services.clock.getTime() % MINUTE_MS);
  let timer = setTimeout(handleMinute, getDelayMs());

  function handleMinute() {
    timer = setTimeout(handleMinute, getDelayMs());
    if (AppState.currentState === 'background') return;
    const now = services.clock.getTime();
    stores.status.setState({ now });
    if (stores.alerts.getState().scheduledMornings.some(({ createdAt }) => createdAt <= now)) {
      void runtime.alertScheduler.syncAlerts();
    }
    void runtime.refreshIfDue();
  }

  return () => clearTimeout(timer);
}

/** Keeps the clock, the tier, the forecasts and the alerts current while the screens are mounted. */
export function startForegroundWork(runtime: Runtime): Unsubscribe {
  const { services, stores, alertScheduler, subscription } = runtime;

  function handleActivation() {
    stores.status.setState({
      now: services.clock.getTime(),
      deviceZone: services.deviceLocale.getTimeZone(),
    });
    void subscription.checkStatus();
    void runtime.refreshForecasts();
  }

  /** An edit sends no alert of its own, but a new location or tier can need a forecast. */
  function handleEdit() {
    void alertScheduler.syncAlerts();
    void runtime.refreshIfDue({ ignoresBackoff: true });
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleActivation();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    startMinuteTimer(runtime),
    stores.fields.subscribe(handleEdit),
    stores.profiles.subscribe(handleEdit),
    stores.settings.subscribe((settings, previousSettings) => {
      if (settings.isPro !== previousSettings.isPro) handleEdit();
      else if (MORNING_SETTINGS.some((key) => settings[key] !== previousSettings[key])) {
        void alertScheduler.syncAlerts();
      }
    }),
    services.connectivity.subscribeToChanges((isOnline) => {
      const hasReconnected = isOnline && !stores.status.getState().isOnline;
      stores.status.setState({ isOnline });
      if (hasReconnected) void runtime.refreshForecasts();
    }),
    services.billing.subscribeToUpdates(() => void subscription.checkStatus()),
  ];

  handleActivation();
  // Without the task the app still refreshes whenever it is open, and the next start tries again.
  services.backgroundScheduler.registerRefreshTask().catch(() => {});
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
