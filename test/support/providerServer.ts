import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { URL } from 'node:url';

import { START_TIME, type ForecastOptions } from './forecastBuilders';
import { buildForecastBody, buildKpBody, buildModelMetaBody } from './providerResponses';

export type Handler = (response: ServerResponse, url: URL) => void;
type Endpoint = 'forecast' | 'modelMeta' | 'kp';

export interface ProviderServer {
  /** The `baseUrl` for both the Open-Meteo source and the NOAA source. */
  baseUrl: string;
  /** Assign to an entry to change how later requests are answered. */
  handlers: Record<Endpoint, Handler>;
  requests: Record<Endpoint, URL[]>;
  stopServer(): Promise<void>;
}

const ROUTES: [Endpoint, RegExp][] = [
  ['forecast', /^\/v1\/forecast$/],
  ['modelMeta', /^\/data\/(ecmwf_ifs|ncep_gfs013|dwd_icon_global_native)\/static\/meta\.json$/],
  ['kp', /^\/products\/noaa-planetary-k-index-forecast\.json$/],
];

export function respondWithText(text: string, status = 200, headers = {}): Handler {
  return (response) => response.writeHead(status, headers).end(text);
}

export function respondWithJson(body: unknown, status = 200, headers = {}): Handler {
  const jsonHeaders = { 'Content-Type': 'application/json; charset=utf-8', ...headers };
  return respondWithText(JSON.stringify(body), status, jsonHeaders);
}

export function respondWithError(status: number, reason: string, headers = {}): Handler {
  return respondWithJson({ error: true, reason }, status, headers);
}

/** Answers for the requested coordinates and `forecast_days`, unless `options` overrides them. */
export function respondWithForecasts(options: ForecastOptions = {}): Handler {
  return (response, url) => {
    const readNumbers = (name: string) => url.searchParams.get(name)!.split(',').map(Number);
    const hourCount = readNumbers('forecast_days')[0]! * 24 - 1;
    const bodies = readNumbers('latitude').map((lat, index) =>
      buildForecastBody({ lat, lon: readNumbers('longitude')[index], hourCount, ...options }),
    );
    respondWithJson(bodies.length === 1 ? bodies[0] : bodies)(response, url);
  };
}

/** Serves the Open-Meteo and NOAA endpoints on an ephemeral port of 127.0.0.1. */
export async function startProviderServer(): Promise<ProviderServer> {
  const requests: ProviderServer['requests'] = { forecast: [], modelMeta: [], kp: [] };
  const handlers: ProviderServer['handlers'] = {
    forecast: respondWithForecasts(),
    modelMeta: respondWithJson(buildModelMetaBody(START_TIME)),
    kp: respondWithJson(buildKpBody([{ time: START_TIME, kp: 2 }])),
  };
  const server = createServer((request, response) => {
    const url = new URL(request.url!, 'http://127.0.0.1');
    const endpoint = ROUTES.find(([, pattern]) => pattern.test(url.pathname))?.[0];
    if (!endpoint) return respondWithError(404, 'Not Found')(response, url);
    requests[endpoint].push(url);
    handlers[endpoint](response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    handlers,
    requests,
    async stopServer() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
