import { getPointKey } from '../../src/domain/coordinates';
import { getColorAt } from '../../src/domain/evaluatedForecast';
import { loadEvaluatedForecast } from '../../src/store/fieldForecasts';
import { announceWindow, CONSTANT_RAIN, createFillableBackend } from '../support/alertScenarios';
import {
  createRefreshedRuntime,
  createTestRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/testRuntime';
import { getLocalHourTime, NORTH, scriptWindows, setWeather } from '../support/testServices';

describe.each<[string, (runtime: TestRuntime) => unknown]>([
  ['a failed request', ({ services }) => (services.forecastSource.isFailing = true)],
  ['a response with no usable hour', ({ services }) => setWeather(services, () => null)],
])('%s', (_title, injectFailure) => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    runtime = await announceWindow();
    injectFailure(runtime);
    runtime.setLocalHour(10);
    await runtime.refreshForecasts();
  });

  it('keeps the cache in memory and on disk', async () => {
    for (const { loadForecast } of [runtime, await startRuntime(runtime.services)]) {
      expect(await loadForecast(NORTH)).toMatchObject({ fetchedAt: getLocalHourTime(8.4) });
    }
  });

  it('sets hasRefreshFailed', () => {
    expect(runtime.getStatus()).toMatchObject({ hasRefreshFailed: true, isRefreshing: false });
  });

  it('cancels nothing', () => {
    expect(runtime.listEvents('window_cancelled')).toEqual([]);
  });

  it('is cleared by the next successful refresh', async () => {
    runtime.services.forecastSource.isFailing = false;
    await runtime.forceRefresh(CONSTANT_RAIN);
    expect(runtime.getStatus().hasRefreshFailed).toBe(false);
  });
});

describe('connectivity', () => {
  it('reports offline, not a failure, and sends no request', async () => {
    const runtime = await createTestRuntime();
    runtime.services.connectivity.setOnline(false);
    expect(await runtime.refreshForecasts()).toBe(false);
    expect(runtime.getStatus()).toMatchObject({ isOnline: false, hasRefreshFailed: false });
    expect(runtime.services.forecastSource.requests).toEqual([]);
  });

  it('attempts the request when the connectivity check rejects', async () => {
    const runtime = await createTestRuntime();
    runtime.services.connectivity.isOnline = () => Promise.reject(new Error('isOnline failed'));
    expect(await runtime.refreshForecasts()).toBe(true);
  });
});

describe('after a week offline', () => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    runtime = await startRuntime((await announceWindow()).services);
    runtime.services.connectivity.setOnline(false);
    runtime.setLocalHour(7 * 24 + 8);
  });

  it('still evaluates the current hour from the Pro cache', async () => {
    await runtime.refreshForecasts();
    const forecast = await loadEvaluatedForecast(runtime.stores, runtime.forecastCache, NORTH);
    expect(getColorAt(forecast, runtime.services.clock.getTime())).toBe('red');
  });

  it('records only the three mornings that were scheduled', async () => {
    await runtime.refreshForecasts();
    const dueTimes = runtime.listEvents('morning').map(({ createdAt }) => createdAt);
    expect(dueTimes).toEqual([78, 54, 30].map(getLocalHourTime));
  });

  it('announces the new windows on reconnect and cancels no past hour', async () => {
    runtime.services.connectivity.setOnline(true);
    await runtime.forceRefresh(scriptWindows([180, 184]));
    const channels = runtime.services.notifier.displayed.map(({ channel }) => channel);
    expect(channels).toEqual(['window_open', 'window_open']);
  });
});

describe('a corrupt forecast file', () => {
  it.each([
    ['truncated JSON', '{"formatVersion":1,"da'],
    ['an invalid record', '{"formatVersion":1,"data":{"models":7}}'],
    ['a newer format', '{"formatVersion":99,"data":{}}'],
  ])('with %s is fetched again, and its announced hours are cancelled', async (_title, text) => {
    const { services } = await announceWindow();
    await services.fileStorage.writeText(`forecasts/${getPointKey(NORTH)}.json`, text);
    setWeather(services, CONSTANT_RAIN);
    const runtime = await startRuntime(services);
    expect(await runtime.refreshForecasts()).toBe(true);
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });
});

describe('a full disk', () => {
  let runtime: TestRuntime;

  beforeEach(async () => {
    const backend = createFillableBackend();
    runtime = await createRefreshedRuntime({ backend });
    backend.isFull = true;
    runtime.setLocalHour(10);
    await runtime.refreshForecasts();
  });

  it('keeps the new forecast in memory', async () => {
    expect(await runtime.loadForecast(NORTH)).toMatchObject({ fetchedAt: getLocalHourTime(10) });
  });

  it('is reported as a storage failure only', () => {
    expect(runtime.getStatus()).toMatchObject({ hasStorageFailed: true, hasRefreshFailed: false });
  });

  it('leaves the previous file readable', async () => {
    const { loadForecast } = await startRuntime(runtime.services);
    expect(await loadForecast(NORTH)).toMatchObject({ fetchedAt: getLocalHourTime(8.4) });
  });
});
