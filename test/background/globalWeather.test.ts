import type { KpBin } from '../../src/domain/kp';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { MIDDAY_WINDOW, PRO } from '../support/alertScenarios';
import { createDeferred, createTestRuntime, type TestRuntime } from '../support/testRuntime';
import { getLocalHourTime, NORTH } from '../support/testServices';

const STORM_BINS = [9, 12].map((localHour) => ({ time: getLocalHourTime(localHour), kp: 7 }));

let runtime: TestRuntime;
let resolveKp: (bins: KpBin[]) => void;

beforeEach(async () => {
  jest.useFakeTimers();
  const fields = [{ ...NORTH, methodId: 'drone_spray' as const }];
  runtime = await createTestRuntime({ fields, settings: PRO, weather: MIDDAY_WINDOW });
  const kpResponse = createDeferred<KpBin[]>();
  runtime.services.kpSource.fetchKpBins = () => kpResponse.promise;
  resolveKp = kpResponse.resolve;
});
afterEach(() => jest.useRealTimers());

async function startRefreshAndAdvance(durationMs: number): Promise<void> {
  void runtime.refreshForecasts();
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('the Kp request', () => {
  it('does not fail the refresh when it rejects', async () => {
    runtime.services.kpSource.fetchKpBins = () => Promise.reject(new Error('HTTP 503'));
    expect(await runtime.refreshForecasts()).toBe(true);
  });

  it('does not delay the forecast while it is pending', async () => {
    await startRefreshAndAdvance(0);
    expect(await runtime.loadForecast(NORTH)).not.toBeNull();
    expect(runtime.getStatus().isRefreshing).toBe(false);
  });

  it('prevents a window alert when it reports a storm just after the forecast', async () => {
    await startRefreshAndAdvance(SECOND_MS);
    resolveKp(STORM_BINS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(runtime.services.notifier.displayed).toEqual([]);
  });

  it('does not block alerts when it never completes', async () => {
    await startRefreshAndAdvance(5 * SECOND_MS);
    expect(runtime.listDisplayedBodies('window_open')).toHaveLength(1);
  });

  it('cancels a window when it reports a storm after the alerts were sent', async () => {
    await startRefreshAndAdvance(5 * SECOND_MS);
    resolveKp(STORM_BINS);
    await jest.advanceTimersByTimeAsync(0);
    expect(runtime.listEvents('window_cancelled')).toMatchObject([
      { items: [{ reasons: ['kp'] }] },
    ]);
  });

  it('keeps cached bins that a new file lacks', async () => {
    resolveKp(STORM_BINS.slice(0, 1));
    await runtime.forceRefresh();
    runtime.services.kpSource.fetchKpBins = async () => STORM_BINS.slice(1);
    await runtime.forceRefresh();
    expect(runtime.stores.kpBins.getState()).toEqual(STORM_BINS);
  });
});

describe('the model schedule request', () => {
  beforeEach(() => resolveKp([]));

  it.each([
    ['rejects', () => Promise.reject(new Error('HTTP 503'))],
    ['never completes', () => new Promise<never>(() => {})],
  ])('neither fails nor delays the refresh when it %s', async (_title, fetchModelRuns) => {
    runtime.services.forecastSource.fetchModelRuns = fetchModelRuns;
    expect(await runtime.refreshForecasts()).toBe(true);
  });

  it('stores the runs', async () => {
    const runs = [{ modelId: 'GFS' as const, availableAt: getLocalHourTime(7), intervalMs: 1 }];
    runtime.services.forecastSource.fetchModelRuns = async () => runs;
    await startRefreshAndAdvance(0);
    expect(runtime.stores.modelRuns.getState()).toEqual(runs);
  });
});
