import { createNoaaKpSource } from '../../src/weather/noaaKpSource';
import { getHourTime } from '../support/forecastBuilders';
import { buildKpBody } from '../support/providerResponses';
import {
  respondWithJson,
  respondWithText,
  startProviderServer,
  type ProviderServer,
} from '../support/providerServer';

let server: ProviderServer;

beforeEach(async () => {
  server = await startProviderServer();
});
afterEach(() => server.stopServer());

function fetchKpBins(timeoutMs?: number) {
  return createNoaaKpSource({ baseUrl: server.baseUrl, timeoutMs }).fetchKpBins();
}

it('returns the bins of a file that has a gap', async () => {
  const bins = [
    { time: getHourTime(0), kp: 1.67 },
    { time: getHourTime(24), kp: 6.67 },
  ];
  server.handlers.kp = respondWithJson(buildKpBody(bins));
  expect(await fetchKpBins()).toEqual(bins);
});

it.each([
  ['a truncated file', respondWithText('[{"time_tag":"2026-12-17T00:00:00","kp":1.')],
  ['HTTP 503 with HTML', respondWithText('<html>Unavailable</html>', 503)],
])('rejects with a retryable ProviderError after %s', async (_, handler) => {
  server.handlers.kp = handler;
  await expect(fetchKpBins()).rejects.toMatchObject({ name: 'ProviderError', isRetryable: true });
});

it('times out when the server never responds', async () => {
  server.handlers.kp = () => {};
  await expect(fetchKpBins(50)).rejects.toThrow('timeout of 50ms exceeded');
});
