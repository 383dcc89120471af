import type { QueryClient } from '@tanstack/react-query';

import { selectNextBatch } from './duePoints';
import { refreshKp, refreshModelRuns } from './globalWeather';
import type { Services } from '../core/services';
import { createTaskQueue, waitWithTimeout } from '../core/tasks';
import { getPointKey, type Coordinates } from '../domain/coordinates';
import { findActiveField } from '../domain/field';
import { isRefreshDue } from '../domain/freshness';
import { getTierLimits } from '../domain/tiers';
import { MINUTE_MS, SECOND_MS, type TimeRange } from '../domain/time';
import type { AlertScheduler } from '../notifications/alertScheduler';
import type { Stores } from '../store/createStores';
import { reportStorageFailure } from '../store/settingsActions';
import type { ForecastCache } from '../weather/forecastCache';
import { getRetryAfterMs } from '../weather/queryClient';

/** Alerts wait this long for Kp, so as not to announce a window that it is about to cancel. */
const KP_WAIT_MS = 3 * SECOND_MS;
const FAILURE_BACKOFF_MS = 5 * MINUTE_MS;
/** A run that has lasted longer was suspended with the app, so what it fetched may be old. */
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

interface RefreshContext {
  services: Services;
  stores: Stores;
  queryClient: QueryClient;
  forecastCache: ForecastCache;
  alertScheduler: AlertScheduler;
}

interface RunState {
  isForced: boolean;
  startedAt: number;
  /** The `requestDays` with which each pointKey was requested in this run. */
  requestedDays: Map<string, number>;
}

/** The one refresh behind open, pull and the background task. It has no React dependency. */
export function createRefresh(context: RefreshContext) {
  const { services, stores, forecastCache, alertScheduler } = context;
  let activeRun: { state: RunState; result: Promise<boolean> } | null = null;
  let backoff: TimeRange | null = null;
  const enqueuePointRefresh = createTaskQueue();

  const getRequestDays = () => getTierLimits(stores.settings.getState()).requestDays;

  function createRunState(isForced: boolean): RunState {
    return { isForced, startedAt: services.clock.getTime(), requestedDays: new Map() };
  }

  function pruneCache(): Promise<void> {
    const savedPoints = [...stores.fields.getState(), ...stores.checkpoints.getState()];
    return forecastCache.pruneForecasts(savedPoints).catch(() => reportStorageFailure(stores));
  }

  /** Reads the stores anew, so that a field or an upgrade that arrives mid-run is included. */
  async function selectFieldBatch(state: RunState) {
    const fields = stores.fields.getState();
    const settings = stores.settings.getState();
    const { isForced, startedAt } = state;
    const requestDays = getRequestDays();
    const now = services.clock.getTime();
    const points = await selectNextBatch(forecastCache, {
      points: fields,
      priorityPoint: findActiveField(fields, settings.activeFieldId),
      isDue: (forecast, pointKey) =>
        (state.requestedDays.get(pointKey) ?? 0) < requestDays &&
        (isForced || isRefreshDue(forecast, requestDays, now)),
    });
    const isOutdated =
      fields !== stores.fields.getState() ||
      requestDays !== getRequestDays() ||
      isForced !== state.isForced ||
      startedAt !== state.startedAt;
    return { points, requestDays, isOutdated };
  }

  /** Resolves to whether every forecast is usable. `onRequest` runs before each request. */
  async function fetchDueForecasts(state: RunState, onRequest: () => void): Promise<boolean> {
    let isComplete = true;
    for (;;) {
      const { points, requestDays, isOutdated } = await selectFieldBatch(state);
      if (isOutdated) continue;
      if (points.length === 0) return isComplete;
      for (const point of points) state.requestedDays.set(getPointKey(point), requestDays);
      onRequest();
      if (!(await forecastCache.fetchForecasts(points, requestDays))) isComplete = false;
    }
  }

  /** Plans a second time when `kpRefresh` changes the bins after KP_WAIT_MS. */
  async function sendAlerts(kpRefresh = Promise.resolve()): Promise<void> {
    await waitWithTimeout(kpRefresh, KP_WAIT_MS).catch(() => {});
    const plannedBins = stores.kpBins.getState();
    await alertScheduler.sendRefreshAlerts();
    void kpRefresh.then(async () => {
      if (stores.kpBins.getState() !== plannedBins) await alertScheduler.sendRefreshAlerts();
    });
  }

  async function executeRun(state: RunState): Promise<boolean> {
    const isOnline = await services.connectivity.isOnline().catch(() => true);
    stores.status.setState({ isOnline });
    let kpRefresh: Promise<void> | undefined;
    let isSuccessful = false;
    let retryAfterMs = 0;
    try {
      isSuccessful =
        isOnline &&
        (await fetchDueForecasts(state, () => {
          stores.status.setState({ isRefreshing: true });
          kpRefresh ??= refreshKp(context);
        }));
    } catch (error) {
      retryAfterMs = getRetryAfterMs(error);
    }

    // From here a new caller starts its own run, so that a slow Kp request delays no forecast.
    activeRun = null;
    const now = services.clock.getTime();
    const backoffEnd = now + Math.max(retryAfterMs, FAILURE_BACKOFF_MS);
    backoff = isSuccessful ? null : { start: now, end: backoffEnd };
    stores.status.setState({
      now,
      isRefreshing: false,
      hasRefreshFailed: isOnline && !isSuccessful,
    });

    if (kpRefresh && isSuccessful) void refreshModelRuns(context);
    await sendAlerts(kpRefresh);
    await pruneCache();
    return isSuccessful;
  }

  /**
   * Fetches the fields that are due, or all of them when `isForced`, and then plans alerts.
   * Concurrent callers share one run. Resolves to whether every request succeeded.
   */
  function refreshForecasts({ isForced } = { isForced: false }): Promise<boolean> {
    if (activeRun) {
      const { state } = activeRun;
      state.isForced ||= isForced;
      if (services.clock.getTime() - state.startedAt > MAX_RUN_DURATION_MS) {
        Object.assign(state, createRunState(state.isForced));
      }
    } else {
      const state = createRunState(isForced);
      activeRun = { state, result: executeRun(state) };
    }
    return activeRun.result;
  }

  /** Starts a run only when a field is due, and by default not soon after a failed one. */
  async function refreshIfDue({ ignoresBackoff } = { ignoresBackoff: false }): Promise<void> {
    const now = services.clock.getTime();
    if (!ignoresBackoff && backoff && backoff.start <= now && now < backoff.end) return;
    const { points } = await selectFieldBatch(createRunState(false));
    if (points.length > 0) await refreshForecasts();
  }

  async function fetchDuePoints(points: readonly Coordinates[]): Promise<void> {
    const requestDays = getRequestDays();
    const duePoints = await selectNextBatch(forecastCache, {
      points,
      priorityPoint: null,
      isDue: (forecast) => isRefreshDue(forecast, requestDays, services.clock.getTime()),
    });
    if (duePoints.length === 0) return;
    await forecastCache.fetchForecasts(duePoints, requestDays);
    await pruneCache();
  }

  /** Fetches those of the map's `points` that are due. Rejects when the request fails. */
  function refreshPoints(points: readonly Coordinates[]): Promise<void> {
    // One call at a time, so that a point that is already in flight is not requested again.
    return enqueuePointRefresh(() => fetchDuePoints(points));
  }

  return { refreshForecasts, refreshIfDue, refreshPoints };
}
