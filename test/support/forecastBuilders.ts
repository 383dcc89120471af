import { blendModelHours } from '../../src/domain/blend';
import { evaluateHours } from '../../src/domain/evaluate';
import { evaluateForecast, type EvaluatedForecast } from '../../src/domain/evaluatedForecast';
import type { Field, FieldConditions } from '../../src/domain/field';
import {
  MODEL_IDS,
  WEATHER_VARIABLES,
  type CachedForecast,
  type ForecastHour,
  type ModelHour,
  type ModelId,
  type ModelSeries,
} from '../../src/domain/forecast';
import type { MethodId } from '../../src/domain/methods';
import type { PresetId } from '../../src/domain/profiles';
import { resolveRules, type Rules } from '../../src/domain/rules';
import { HOUR_MS, type TimeRange } from '../../src/domain/time';
import { listReasons, type HourVerdict } from '../../src/domain/verdict';

export interface ForecastOptions extends Partial<Omit<CachedForecast, 'models'>> {
  /** What differs from SUITABLE_VALUES in one model's hour. */
  getValues?: (hourIndex: number, modelId: ModelId) => Partial<ModelHour> | undefined;
}

/** Green for every method and preset, given enough sun for mapping. */
export const SUITABLE_VALUES: ModelHour = {
  wind10: 6,
  wind120: 12,
  gust: 10,
  dirDeg: 270,
  t2: 18,
  t80: 17,
  rh: 60,
  rainMm: 0,
  rainProb: 0,
  cloudPct: 5,
  radiationWm2: 600,
};

export const NULL_VALUES = Object.fromEntries(
  WEATHER_VARIABLES.map((variable) => [variable, null]),
) as ModelHour;

/** Local midnight at the default point, 0° N 0° E in UTC, where hours 6 to 17 are daylight. */
export const START_TIME = Date.parse('2027-06-15T00:00:00Z');

export function getHourTime(hourIndex: number): number {
  return START_TIME + hourIndex * HOUR_MS;
}

export function getHourRange(startIndex: number, endIndex: number): TimeRange {
  return { start: getHourTime(startIndex), end: getHourTime(endIndex) };
}

export function buildForecast({
  getValues,
  hourCount = 24,
  ...overrides
}: ForecastOptions = {}): CachedForecast {
  const models = MODEL_IDS.map((modelId) => {
    const hours = Array.from({ length: hourCount }, (_, hourIndex) => ({
      ...SUITABLE_VALUES,
      ...getValues?.(hourIndex, modelId),
    }));
    const columns = WEATHER_VARIABLES.map((key) => [key, hours.map((hour) => hour[key])]);
    return { modelId, ...Object.fromEntries(columns) } as ModelSeries;
  });
  return {
    lat: 0,
    lon: 0,
    zone: { name: 'UTC', fallbackOffsetMinutes: 0 },
    startTime: START_TIME,
    hourCount,
    models,
    fetchedAt: START_TIME,
    requestDays: 5,
    ...overrides,
  };
}

/** A blended hour that is green for every method and preset. Nothing is derived from `overrides`. */
export function buildForecastHour(overrides: Partial<ForecastHour> = {}): ForecastHour {
  return {
    ...SUITABLE_VALUES,
    time: getHourTime(12),
    localDay: START_TIME / (24 * HOUR_MS),
    localMinute: 12 * 60,
    deltaT: 4.7,
    heatIndex: 17.4,
    inversionStrength: -1,
    hasInversion: false,
    sunElevationDeg: 65,
    kp: 2,
    modelsUsed: [...MODEL_IDS],
    modelDirsDeg: [],
    ...overrides,
  };
}

export function buildField(overrides: Partial<Field> = {}): Field {
  return {
    id: 'north',
    name: 'North',
    lat: 0,
    lon: 0,
    polygon: null,
    methodId: 'boom',
    profileId: 'standard',
    conditions: {},
    painted: true,
    inMorning: true,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildRules(
  methodId: MethodId = 'boom',
  profileId: PresetId = 'standard',
  conditions: FieldConditions = {},
): Rules {
  return resolveRules({ methodId, profileId, conditions }, []);
}

export function buildEvaluatedForecast(
  options: ForecastOptions = {},
  rules: Rules = buildRules(),
): EvaluatedForecast {
  const forecast = buildForecast(options);
  return evaluateForecast(forecast, blendModelHours(forecast, []), rules);
}

export function evaluateHour(overrides: Partial<ForecastHour>, rules: Rules): HourVerdict {
  return evaluateHours([buildForecastHour(overrides)], rules)[0]!;
}

/** The color and then the reasons, such as "red gust wind_high". */
export function summarizeVerdict({ color, breaches }: HourVerdict): string {
  return [color, ...listReasons(breaches)].join(' ');
}
