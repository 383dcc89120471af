import { getPointKey, type Coordinates } from '../../src/domain/coordinates';
import {
  buildIndexedFields,
  createRefreshedRuntime,
  createTestRuntime,
  type TestRuntime,
} from '../support/testRuntime';
import { CREEK, NORTH } from '../support/testServices';

const TAPPED_POINTS: Coordinates[] = buildIndexedFields(22);

async function fetchTappedPoints(runtime: TestRuntime): Promise<void> {
  for (const [index, point] of TAPPED_POINTS.entries()) {
    runtime.setLocalHour(9 + index / 4);
    await runtime.refreshPoints([point]);
  }
}

describe('refreshPoints', () => {
  it('requests a point once when two calls overlap', async () => {
    const { refreshPoints, services } = await createTestRuntime();
    await Promise.all([refreshPoints([CREEK]), refreshPoints([CREEK])]);
    expect(services.forecastSource.requests).toHaveLength(1);
  });

  it('rejects without setting hasRefreshFailed when the request fails', async () => {
    const { refreshPoints, services, getStatus } = await createTestRuntime();
    services.forecastSource.isFailing = true;
    await expect(refreshPoints([CREEK])).rejects.toThrow();
    expect(getStatus().hasRefreshFailed).toBe(false);
  });
});

describe('the cache bound', () => {
  it('keeps the files of fields, checkpoints and the 20 newest other points', async () => {
    const checkpoint = { id: 'gate', lat: -5, lon: -60, label: null, createdAt: 0 };
    const runtime = await createRefreshedRuntime({ checkpoints: [checkpoint] });
    await runtime.refreshPoints([checkpoint]);
    await fetchTappedPoints(runtime);
    const expectedKeys = [NORTH, checkpoint, ...TAPPED_POINTS.slice(2)].map(getPointKey);
    expect(new Set(await runtime.stores.forecastFiles.listKeys())).toEqual(new Set(expectedKeys));
  });

  it('removes an evicted forecast from memory', async () => {
    const runtime = await createTestRuntime();
    await fetchTappedPoints(runtime);
    expect(await runtime.loadForecast(TAPPED_POINTS[0]!)).toBeNull();
  });

  it('keeps a point fetched after the clock is set back', async () => {
    const runtime = await createTestRuntime();
    await fetchTappedPoints(runtime);
    runtime.setLocalHour(1);
    await runtime.refreshPoints([CREEK]);
    expect(await runtime.loadForecast(CREEK)).not.toBeNull();
  });
});
