import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import type { Services } from '../core/services';
import { mergeKpBins } from '../domain/kp';
import type { Stores } from '../store/createStores';
import { fetchWithRetries } from '../weather/queryClient';

interface GlobalWeatherContext {
  services: Services;
  stores: Stores;
  queryClient: QueryClient;
}

/** Never rejects: after a failure the cached bins apply, and an unknown Kp shows as a dash. */
export async function refreshKp({ services, stores, queryClient }: GlobalWeatherContext) {
  try {
    const bins = await fetchWithRetries(queryClient, 'kp', () => services.kpSource.fetchKpBins());
    // Unchanged bins keep their identity, so that no forecast is blended again.
    await stores.kpBins.updateState((cachedBins) =>
      replaceEqualDeep(cachedBins, mergeKpBins(cachedBins, bins, services.clock.getTime())),
    );
  } catch {}
}

/** Never rejects: after a failure the cached or typical schedule applies. */
export async function refreshModelRuns({ services, stores, queryClient }: GlobalWeatherContext) {
  try {
    const runs = await fetchWithRetries(queryClient, 'modelRuns', () =>
      services.forecastSource.fetchModelRuns(),
    );
    await stores.modelRuns.updateState(() => runs);
  } catch {}
}
