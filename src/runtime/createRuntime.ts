import { createRefresh } from '../background/refresh';
import type { Services } from '../core/services';
import { createAlertScheduler } from '../notifications/alertScheduler';
import { eraseRecords } from '../store/backupActions';
import { createStores } from '../store/createStores';
import { reportStorageFailure } from '../store/settingsActions';
import { createSubscription } from '../store/subscription';
import { createForecastCache } from '../weather/forecastCache';
import { createQueryClient } from '../weather/queryClient';

/**
 * The composition root. The screens and the background task must share one runtime: two sets of
 * stores would overwrite each other's saves.
 */
export function createRuntime(services: Services) {
  const stores = createStores(services);
  const queryClient = createQueryClient();
  const forecastCache = createForecastCache({
    queryClient,
    source: services.forecastSource,
    files: stores.forecastFiles,
    clock: services.clock,
    onSaveError: () => reportStorageFailure(stores),
  });
  const alertScheduler = createAlertScheduler({ services, stores, forecastCache });
  const subscription = createSubscription(stores, services);
  const refresh = createRefresh({ services, stores, queryClient, forecastCache, alertScheduler });

  /** Loads what a verdict needs. The alert history and the decision log load on first use. */
  async function loadStores(): Promise<void> {
    // Settings go first, so that a later release's data is detected before anything else is read.
    await stores.settings.loadState();
    const { fields, profiles, checkpoints, kpBins, modelRuns } = stores;
    await Promise.all(
      [fields, profiles, checkpoints, kpBins, modelRuns].map((store) => store.loadState()),
    );
  }

  /** Works from a headless start. Resolves to whether the refresh succeeded. */
  async function runBackgroundRefresh(): Promise<boolean> {
    await loadStores();
    const { isPro } = stores.settings.getState();
    // In parallel, so that a slow store delays no cancellation.
    const [isSuccessful] = await Promise.all([
      refresh.refreshForecasts({ isForced: true }),
      subscription.checkStatus(),
    ]);
    const hasTierChanged = stores.settings.getState().isPro !== isPro;
    return hasTierChanged ? refresh.refreshForecasts() : isSuccessful;
  }

  /** Onboarding returns only with the last step, so an interrupted erase can be repeated. */
  async function eraseAllData(): Promise<void> {
    await stores.fields.eraseState();
    // With no field left, this cancels the scheduled morning notices.
    await alertScheduler.syncAlerts();
    await stores.alerts.eraseState();
    await forecastCache.eraseForecasts();
    await eraseRecords(stores);
  }

  return {
    services,
    stores,
    queryClient,
    forecastCache,
    alertScheduler,
    subscription,
    ...refresh,
    loadStores,
    runBackgroundRefresh,
    eraseAllData,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
