import { createHttpClient, type ConnectionOptions } from './httpClient';
import {
  API_MODELS,
  API_VARIABLES,
  parseForecastsForPoints,
  parseModelRunResponse,
} from './openMeteoResponse';
import type { ForecastSource } from '../core/weatherSources';
import { roundCoordinates, type Coordinates } from '../domain/coordinates';
import { MODEL_IDS, WEATHER_VARIABLES, type ModelId } from '../domain/forecast';
import type { ModelRun } from '../domain/modelSchedule';

interface OpenMeteoOptions extends ConnectionOptions {
  /** Selects the customer host. An empty string counts as no key. */
  apiKey?: string;
}

const FREE_BASE_URL = 'https://api.open-meteo.com';
const CUSTOMER_BASE_URL = 'https://customer-api.open-meteo.com';

/** The dataset that holds each model's 10 m wind. */
const DATASET_IDS: Record<ModelId, string> = {
  ECMWF: 'ecmwf_ifs',
  GFS: 'ncep_gfs013',
  ICON: 'dwd_icon_global_native',
};

function buildForecastParams(points: readonly Coordinates[], dayCount: number) {
  const roundedPoints = points.map(roundCoordinates);
  return {
    latitude: roundedPoints.map(({ lat }) => lat).join(','),
    longitude: roundedPoints.map(({ lon }) => lon).join(','),
    models: MODEL_IDS.map((modelId) => API_MODELS[modelId]).join(','),
    hourly: WEATHER_VARIABLES.map((variable) => API_VARIABLES[variable].name).join(','),
    timeformat: 'unixtime',
    timezone: 'auto',
    forecast_days: dayCount,
  };
}

export function createOpenMeteoSource({
  apiKey,
  baseUrl = apiKey ? CUSTOMER_BASE_URL : FREE_BASE_URL,
  timeoutMs,
}: OpenMeteoOptions = {}): ForecastSource {
  const client = createHttpClient({ baseUrl, timeoutMs, secret: apiKey });

  function fetchModelRun(modelId: ModelId): Promise<ModelRun> {
    const path = `/data/${DATASET_IDS[modelId]}/static/meta.json`;
    return client.fetchResource(path, (text) => parseModelRunResponse(text, modelId));
  }

  return {
    async fetchForecasts(points, dayCount) {
      if (points.length === 0) return [];
      const params = { ...buildForecastParams(points, dayCount), apikey: apiKey || undefined };
      const parseBody = (text: string) => parseForecastsForPoints(text, points);
      return client.fetchResource('/v1/forecast', parseBody, params);
    },

    // meta.json is a static file outside the provider's request queues. Sent without the key and
    // one at a time, these requests also leave the device's connections free for forecasts.
    async fetchModelRuns() {
      const runs: ModelRun[] = [];
      for (const modelId of MODEL_IDS) {
        // getNextModelUpdate uses the typical schedule for a model that is left out.
        const run = await fetchModelRun(modelId).catch(() => null);
        if (run) runs.push(run);
      }
      return runs;
    },
  };
}
