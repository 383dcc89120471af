import { getPointKey } from '../../src/domain/coordinates';
import { deleteField, updateField } from '../../src/store/fieldActions';
import { updateSettings } from '../../src/store/settingsActions';
import { announceWindow, CONSTANT_RAIN, MIDDAY_WINDOW, PRO } from '../support/alertScenarios';
import {
  buildIndexedFields,
  createRefreshedRuntime,
  createTestRuntime,
  deferResponses,
  startRuntime,
  type TestRuntime,
} from '../support/testRuntime';
import { CREEK, getLocalHourTime, NORTH, setWeather } from '../support/testServices';

function listRequestedLatitudes({ services }: TestRuntime): number[][] {
  return services.forecastSource.requests.map(({ points }) => points.map(({ lat }) => lat));
}

/** Runs `action` while the first request of a forced refresh is in flight. */
async function runDuringRefresh(runtime: TestRuntime, action: () => unknown): Promise<void> {
  const { firstRequest, releaseResponses } = deferResponses(runtime.services);
  const result = runtime.forceRefresh();
  await firstRequest;
  await action();
  releaseResponses();
  await result;
}

describe('batching', () => {
  it('sends at most 25 points in a request', async () => {
    const runtime = await createRefreshedRuntime({ fields: buildIndexedFields(51) });
    expect(listRequestedLatitudes(runtime).map((batch) => batch.length)).toEqual([25, 25, 1]);
  });

  it('orders the active field, then uncached fields, then the oldest caches', async () => {
    const fields = buildIndexedFields(4);
    const runtime = await createTestRuntime({ fields, settings: { activeFieldId: 'field-3' } });
    for (const [localHour, fieldIndex] of [1, 0, 3].entries()) {
      runtime.setLocalHour(localHour);
      await runtime.refreshPoints([fields[fieldIndex]!]);
    }
    await runtime.forceRefresh();
    expect(listRequestedLatitudes(runtime).at(-1)).toEqual([3, 2, 1, 0]);
  });

  it('sends one rounded point for fields that share a pointKey', async () => {
    const neighbor = { ...NORTH, id: 'neighbor', lat: NORTH.lat + 0.001 };
    const { services } = await createRefreshedRuntime({ fields: [NORTH, neighbor] });
    expect(services.forecastSource.requests).toEqual([
      { points: [{ lat: -33.8, lon: -60.7 }], dayCount: 5 },
    ]);
  });

  it('sends no other request while one is in flight', async () => {
    const runtime = await createTestRuntime({ fields: buildIndexedFields(26) });
    await runDuringRefresh(runtime, async () => {
      void runtime.refreshPoints([CREEK]);
      await new Promise((resolve) => setTimeout(resolve, 20));
      expect(listRequestedLatitudes(runtime)).toHaveLength(1);
    });
    expect(listRequestedLatitudes(runtime)).toHaveLength(3);
  });

  it('does not request checkpoints', async () => {
    const checkpoints = [{ id: 'gate', lat: 5, lon: -60, label: null, createdAt: 0 }];
    const runtime = await createRefreshedRuntime({ checkpoints, settings: PRO });
    expect(listRequestedLatitudes(runtime)).toEqual([[-33.8]]);
  });
});

describe('a forecast fetched at 08:24', () => {
  it.each([
    ['is kept at an age of 54 minutes', 9.3, 1],
    ['is fetched again at an age of 66 minutes', 9.5, 2],
    ['is fetched again after the clock is set back', 5, 2],
  ])('%s', async (_title, localHour, requestCount) => {
    const runtime = await createRefreshedRuntime();
    runtime.setLocalHour(localHour);
    await runtime.refreshForecasts();
    expect(listRequestedLatitudes(runtime)).toHaveLength(requestCount);
  });

  it('is fetched again by a forced refresh', async () => {
    const runtime = await createRefreshedRuntime();
    await runtime.forceRefresh();
    expect(listRequestedLatitudes(runtime)).toHaveLength(2);
  });

  it('needs no request after a restart', async () => {
    const runtime = await startRuntime((await createRefreshedRuntime()).services);
    await runtime.refreshForecasts();
    expect(listRequestedLatitudes(runtime)).toHaveLength(1);
  });
});

describe('a run in progress', () => {
  it('is shared by open, pull and the background task', async () => {
    const runtime = await createTestRuntime();
    await runDuringRefresh(runtime, async () => {
      void runtime.refreshForecasts();
      void runtime.runBackgroundRefresh();
      await runtime.loadStores();
    });
    expect(listRequestedLatitudes(runtime)).toHaveLength(1);
  });

  it('includes fresh fields once a forced caller joins', async () => {
    const runtime = await createRefreshedRuntime();
    await Promise.all([runtime.refreshForecasts(), runtime.forceRefresh()]);
    expect(listRequestedLatitudes(runtime)).toHaveLength(2);
  });

  it('fetches the new location of a moved field', async () => {
    const runtime = await createTestRuntime();
    await runDuringRefresh(runtime, () => updateField(runtime.stores, NORTH.id, { lat: -30 }));
    expect(listRequestedLatitudes(runtime)).toEqual([[-33.8], [-30]]);
  });

  it('does not overwrite an edit', async () => {
    const runtime = await createTestRuntime();
    await runDuringRefresh(runtime, () => updateField(runtime.stores, NORTH.id, { name: 'Hill' }));
    const { stores } = await startRuntime(runtime.services);
    expect(stores.fields.getState()).toMatchObject([{ name: 'Hill' }]);
  });

  it('announces nothing for a deleted field', async () => {
    const runtime = await createTestRuntime({ settings: PRO, weather: MIDDAY_WINDOW });
    await runDuringRefresh(runtime, () => deleteField(runtime.stores, NORTH.id));
    expect(runtime.services.notifier.displayed).toEqual([]);
  });

  it('fetches the longer forecast after an upgrade', async () => {
    const runtime = await createTestRuntime();
    await runDuringRefresh(runtime, () => updateSettings(runtime.stores, PRO));
    expect(await runtime.loadForecast(NORTH)).toMatchObject({ requestDays: 15 });
  });

  it('leaves no forecast file after all data is erased', async () => {
    const runtime = await createTestRuntime();
    let erasure: Promise<void> | undefined;
    await runDuringRefresh(runtime, () => void (erasure = runtime.eraseAllData()));
    await erasure;
    expect(await runtime.stores.forecastFiles.loadItem(getPointKey(NORTH))).toBeNull();
  });
});

describe('a run that the system suspended for hours', () => {
  it('fetches again for the background task that resumes it', async () => {
    const runtime = await announceWindow();
    await runDuringRefresh(runtime, async () => {
      runtime.setLocalHour(11.5);
      setWeather(runtime.services, CONSTANT_RAIN);
      void runtime.runBackgroundRefresh();
      await runtime.loadStores();
    });
    expect(runtime.listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it('sets fetchedAt to the time of the request', async () => {
    const runtime = await createTestRuntime();
    await runDuringRefresh(runtime, () => runtime.setLocalHour(14));
    expect(await runtime.loadForecast(NORTH)).toMatchObject({ fetchedAt: getLocalHourTime(8.4) });
  });
});
