import { createRuntime } from '../../src/runtime/createRuntime';
import { createNoaaKpSource } from '../../src/weather/noaaKpSource';
import { createOpenMeteoSource } from '../../src/weather/openMeteoSource';
import { START_TIME } from '../support/forecastBuilders';
import {
  respondWithError,
  respondWithForecasts,
  respondWithText,
  startProviderServer,
  type Handler,
  type ProviderServer,
} from '../support/providerServer';
import { buildIndexedFields } from '../support/testRuntime';
import { createTestServices } from '../support/testServices';

const UNAVAILABLE = respondWithText('<html>Service Unavailable</html>', 503);

let server: ProviderServer;

beforeEach(async () => {
  server = await startProviderServer();
});
afterEach(() => server.stopServer());

/** A runtime on the real clients. It records each retry delay instead of waiting for it. */
async function createHttpRuntime(fieldCount = 1, timeoutMs?: number) {
  const services = await createTestServices({ fields: buildIndexedFields(fieldCount) });
  services.clock.fixedTime = START_TIME;
  const { baseUrl } = server;
  const runtime = createRuntime({
    ...services,
    forecastSource: createOpenMeteoSource({ baseUrl, timeoutMs }),
    kpSource: createNoaaKpSource({ baseUrl }),
  });
  const retryDelaysMs: number[] = [];
  const { queries } = runtime.queryClient.getDefaultOptions();
  const getDelayMs = queries!.retryDelay as (failureCount: number, error: Error) => number;
  const shouldRetry = queries!.retry as (failureCount: number, error: Error) => boolean;
  function recordDelay(failureCount: number, error: Error): number {
    if (shouldRetry(failureCount, error)) retryDelaysMs.push(getDelayMs(failureCount, error));
    return 0;
  }
  runtime.queryClient.setDefaultOptions({ queries: { ...queries, retryDelay: recordDelay } });
  await runtime.loadStores();
  return { ...runtime, retryDelaysMs };
}

/** Answers the first forecast requests with `handlers`, and later ones with forecasts. */
function respondInSequence(...handlers: Handler[]): void {
  server.handlers.forecast = (response, url) =>
    (handlers.shift() ?? respondWithForecasts())(response, url);
}

function respondWithRateLimit(retryAfterSeconds: number): Handler {
  return respondWithError(429, 'Limit exceeded', { 'Retry-After': retryAfterSeconds });
}

describe('a failed forecast request', () => {
  it.each<[string, Handler]>([
    ['HTTP 503', UNAVAILABLE],
    ['HTTP 429 without Retry-After', respondWithError(429, 'Too many concurrent requests')],
    ['a connection reset', (response) => response.destroy()],
    ['a truncated body', respondWithText('{"latitude":')],
  ])('is retried twice with backoff after %s', async (_title, handler) => {
    server.handlers.forecast = handler;
    const { refreshForecasts, retryDelaysMs } = await createHttpRuntime();
    expect(await refreshForecasts()).toBe(false);
    expect(server.requests.forecast).toHaveLength(3);
    expect(retryDelaysMs).toEqual([500, 1000]);
  });

  it('is retried twice after a timeout', async () => {
    server.handlers.forecast = () => {};
    const { refreshForecasts, retryDelaysMs } = await createHttpRuntime(1, 20);
    expect(await refreshForecasts()).toBe(false);
    expect(retryDelaysMs).toHaveLength(2);
  });

  it('does not fail the refresh when the last retry succeeds', async () => {
    respondInSequence(UNAVAILABLE, UNAVAILABLE);
    const { refreshForecasts } = await createHttpRuntime();
    expect(await refreshForecasts()).toBe(true);
  });

  it.each([400, 401, 403])('is not retried after HTTP %i', async (status) => {
    respondInSequence(respondWithError(status, 'Refused'));
    const { refreshForecasts } = await createHttpRuntime();
    expect(await refreshForecasts()).toBe(false);
    expect(server.requests.forecast).toHaveLength(1);
  });
});

describe('Retry-After', () => {
  it('is the retry delay when it is 15 s', async () => {
    respondInSequence(respondWithRateLimit(15));
    const { refreshForecasts, retryDelaysMs } = await createHttpRuntime();
    expect(await refreshForecasts()).toBe(true);
    expect(retryDelaysMs).toEqual([15_000]);
  });

  it('ends the refresh, later batches included, when it is 16 s', async () => {
    respondInSequence(respondWithRateLimit(16));
    const { refreshForecasts, stores } = await createHttpRuntime(26);
    await refreshForecasts();
    expect(server.requests.forecast).toHaveLength(1);
    expect(stores.status.getState().hasRefreshFailed).toBe(true);
  });

  it('leaves only the remaining fields to the next refresh', async () => {
    respondInSequence(respondWithForecasts(), respondWithRateLimit(60));
    const { refreshForecasts } = await createHttpRuntime(27);
    await refreshForecasts();
    expect(await refreshForecasts()).toBe(true);
    expect(server.requests.forecast[2]!.searchParams.get('latitude')).toBe('25,26');
  });
});

describe('a failed Kp request', () => {
  it('is retried twice and does not fail the refresh', async () => {
    server.handlers.kp = UNAVAILABLE;
    const { refreshForecasts } = await createHttpRuntime();
    expect(await refreshForecasts()).toBe(true);
    expect(server.requests.kp).toHaveLength(3);
  });
});
