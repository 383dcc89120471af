import { createHttpClient, type ConnectionOptions } from './httpClient';
import { parseKpResponse } from './noaaKpResponse';
import type { KpSource } from '../core/weatherSources';

const NOAA_BASE_URL = 'https://services.swpc.noaa.gov';
const KP_FORECAST_PATH = '/products/noaa-planetary-k-index-forecast.json';

export function createNoaaKpSource({
  baseUrl = NOAA_BASE_URL,
  timeoutMs,
}: ConnectionOptions = {}): KpSource {
  const client = createHttpClient({ baseUrl, timeoutMs });
  return { fetchKpBins: () => client.fetchResource(KP_FORECAST_PATH, parseKpResponse) };
}
