import type { FakeServices } from './fakes/services';
import { computeSyntheticHour, type WeatherQuery } from './fakes/syntheticWeather';
import type { Seed } from './seedData';
import type { ModelHour } from '../src/domain/forecast';
import { FORMAT_VERSION } from '../src/storage/document';
import { createNoaaKpSource } from '../src/weather/noaaKpSource';
import { createOpenMeteoSource } from '../src/weather/openMeteoSource';

export interface Scenario {
  /** Unset for a fresh install. */
  seed?: Seed;
  /** Runs after the seed is stored. */
  configureServices?(services: FakeServices): unknown;
}

const UNFETCHED: Seed = { fieldCount: 3 };
const FREE: Seed = { fieldCount: 4, refreshAgesH: [0.25] };
const STALE: Seed = { fieldCount: 4, refreshAgesH: [6] };
const CONTRACTOR: Seed = {
  fieldCount: 12,
  checkpointCount: 3,
  isPro: true,
  refreshAgesH: [49, 15, 0.25],
};

const goOffline = ({ connectivity }: FakeServices) => connectivity.setOnline(false);
const failProvider = ({ forecastSource }: FakeServices) => (forecastSource.isFailing = true);

function createWeatherScenario(
  changeHour: (hour: ModelHour, query: WeatherQuery) => ModelHour | null,
): Scenario {
  return {
    seed: UNFETCHED,
    configureServices({ forecastSource }) {
      forecastSource.computeHour = (query) => {
        const hour = computeSyntheticHour(query);
        return hour && changeHour(hour, query);
      };
    },
  };
}

function createBillingScenario(behavior: Partial<FakeServices['billing']>): Scenario {
  return { seed: FREE, configureServices: ({ billing }) => Object.assign(billing, behavior) };
}

function denyPermissions({ location, notifier }: FakeServices) {
  location.result = { status: 'denied', canAskAgain: false };
  notifier.permission = { isGranted: false, canAskAgain: false };
}

export const SCENARIOS: Record<string, Scenario> = {
  fresh: {},
  free: { seed: FREE },
  contractor: { seed: CONTRACTOR },
  lapsed: { seed: CONTRACTOR, configureServices: ({ billing }) => billing.setStatus('free') },
  'many-fields': {
    seed: { fieldCount: 200, checkpointCount: 20, isPro: true, refreshAgesH: [0.25] },
  },
  'no-fields': { seed: { fieldCount: 0 } },
  loading: {
    seed: UNFETCHED,
    configureServices: ({ forecastSource }) =>
      (forecastSource.fetchForecasts = () => new Promise(() => {})),
  },
  offline: { seed: STALE, configureServices: goOffline },
  'offline-no-cache': { seed: UNFETCHED, configureServices: goOffline },
  'offline-week': { seed: { fieldCount: 4, refreshAgesH: [7 * 24] }, configureServices: goOffline },
  'provider-failure': { seed: STALE, configureServices: failProvider },
  'provider-failure-no-cache': { seed: UNFETCHED, configureServices: failProvider },
  'model-missing': createWeatherScenario((hour, { modelId }) => (modelId === 'GFS' ? null : hour)),
  'all-models-missing': createWeatherScenario(() => null),
  'no-window': createWeatherScenario((hour) => ({
    ...hour,
    wind10: (hour.wind10 ?? 0) + 16,
    gust: (hour.gust ?? 0) + 22,
  })),
  'permissions-denied': { seed: FREE, configureServices: denyPermissions },
  'fresh-denied': { configureServices: denyPermissions },
  'no-tiles': { seed: FREE, configureServices: (services) => (services.TileMap = null) },
  'store-slow': createBillingScenario({ delayMs: 3000 }),
  'store-cancelled': createBillingScenario({ nextOutcome: 'cancelled' }),
  'store-pending': createBillingScenario({ nextOutcome: 'pending' }),
  'store-failed': createBillingScenario({ nextOutcome: 'failed' }),
  'store-unavailable': createBillingScenario({ isAvailable: false }),
  'disk-full': {
    seed: STALE,
    configureServices: ({ fileStorage }) =>
      (fileStorage.writeText = () => Promise.reject(new Error('ENOSPC'))),
  },
  'newer-data': {
    configureServices: ({ keyValueStorage }) =>
      keyValueStorage.setItem('settings', JSON.stringify({ formatVersion: FORMAT_VERSION + 1 })),
  },
  live: {
    configureServices(services) {
      Object.assign(services.forecastSource, createOpenMeteoSource({}));
      services.kpSource = createNoaaKpSource();
    },
  },
};
