import { z } from 'zod';

import { mapInTimeSlices } from '../core/tasks';
import type { Coordinates } from '../domain/coordinates';
import {
  MODEL_IDS,
  WEATHER_VARIABLES,
  type ModelId,
  type ModelSeries,
  type PointForecast,
  type WeatherVariable,
} from '../domain/forecast';
import type { ModelRun } from '../domain/modelSchedule';
import { HOUR_MS, SECOND_MS } from '../domain/time';

interface ApiVariable {
  name: string;
  unit: string;
  /** The value at timestamp T describes [T - 1 h, T), so hour i reads index i + 1. */
  coversPrecedingHour?: boolean;
  /** Set where a lower value would distort the blend or make a formula return NaN. */
  minimum?: number;
}

export const API_MODELS: Record<ModelId, string> = {
  ECMWF: 'ecmwf_ifs',
  GFS: 'gfs_global',
  ICON: 'icon_global',
};

export const API_VARIABLES: Record<WeatherVariable, ApiVariable> = {
  wind10: { name: 'wind_speed_10m', unit: 'km/h', minimum: 0 },
  wind120: { name: 'wind_speed_120m', unit: 'km/h', minimum: 0 },
  gust: { name: 'wind_gusts_10m', unit: 'km/h', coversPrecedingHour: true },
  dirDeg: { name: 'wind_direction_10m', unit: '°', minimum: 0 },
  t2: { name: 'temperature_2m', unit: '°C' },
  t80: { name: 'temperature_80m', unit: '°C' },
  rh: { name: 'relative_humidity_2m', unit: '%', minimum: 0 },
  rainMm: { name: 'precipitation', unit: 'mm', coversPrecedingHour: true },
  rainProb: { name: 'precipitation_probability', unit: '%', coversPrecedingHour: true },
  cloudPct: { name: 'cloud_cover', unit: '%' },
  radiationWm2: { name: 'shortwave_radiation', unit: 'W/m²', coversPrecedingHour: true },
};

const HOUR_SECONDS = HOUR_MS / SECOND_MS;

// Columns stay `unknown` here: zod on every number costs 16 times the JSON.parse without a JIT.
const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number(),
  timezone: z.string().min(1),
  utc_offset_seconds: z.number(),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.record(z.string(), z.custom<unknown[]>(Array.isArray, 'expected an array')),
});
type ApiLocation = z.infer<typeof locationSchema>;

const errorBodySchema = z.object({ error: z.literal(true), reason: z.string() });

const modelMetaSchema = z.object({
  last_run_availability_time: z.number().positive(),
  update_interval_seconds: z.number().positive(),
});

function readTimeAxis({ hourly }: ApiLocation): { startTime: number; hourCount: number } {
  const timestamps = hourly.time ?? [];
  if (timestamps.length < 2) {
    throw new Error(`hourly.time has ${timestamps.length} values, expected at least 2`);
  }
  const [firstTimestamp] = timestamps;
  if (typeof firstTimestamp !== 'number') {
    throw new Error(`hourly.time[0] is ${JSON.stringify(firstTimestamp)}, expected Unix seconds`);
  }
  if (!timestamps.every((value, index) => value === firstTimestamp + index * HOUR_SECONDS)) {
    throw new Error(`hourly.time is not hourly, expected steps of ${HOUR_SECONDS} s`);
  }
  // The last timestamp only closes the hour before it.
  return { startTime: firstTimestamp * SECOND_MS, hourCount: timestamps.length - 1 };
}

function readColumn(
  location: ApiLocation,
  modelId: ModelId,
  variable: WeatherVariable,
  hourCount: number,
): (number | null)[] {
  const { name, unit, coversPrecedingHour, minimum = -Number.MAX_VALUE } = API_VARIABLES[variable];
  const key = `${name}_${API_MODELS[modelId]}`;
  const column = location.hourly[key];
  if (!column) return new Array<null>(hourCount).fill(null);

  if (column.length !== hourCount + 1) {
    throw new Error(`hourly.${key} has ${column.length} values, expected ${hourCount + 1}`);
  }
  const isValid = (value: unknown): value is number | null =>
    value === null || (typeof value === 'number' && value >= minimum && value < Infinity);
  if (!column.every(isValid)) {
    const index = column.findIndex((value) => !isValid(value));
    throw new Error(
      `hourly.${key}[${index}] has the invalid value ${JSON.stringify(column[index])}`,
    );
  }
  // An all-null column has the unit "undefined".
  const actualUnit = location.hourly_units[key];
  if (actualUnit !== unit && column.some((value) => value !== null)) {
    throw new Error(`hourly_units.${key} is ${actualUnit}, expected ${unit}`);
  }
  return coversPrecedingHour ? column.slice(1) : column.slice(0, -1);
}

function convertLocation(data: unknown): PointForecast {
  const location = locationSchema.parse(data);
  const { startTime, hourCount } = readTimeAxis(location);
  const models = MODEL_IDS.map((modelId) => {
    const columns = WEATHER_VARIABLES.map((variable) => [
      variable,
      readColumn(location, modelId, variable, hourCount),
    ]);
    return { modelId, ...Object.fromEntries(columns) } as ModelSeries;
  });
  return {
    lat: location.latitude,
    lon: location.longitude,
    zone: { name: location.timezone, fallbackOffsetMinutes: location.utc_offset_seconds / 60 },
    startTime,
    hourCount,
    models,
  };
}

function parseLocations(text: string): unknown[] {
  const body: unknown = JSON.parse(text);
  const errorBody = errorBodySchema.safeParse(body);
  if (errorBody.success) throw new Error(`body is an error response: ${errorBody.data.reason}`);
  return Array.isArray(body) ? body : [body];
}

/**
 * Parses a /v1/forecast body into one forecast per location, at the response's coordinates.
 * A missing key becomes a null column; anything else that is unexpected throws.
 */
export function parseForecastResponse(text: string): PointForecast[] {
  return parseLocations(text).map(convertLocation);
}

/**
 * Parses the response to a request for `points`, in time slices. A response carries its grid
 * cell's coordinates, so only the order ties it to `points`.
 */
export async function parseForecastsForPoints(
  text: string,
  points: readonly Coordinates[],
): Promise<PointForecast[]> {
  const locations = parseLocations(text);
  if (locations.length !== points.length) {
    throw new Error(`response has ${locations.length} locations, expected ${points.length}`);
  }
  return mapInTimeSlices(points, ({ lat, lon }, index) => ({
    ...convertLocation(locations[index]),
    lat,
    lon,
  }));
}

/** Parses the meta.json of `modelId`. */
export function parseModelRunResponse(text: string, modelId: ModelId): ModelRun {
  const meta = modelMetaSchema.parse(JSON.parse(text));
  return {
    modelId,
    availableAt: meta.last_run_availability_time * SECOND_MS,
    intervalMs: meta.update_interval_seconds * SECOND_MS,
  };
}
