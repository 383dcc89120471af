import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { fetchWithRetries } from './queryClient';
import type { Clock, Unsubscribe } from '../core/device';
import { createTaskQueue, mapInTimeSlices } from '../core/tasks';
import type { ForecastSource } from '../core/weatherSources';
import { getPointKey, roundCoordinates, type Coordinates } from '../domain/coordinates';
import type { CachedForecast } from '../domain/forecast';
import { hasUsableHour } from '../domain/freshness';
import type { DirectoryRepository } from '../storage/directoryRepository';

/** Forecasts kept for points that are neither a field nor a checkpoint, such as map taps. */
const MAX_UNSAVED_POINT_COUNT = 20;

interface ForecastCacheOptions {
  queryClient: QueryClient;
  source: ForecastSource;
  files: DirectoryRepository<CachedForecast>;
  clock: Clock;
  onSaveError(): void;
}

/** One forecast per pointKey: in the query cache, backed by a file. */
export function createForecastCache(options: ForecastCacheOptions) {
  const { queryClient, source, files, clock, onSaveError } = options;
  const enqueueRequest = createTaskQueue();
  const listeners = new Set<() => void>();

  /** This query reads only the file. An unreadable file counts as absent and is fetched again. */
  function getForecastQuery(pointKey: string) {
    return queryOptions({
      queryKey: ['forecast', pointKey],
      queryFn: () => files.loadItem(pointKey).catch(() => null),
      staleTime: 'static',
    });
  }

  function loadForecast(pointKey: string): Promise<CachedForecast | null> {
    return queryClient.query(getForecastQuery(pointKey));
  }

  /** Resolves to whether `forecast` is usable. An unusable one never replaces a usable one. */
  async function storeForecast(forecast: CachedForecast): Promise<boolean> {
    const pointKey = getPointKey(forecast);
    const cachedForecast = await loadForecast(pointKey);
    const isUsable = hasUsableHour(forecast, forecast.fetchedAt);
    if (isUsable || !cachedForecast || !hasUsableHour(cachedForecast, forecast.fetchedAt)) {
      queryClient.setQueryData(getForecastQuery(pointKey).queryKey, forecast);
      await files.saveItem(pointKey, forecast).catch(onSaveError);
    }
    return isUsable;
  }

  /** One request, after any earlier one has ended. Resolves to whether every forecast is usable. */
  function fetchForecasts(points: readonly Coordinates[], requestDays: number): Promise<boolean> {
    return enqueueRequest(async () => {
      // Read before the request, because the system can suspend the app before it sees the response.
      const fetchedAt = clock.getTime();
      const forecasts = await fetchWithRetries(queryClient, 'forecasts', () =>
        source.fetchForecasts(points.map(roundCoordinates), requestDays),
      );
      const usableFlags = await mapInTimeSlices(forecasts, (forecast) =>
        storeForecast({ ...forecast, fetchedAt, requestDays }),
      );
      listeners.forEach((listener) => listener());
      return usableFlags.every(Boolean);
    });
  }

  async function deleteForecasts(pointKeys: readonly string[]): Promise<void> {
    for (const pointKey of pointKeys) {
      queryClient.setQueryData(getForecastQuery(pointKey).queryKey, null);
    }
    await files.deleteItems(pointKeys);
  }

  /** Bounds the cache to `savedPoints` and the most recently fetched other points. */
  async function pruneForecasts(savedPoints: readonly Coordinates[]): Promise<void> {
    const savedKeys = new Set(savedPoints.map(getPointKey));
    const otherKeys = (await files.listKeys()).filter((pointKey) => !savedKeys.has(pointKey));
    if (otherKeys.length <= MAX_UNSAVED_POINT_COUNT) return;

    const entries = await mapInTimeSlices(otherKeys, async (pointKey) => ({
      pointKey,
      // Absolute, so that a new point is not the oldest after the clock is set back.
      ageMs: Math.abs(clock.getTime() - ((await loadForecast(pointKey))?.fetchedAt ?? 0)),
    }));
    entries.sort((first, second) => first.ageMs - second.ageMs);
    await deleteForecasts(entries.slice(MAX_UNSAVED_POINT_COUNT).map(({ pointKey }) => pointKey));
  }

  return {
    getForecastQuery,
    loadForecast,
    fetchForecasts,
    pruneForecasts,
    eraseForecasts: () => enqueueRequest(async () => deleteForecasts(await files.listKeys())),
    /** `listener` runs after each request's forecasts are stored. */
    subscribeToFetches(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type ForecastCache = ReturnType<typeof createForecastCache>;
