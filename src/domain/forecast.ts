import type { Coordinates } from './coordinates';
import type { LocalTime, TimeZone } from './localTime';

export const MODEL_IDS = ['ECMWF', 'GFS', 'ICON'] as const;
export type ModelId = (typeof MODEL_IDS)[number];

/** Units: km/h, degrees (where the wind comes from), °C, percent, mm and W/m². */
export const WEATHER_VARIABLES = [
  'wind10',
  'wind120',
  'gust',
  'dirDeg',
  't2',
  't80',
  'rh',
  'rainMm',
  'rainProb',
  'cloudPct',
  'radiationWm2',
] as const;
export type WeatherVariable = (typeof WEATHER_VARIABLES)[number];

/** One model's values for one hour; null where the model has none. */
export type ModelHour = Record<WeatherVariable, number | null>;

/** One model's hours, stored by column. Every column has `hourCount` values. */
export interface ModelSeries extends Record<WeatherVariable, (number | null)[]> {
  modelId: ModelId;
}

/** Every model's hours for one point. Hour i covers [startTime + i h, startTime + (i + 1) h). */
export interface PointForecast extends Coordinates {
  zone: TimeZone;
  startTime: number;
  hourCount: number;
  models: ModelSeries[];
}

export interface CachedForecast extends PointForecast {
  fetchedAt: number;
  /** The `requestDays` of the tier at `fetchedAt`. */
  requestDays: number;
}

/**
 * The blend of the models for the hour that starts at `time`. Derived values come from the
 * unrounded blend. Every value is then rounded to the precision at which it is compared with a
 * limit: 0.01 for `rainMm` and `inversionStrength`, 1 for `kp`, otherwise 0.1.
 */
export interface ForecastHour extends ModelHour, LocalTime {
  time: number;
  deltaT: number | null;
  heatIndex: number | null;
  /** `t80 - t2`, in °C. */
  inversionStrength: number | null;
  hasInversion: boolean;
  /** At the middle of the hour. */
  sunElevationDeg: number;
  kp: number | null;
  /** The models that have a 10 m wind for this hour. */
  modelsUsed: ModelId[];
  /** Each model's own `dirDeg`, for the models that have one. */
  modelDirsDeg: number[];
}
