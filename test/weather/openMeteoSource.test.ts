import { inspect } from 'node:util';

import { ProviderError, type ForecastSource } from '../../src/core/weatherSources';
import { blendModelHours } from '../../src/domain/blend';
import { evaluateHours } from '../../src/domain/evaluate';
import { HOUR_MS } from '../../src/domain/time';
import { createOpenMeteoSource } from '../../src/weather/openMeteoSource';
import { buildRules, NULL_VALUES, START_TIME } from '../support/forecastBuilders';
import { buildForecastBody } from '../support/providerResponses';
import {
  respondWithError,
  respondWithForecasts,
  respondWithJson,
  respondWithText,
  startProviderServer,
  type Handler,
  type ProviderServer,
} from '../support/providerServer';

const API_KEY = 'test-api-key';
const POINT = { lat: 40.94, lon: -4.22 };

let server: ProviderServer;
let source: ForecastSource;

beforeEach(async () => {
  server = await startProviderServer();
  source = createOpenMeteoSource({ baseUrl: server.baseUrl, apiKey: API_KEY });
});
afterEach(() => server.stopServer());

function getForecastParams() {
  return Object.fromEntries(server.requests.forecast[0]!.searchParams);
}

async function fetchHours(handler: Handler) {
  server.handlers.forecast = handler;
  const [forecast] = await source.fetchForecasts([POINT], 1);
  return blendModelHours(forecast!, []);
}

async function captureError(handler: Handler): Promise<ProviderError> {
  const error: unknown = await fetchHours(handler).catch((reason) => reason);
  expect(error).toBeInstanceOf(ProviderError);
  return error as ProviderError;
}

function respondWithoutKeys(pattern: RegExp): Handler {
  const body = buildForecastBody();
  return respondWithText(
    JSON.stringify(body, (key, value) => (pattern.test(key) ? undefined : value)),
  );
}

describe('the forecast request', () => {
  it('asks for every point, model and variable at once', async () => {
    await source.fetchForecasts([POINT, { lat: -15.79, lon: -47.88 }], 5);
    expect(getForecastParams()).toEqual({
      latitude: '40.94,-15.79',
      longitude: '-4.22,-47.88',
      models: 'ecmwf_ifs,gfs_global,icon_global',
      hourly:
        'wind_speed_10m,wind_speed_120m,wind_gusts_10m,wind_direction_10m,temperature_2m,' +
        'temperature_80m,relative_humidity_2m,precipitation,precipitation_probability,' +
        'cloud_cover,shortwave_radiation',
      timeformat: 'unixtime',
      timezone: 'auto',
      forecast_days: '5',
      apikey: API_KEY,
    });
  });

  it('sends coordinates rounded to 0.01° and wrapped to ±180°', async () => {
    await source.fetchForecasts([{ lat: 40.94371, lon: 355.78125 }], 1);
    expect(getForecastParams()).toMatchObject({ latitude: '40.94', longitude: '-4.22' });
  });

  it.each([undefined, ''])('has no apikey parameter when apiKey is %p', async (apiKey) => {
    await createOpenMeteoSource({ baseUrl: server.baseUrl, apiKey }).fetchForecasts([POINT], 1);
    expect(getForecastParams()).not.toHaveProperty('apikey');
  });

  it('is not sent for an empty list of points', async () => {
    expect(await source.fetchForecasts([], 5)).toEqual([]);
    expect(server.requests.forecast).toEqual([]);
  });
});

describe('a successful response', () => {
  it("returns the requested coordinates in order, not the grid cell's", async () => {
    server.handlers.forecast = respondWithForecasts({ lat: 41, lon: -4 });
    const points = [POINT, { lat: 40.96123, lon: -4.1 }];
    expect(await source.fetchForecasts(points, 1)).toMatchObject(points);
  });

  it('leaves a model with null columns out of modelsUsed', async () => {
    const hours = await fetchHours(
      respondWithForecasts({ getValues: (_, modelId) => (modelId === 'ICON' ? NULL_VALUES : {}) }),
    );
    expect(hours[0]!.modelsUsed).toEqual(['ECMWF', 'GFS']);
  });

  it('leaves a model with no keys out of modelsUsed', async () => {
    const hours = await fetchHours(respondWithoutKeys(/_gfs_global$/));
    expect(hours[0]!.modelsUsed).toEqual(['ECMWF', 'ICON']);
  });

  it('gives grey hours when every model is missing', async () => {
    const hours = await fetchHours(respondWithoutKeys(/_(ifs|global)$/));
    expect(evaluateHours(hours, buildRules()).map(({ color }) => color)).toEqual(
      Array(24).fill('grey'),
    );
  });
});

describe('a failed request', () => {
  const partialJson = JSON.stringify(buildForecastBody()).slice(0, 2000);

  it.each([400, 401, 403])('is not retryable after HTTP %i', async (status) => {
    const error = await captureError(respondWithError(status, 'Refused'));
    expect(error).toMatchObject({
      isRetryable: false,
      message: expect.stringMatching(`HTTP ${status} .*Refused`),
    });
  });

  it.each<[string, Handler, RegExp]>([
    ['a connection reset', (response) => response.socket!.resetAndDestroy(), /ECONNRESET/],
    [
      'a disconnect during the body',
      (response) => response.write(partialJson, () => response.destroy()),
      /aborted/,
    ],
    ['HTTP 429', respondWithError(429, 'Too many concurrent requests'), /429 .*concurrent/],
    ['HTTP 503 with HTML', respondWithText('<html>Unavailable</html>', 503), /HTTP 503/],
    ['a truncated 200', respondWithText(partialJson), /JSON/],
    ['a 200 with plain text', respondWithText('Unexpected error while streaming data'), /JSON/],
    ['a 200 with other JSON', respondWithJson({}), /latitude: .*expected number/],
    ['too few locations', respondWithJson([]), /has 0 locations, expected 1/],
    [
      'too many locations',
      respondWithJson([buildForecastBody(), buildForecastBody()]),
      /has 2 locations, expected 1/,
    ],
  ])('is retryable after %s', async (_, handler, expectedMessage) => {
    expect(await captureError(handler)).toMatchObject({
      isRetryable: true,
      retryAfterMs: undefined,
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('is attempted once', async () => {
    await captureError(respondWithError(500, 'Something went wrong.'));
    expect(server.requests.forecast).toHaveLength(1);
  });

  it.each([
    ['42', 42_000],
    ['0', 0],
    ['soon', undefined],
  ])('reports Retry-After %p as retryAfterMs %p', async (header, expectedMs) => {
    const error = await captureError(respondWithError(429, 'Limit', { 'Retry-After': header }));
    expect(error.retryAfterMs).toBe(expectedMs);
  });

  it('truncates a long error body in the message', async () => {
    const error = await captureError(respondWithText('<p>Bad gateway</p>'.repeat(1000), 502));
    expect(error.message).toHaveLength(300);
  });

  it.each<[string, Handler]>([
    ['never responds', () => {}],
    [
      'streams its body without end',
      (response) => {
        const interval = setInterval(() => response.write(' '), 5);
        response.on('close', () => clearInterval(interval));
      },
    ],
  ])('times out when the server %s', async (_, handler) => {
    source = createOpenMeteoSource({ baseUrl: server.baseUrl, timeoutMs: 100 });
    expect(await captureError(handler)).toMatchObject({
      isRetryable: true,
      message: 'GET /v1/forecast failed: timeout of 100ms exceeded',
    });
  });

  it.each<[string, Handler]>([
    ['echoes the URL', (response, url) => response.writeHead(502).end(url.search.slice(-40))],
    ['resets the connection', (response) => response.destroy()],
  ])('keeps the API key out of the error when the server %s', async (_, handler) => {
    expect(inspect(await captureError(handler), { depth: null })).not.toContain(API_KEY);
  });
});

describe('fetchModelRuns', () => {
  it("returns each model's availability time and interval", async () => {
    const run = { availableAt: START_TIME, intervalMs: 6 * HOUR_MS };
    expect(await source.fetchModelRuns()).toEqual([
      { modelId: 'ECMWF', ...run },
      { modelId: 'GFS', ...run },
      { modelId: 'ICON', ...run },
    ]);
  });

  it.each([
    ['HTTP 500', respondWithError(500, 'Something went wrong.')],
    [
      'an interval of 0',
      respondWithJson({ last_run_availability_time: 1, update_interval_seconds: 0 }),
    ],
  ])('drops a model whose meta.json has %s', async (_, failingHandler) => {
    const validHandler = server.handlers.modelMeta;
    server.handlers.modelMeta = (response, url) =>
      (url.pathname.includes('gfs') ? failingHandler : validHandler)(response, url);
    expect(await source.fetchModelRuns()).toMatchObject([
      { modelId: 'ECMWF' },
      { modelId: 'ICON' },
    ]);
  });

  it('sends no API key', async () => {
    await source.fetchModelRuns();
    expect(server.requests.modelMeta.map((url) => url.search)).toEqual(['', '', '']);
  });

  it('holds one connection and lets a forecast complete while meta.json stalls', async () => {
    const validHandler = server.handlers.modelMeta;
    const stalledRequest = new Promise<Parameters<Handler>>((resolve) => {
      server.handlers.modelMeta = (...request) => resolve(request);
    });
    const pendingRuns = source.fetchModelRuns();
    const request = await stalledRequest;

    expect(await source.fetchForecasts([POINT], 1)).toHaveLength(1);
    expect(server.requests.modelMeta).toHaveLength(1);

    server.handlers.modelMeta = validHandler;
    validHandler(...request);
    expect(await pendingRuns).toHaveLength(3);
  });
});
