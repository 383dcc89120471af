import { z } from 'zod';

import { COMPASS_POINTS } from '../domain/compass';
import {
  MAX_CONDITION_HOURS,
  MAX_NAME_LENGTH,
  type Checkpoint,
  type Field,
  type FieldConditions,
  type Polygon,
} from '../domain/field';
import type { TimeZone } from '../domain/localTime';
import { METHOD_IDS } from '../domain/methods';
import { CUSTOM_LIMIT_BOUNDS, type CustomProfile, type Limits } from '../domain/profiles';
import {
  LANGUAGES,
  MAP_TYPES,
  MIN_WINDOW_HOURS,
  RAIN_UNITS,
  TEMP_UNITS,
  THEME_PREFERENCES,
  WIND_UNITS,
  type Settings,
} from '../domain/settings';
import { DAY_MS } from '../domain/time';

const MAX_TIME = Date.UTC(2200, 0, 1);

/** Ids become file names, so they cannot contain a path separator or a dot. */
export const idSchema = z.string().regex(/^[\w-]{1,80}$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const timeSchema = z.number().min(0).max(MAX_TIME);
export const localDaySchema = z
  .int()
  .min(0)
  .max(MAX_TIME / DAY_MS);
export const timeRangeSchema = z.object({ start: timeSchema, end: timeSchema });
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected "HH:mm"');

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const timeZoneSchema = z.object({
  name: z.string(),
  fallbackOffsetMinutes: z.number().min(-1440).max(1440),
}) satisfies z.ZodType<TimeZone>;

function isVertex(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  const [lat, lon]: unknown[] = value;
  return (
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180
  );
}

// One predicate per polygon is many times faster than one zod schema per number.
const polygonSchema = z.custom<Polygon>(
  (value) => Array.isArray(value) && value.length >= 3 && value.every(isVertex),
);

const conditionHoursSchema = z.int().min(1).max(MAX_CONDITION_HOURS);

export const fieldConditionsSchema = z
  .strictObject({
    sensitiveDirections: z.array(z.enum(COMPASS_POINTS)),
    rainfastHours: conditionHoursSchema,
    labelLimits: z
      .strictObject({
        maxWindKmh: z.number().min(0),
        minTempC: z.number(),
        maxTempC: z.number(),
        minRhPct: z.number().min(0).max(100),
      })
      .partial(),
    workingHours: z.union([
      z.literal('daylight'),
      z
        .strictObject({ from: clockTimeSchema, to: clockTimeSchema })
        .refine(({ from, to }) => from !== to, 'from and to must differ'),
    ]),
    jobHours: conditionHoursSchema,
  })
  .partial() satisfies z.ZodType<FieldConditions>;

export const fieldSchema = coordinatesSchema.extend({
  id: idSchema,
  name: nameSchema,
  polygon: polygonSchema.nullable(),
  methodId: z.enum(METHOD_IDS),
  profileId: idSchema,
  conditions: fieldConditionsSchema,
  painted: z.boolean(),
  inMorning: z.boolean(),
  createdAt: timeSchema,
}) satisfies z.ZodType<Field>;

export const checkpointSchema = coordinatesSchema.extend({
  id: idSchema,
  label: nameSchema.nullable(),
  createdAt: timeSchema,
}) satisfies z.ZodType<Checkpoint>;

function createBoundedSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

const windSchema = createBoundedSchema(CUSTOM_LIMIT_BOUNDS.windKmh);
const gustSchema = createBoundedSchema(CUSTOM_LIMIT_BOUNDS.gustKmh);
const rainSchema = createBoundedSchema(CUSTOM_LIMIT_BOUNDS.rainMm);

export const limitsSchema = z.object({
  windMinKmh: windSchema,
  windAmberKmh: windSchema,
  windRedKmh: windSchema,
  gustAmberKmh: gustSchema,
  gustRedKmh: gustSchema,
  rainAmberMm: rainSchema,
  rainRedMm: rainSchema,
}) satisfies z.ZodType<Limits>;

export const customProfileSchema = z.object({
  id: idSchema,
  preset: z.literal('custom'),
  name: nameSchema,
  limits: z.record(z.enum(METHOD_IDS), limitsSchema),
}) satisfies z.ZodType<CustomProfile>;

export const settingsSchema = z.object({
  lang: z.enum(LANGUAGES),
  windUnit: z.enum(WIND_UNITS),
  tempUnit: z.enum(TEMP_UNITS),
  rainUnit: z.enum(RAIN_UNITS),
  theme: z.enum(THEME_PREFERENCES),
  sunMode: z.boolean(),
  mapType: z.enum(MAP_TYPES),
  isMorningNoticeEnabled: z.boolean(),
  morningTime: clockTimeSchema,
  areWindowAlertsEnabled: z.boolean(),
  minWindowH: z.literal(MIN_WINDOW_HOURS),
  activeFieldId: idSchema.nullable(),
  hasCompletedOnboarding: z.boolean(),
  isPro: z.boolean(),
  proCheckedAt: timeSchema.nullable(),
}) satisfies z.ZodType<Settings>;
