import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '../../dev/fakes/emitter';
import { ProviderError } from '../../src/core/weatherSources';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { startForegroundWork } from '../../src/runtime/foregroundWork';
import { updateField } from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import { PRO, SUNDAY_WINDOW } from '../support/alertScenarios';
import { buildIndexedFields, createTestRuntime } from '../support/testRuntime';
import { getLocalHourTime, NORTH, type TestSetup } from '../support/testServices';

let mockAppStateChanges = createEmitter<AppStateStatus>();

jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_type: string, listener: (state: AppStateStatus) => void) => ({
      remove: mockAppStateChanges.addListener(listener),
    }),
  },
}));

beforeEach(() => {
  jest.useFakeTimers({ now: getLocalHourTime(8) });
  mockAppStateChanges = createEmitter();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

const advanceMinutes = (count: number) => jest.advanceTimersByTimeAsync(count * MINUTE_MS);
const flushTasks = () => advanceMinutes(0);

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  mockAppStateChanges.emitValue(state);
  await flushTasks();
}

/** Opens the app at 08:00 on a clock that follows the fake timers. */
async function openApp(setup?: TestSetup) {
  const runtime = await createTestRuntime(setup);
  const { clock, forecastSource, backgroundScheduler } = runtime.services;
  clock.fixedTime = null;
  const fetchForecasts = jest.spyOn(forecastSource, 'fetchForecasts');
  const registerRefreshTask = jest.spyOn(backgroundScheduler, 'registerRefreshTask');
  const stopWork = startForegroundWork(runtime);
  await flushTasks();
  return { ...runtime, fetchForecasts, registerRefreshTask, stopWork };
}

describe('the refresh', () => {
  it('runs on open', async () => {
    expect((await openApp()).fetchForecasts).toHaveBeenCalledTimes(1);
  });

  it('is registered as a background task', async () => {
    expect((await openApp()).registerRefreshTask).toHaveBeenCalledTimes(1);
  });

  it('runs in the first minute at which the forecast is older than 1 h', async () => {
    const { fetchForecasts } = await openApp();
    await advanceMinutes(60);
    expect(fetchForecasts).toHaveBeenCalledTimes(1);
    await advanceMinutes(1);
    expect(fetchForecasts).toHaveBeenCalledTimes(2);
  });

  it('is not started by a timer that fires in the background', async () => {
    const { fetchForecasts } = await openApp();
    await setAppState('background');
    await advanceMinutes(120);
    expect(fetchForecasts).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['fetches on foreground after 2 h with timers stopped', 10, 2],
    ['fetches nothing on foreground after 30 minutes', 8.5, 1],
  ])('%s', async (_title, localHour, requestCount) => {
    const { fetchForecasts } = await openApp();
    await setAppState('background');
    jest.setSystemTime(getLocalHourTime(localHour));
    await setAppState('active');
    expect(fetchForecasts).toHaveBeenCalledTimes(requestCount);
  });

  it('runs on reconnect', async () => {
    const { fetchForecasts, services } = await openApp();
    services.connectivity.setOnline(false);
    await advanceMinutes(62);
    services.connectivity.setOnline(true);
    await flushTasks();
    expect(fetchForecasts).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['5 minutes after a failure', undefined, 5],
    ['when a long Retry-After has elapsed', HOUR_MS, 60],
  ])('runs again %s', async (_title, retryAfterMs, delayMinutes) => {
    const { fetchForecasts } = await openApp();
    const error = new ProviderError('request failed', { isRetryable: false, retryAfterMs });
    fetchForecasts.mockRejectedValueOnce(error);
    await advanceMinutes(60 + delayMinutes);
    expect(fetchForecasts).toHaveBeenCalledTimes(2);
    await advanceMinutes(1);
    expect(fetchForecasts).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['runs after a field is moved', { lat: -30 }, 2],
    ['does not run after a change of method', { methodId: 'backpack' as const }, 1],
  ])('%s', async (_title, changes, requestCount) => {
    const { fetchForecasts, stores } = await openApp();
    await updateField(stores, NORTH.id, changes);
    await flushTasks();
    expect(fetchForecasts).toHaveBeenCalledTimes(requestCount);
  });

  it('does not run after the work is stopped', async () => {
    const { fetchForecasts, stopWork } = await openApp();
    stopWork();
    await advanceMinutes(120);
    await setAppState('active');
    expect(fetchForecasts).toHaveBeenCalledTimes(1);
  });
});

describe('the minute timer', () => {
  it('advances status.now while offline', async () => {
    const { services, getStatus } = await openApp();
    services.connectivity.setOnline(false);
    await advanceMinutes(30);
    expect(getStatus().now).toBe(getLocalHourTime(8.5));
  });

  it('records a morning notice when it becomes due', async () => {
    const { listEvents } = await openApp({ settings: { morningTime: '08:10' } });
    await advanceMinutes(10);
    expect(listEvents('morning')).toHaveLength(1);
  });
});

describe('a change of settings', () => {
  it.each([
    [{ morningTime: '05:30' }, { time: getLocalHourTime(29.5) }],
    [{ lang: 'es' as const }, { body: expect.stringContaining('07–11 h') }],
  ])('reschedules the morning notice for %j', async (changes, expectedNotification) => {
    const { stores, listScheduledMornings } = await openApp({ weather: SUNDAY_WINDOW });
    await updateSettings(stores, changes);
    await flushTasks();
    expect(listScheduledMornings()).toMatchObject([expectedNotification, {}, {}]);
  });
});

describe('the tier', () => {
  it('is checked on foreground', async () => {
    const { services, stores } = await openApp({ settings: PRO });
    services.billing.getStatus = async () => 'free';
    await setAppState('active');
    expect(stores.settings.getState().isPro).toBe(false);
  });

  it('is unchanged when the store is unreachable', async () => {
    const { services, stores } = await openApp({ settings: PRO });
    services.billing.isAvailable = false;
    await setAppState('active');
    expect(stores.settings.getState().isPro).toBe(true);
  });

  it('fetches the longer forecast after an upgrade', async () => {
    const { services, loadForecast } = await openApp();
    await services.billing.setStatus('pro');
    await flushTasks();
    expect(await loadForecast(NORTH)).toMatchObject({ requestDays: 15 });
  });

  it('limits the morning notice to one field after a lapse, and keeps the selection', async () => {
    const fields = buildIndexedFields(3);
    const { services, stores, listScheduledMornings } = await openApp({ fields, settings: PRO });
    await services.billing.setStatus('free');
    await flushTasks();
    expect(listScheduledMornings()[0]!.body.match(/Lot \d/g)).toEqual(['Lot 0']);
    expect(stores.fields.getState()).toEqual(fields);
  });
});
