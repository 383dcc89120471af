import { buildForecast, type ForecastOptions } from './forecastBuilders';
import type { ModelId, WeatherVariable } from '../../src/domain/forecast';
import type { KpBin } from '../../src/domain/kp';

// The wire format is spelled out, not imported from the parser, so that a wrong name fails a test.
const MODEL_SUFFIXES: Record<ModelId, string> = {
  ECMWF: 'ecmwf_ifs',
  GFS: 'gfs_global',
  ICON: 'icon_global',
};

const COLUMNS: [variable: WeatherVariable, name: string, unit: string, stamp: 'start' | 'end'][] = [
  ['wind10', 'wind_speed_10m', 'km/h', 'start'],
  ['wind120', 'wind_speed_120m', 'km/h', 'start'],
  ['dirDeg', 'wind_direction_10m', '°', 'start'],
  ['t2', 'temperature_2m', '°C', 'start'],
  ['t80', 'temperature_80m', '°C', 'start'],
  ['rh', 'relative_humidity_2m', '%', 'start'],
  ['cloudPct', 'cloud_cover', '%', 'start'],
  ['gust', 'wind_gusts_10m', 'km/h', 'end'],
  ['rainMm', 'precipitation', 'mm', 'end'],
  ['rainProb', 'precipitation_probability', '%', 'end'],
  ['radiationWm2', 'shortwave_radiation', 'W/m²', 'end'],
];

/** One location's Open-Meteo body, with `hourCount + 1` entries, for `buildForecast(options)`. */
export function buildForecastBody(options: ForecastOptions = {}) {
  const { lat, lon, zone, startTime, hourCount, models } = buildForecast(options);
  const units: Record<string, string> = { time: 'unixtime' };
  const hourly: Record<string, unknown[]> = {
    time: Array.from({ length: hourCount + 1 }, (_, index) => startTime / 1000 + index * 3600),
  };
  for (const model of models) {
    for (const [variable, name, unit, stamp] of COLUMNS) {
      const key = `${name}_${MODEL_SUFFIXES[model.modelId]}`;
      const values = model[variable];
      hourly[key] = stamp === 'end' ? [null, ...values] : [...values, null];
      units[key] = values.every((value) => value === null) ? 'undefined' : unit;
    }
  }
  return {
    latitude: lat,
    longitude: lon,
    utc_offset_seconds: zone.fallbackOffsetMinutes * 60,
    timezone: zone.name,
    hourly_units: units,
    hourly,
  };
}

export function buildModelMetaBody(availableAt: number) {
  return { last_run_availability_time: availableAt / 1000, update_interval_seconds: 21_600 };
}

export function buildKpBody(bins: readonly KpBin[]) {
  return bins.map(({ time, kp }) => ({
    time_tag: new Date(time).toISOString().slice(0, 19),
    kp,
    observed: 'predicted',
    noaa_scale: null,
  }));
}
