import { z } from 'zod';

import { coordinatesSchema, timeSchema, timeZoneSchema } from './schemas';
import {
  MODEL_IDS,
  WEATHER_VARIABLES,
  type CachedForecast,
  type WeatherVariable,
} from '../domain/forecast';
import type { KpBin } from '../domain/kp';
import type { ModelRun } from '../domain/modelSchedule';

// One predicate per column is many times faster than one zod schema per number.
const columnSchema = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || typeof value === 'number'),
);

const columnsShape = Object.fromEntries(
  WEATHER_VARIABLES.map((variable) => [variable, columnSchema]),
) as Record<WeatherVariable, typeof columnSchema>;

export const cachedForecastSchema: z.ZodType<CachedForecast> = coordinatesSchema
  .extend({
    zone: timeZoneSchema,
    startTime: timeSchema,
    hourCount: z.int().min(0),
    models: z.array(z.object({ modelId: z.enum(MODEL_IDS), ...columnsShape })),
    fetchedAt: timeSchema,
    requestDays: z.int(),
  })
  .refine(({ models, hourCount }) =>
    models.every((model) =>
      WEATHER_VARIABLES.every((variable) => model[variable].length === hourCount),
    ),
  );

export const kpBinSchema: z.ZodType<KpBin> = z.object({ time: timeSchema, kp: z.number() });

export const modelRunSchema: z.ZodType<ModelRun> = z.object({
  modelId: z.enum(MODEL_IDS),
  availableAt: timeSchema,
  intervalMs: z.number().positive(),
});
