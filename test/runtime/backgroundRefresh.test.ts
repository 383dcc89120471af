import { createMemoryBackend } from '../../dev/fakes/storage';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { createRuntime } from '../../src/runtime/createRuntime';
import { NewerFormatError } from '../../src/storage/document';
import { announceWindow, CONSTANT_RAIN, PRO } from '../support/alertScenarios';
import { buildIndexedFields } from '../support/testRuntime';
import { createTestServices, setWeather } from '../support/testServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a headless start', () => {
  it('cancels a window that an earlier process announced', async () => {
    const { services, listDisplayedBodies } = await announceWindow();
    setWeather(services, CONSTANT_RAIN);
    expect(await createRuntime(services).runBackgroundRefresh()).toBe(true);
    expect(listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it('sends a cancellation before a slow store answers', async () => {
    const { services, listDisplayedBodies } = await announceWindow();
    setWeather(services, CONSTANT_RAIN);
    services.billing.delayMs = MINUTE_MS;
    void createRuntime(services).runBackgroundRefresh();
    await jest.advanceTimersByTimeAsync(0);
    expect(listDisplayedBodies('window_cancelled')).toHaveLength(1);
  });

  it('applies a lapse that the store reports after the refresh', async () => {
    const services = await createTestServices({ fields: buildIndexedFields(2), settings: PRO });
    await services.billing.setStatus('free');
    services.billing.delayMs = SECOND_MS;
    void createRuntime(services).runBackgroundRefresh();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    const [morning] = services.notifier.scheduled.values();
    expect(morning!.body.match(/Lot \d/g)).toEqual(['Lot 0']);
  });

  it('resolves to false when the provider fails', async () => {
    const services = await createTestServices();
    services.forecastSource.isFailing = true;
    expect(await createRuntime(services).runBackgroundRefresh()).toBe(false);
  });

  it('sends no request when there is no field', async () => {
    const services = await createTestServices({ fields: [] });
    expect(await createRuntime(services).runBackgroundRefresh()).toBe(true);
    expect(services.forecastSource.requests).toEqual([]);
  });

  it('writes nothing over the data of a newer release', async () => {
    const backend = createMemoryBackend();
    const services = await createTestServices({ backend });
    await services.keyValueStorage.setItem('settings', '{"formatVersion":99}');
    const initialEntries = new Map(backend.entries);
    await expect(createRuntime(services).runBackgroundRefresh()).rejects.toThrow(NewerFormatError);
    expect(backend.entries).toEqual(initialEntries);
  });
});
