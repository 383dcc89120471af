import { DEVICE_LOCATION, DEVICE_ZONE } from './device';
import { computeSyntheticHour } from './syntheticWeather';
import type { Clock } from '../../src/core/device';
import { ProviderError, type ForecastSource, type KpSource } from '../../src/core/weatherSources';
import type { Coordinates } from '../../src/domain/coordinates';
import {
  MODEL_IDS,
  WEATHER_VARIABLES,
  type ModelSeries,
  type PointForecast,
} from '../../src/domain/forecast';
import { KP_BIN_MS } from '../../src/domain/kp';
import { getDayRange, getLocalDay, type TimeZone } from '../../src/domain/localTime';
import { HOUR_MS } from '../../src/domain/time';

const KP_BIN_COUNT = 32;

export interface FakeForecastSource extends ForecastSource {
  /** Replace it to script the hours. Null means that the model has no data. */
  computeHour: typeof computeSyntheticHour;
  isFailing: boolean;
  requests: { points: readonly Coordinates[]; dayCount: number }[];
}

/** The device's zone near the device, and the nautical zone elsewhere. */
function findZone({ lon }: Coordinates): TimeZone {
  if (Math.abs(lon - DEVICE_LOCATION.lon) < 15) return DEVICE_ZONE;
  const offsetHours = Math.round(lon / 15);
  const name = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return { name, fallbackOffsetMinutes: offsetHours * 60 };
}

export function createFakeForecastSource(clock: Clock): FakeForecastSource {
  function createForecast(point: Coordinates, dayCount: number): PointForecast {
    const issuedAt = clock.getTime();
    const zone = findZone(point);
    const startTime = getDayRange(getLocalDay(issuedAt, zone), zone).start;
    // As with the real provider, the last entry starts no hour.
    const hourCount = dayCount * 24 - 1;
    const models = MODEL_IDS.map((modelId) => {
      const hours = Array.from({ length: hourCount }, (_, hourIndex) =>
        source.computeHour({ point, modelId, issuedAt, time: startTime + hourIndex * HOUR_MS }),
      );
      const columns = WEATHER_VARIABLES.map((variable) => [
        variable,
        hours.map((hour) => hour?.[variable] ?? null),
      ]);
      return { modelId, ...Object.fromEntries(columns) } as ModelSeries;
    });
    return { ...point, zone, startTime, hourCount, models };
  }

  const source: FakeForecastSource = {
    computeHour: computeSyntheticHour,
    isFailing: false,
    requests: [],
    async fetchForecasts(points, dayCount) {
      source.requests.push({ points, dayCount });
      if (source.isFailing) throw new ProviderError('isFailing is set', { isRetryable: false });
      return points.map((point) => createForecast(point, dayCount));
    },
    fetchModelRuns: async () => [],
  };
  return source;
}

export function createFakeKpSource(clock: Clock): KpSource {
  return {
    async fetchKpBins() {
      const firstBinIndex = Math.floor(clock.getTime() / KP_BIN_MS) - 8;
      return Array.from({ length: KP_BIN_COUNT }, (_, offset) => ({
        time: (firstBinIndex + offset) * KP_BIN_MS,
        kp: 2 + Math.sin((firstBinIndex + offset) / 3),
      }));
    },
  };
}
